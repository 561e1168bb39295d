/**
 * Kills child processes at random points of each operation, and checks that the store then equals
 * its state either before the operation or after it. A failure keeps the working directory.
 */

import assert from 'node:assert/strict';
import { randomInt } from 'node:crypto';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { availableParallelism, tmpdir } from 'node:os';
import { join } from 'node:path';

import { createInitialProject, writeProjectFiles } from './initialData';
import { inspectStore } from './inspectStore';
import { OPERATIONS } from './operations';
import { KILL_PHASES, type KillPhase, type PhaseEvent } from './phases';
import { bundleChild, type ChildJob, type KillPoint, runChild } from './runChild';

const KILLS_PER_OPERATION = 20;

/** How much of the operation the store holds. */
type Outcome = 'all' | 'none' | 'part';

const LEGAL_OUTCOMES: Record<KillPhase, readonly Outcome[]> = {
  'in transaction': ['none'],
  'in commit': ['none', 'all'],
  'after commit': ['all'],
};

interface Kill {
  phase: KillPhase;
  outcome: Outcome;
}

interface ChildRun {
  storeDirectory: string;
  events: PhaseEvent[];
}

/** `events` are those of a finished run. Half of the points are in the transaction. */
function pickKillPoint(events: readonly PhaseEvent[]): KillPoint {
  const phaseIndex = Math.random() < 0.5 ? 0 : randomInt(1, KILL_PHASES.length);
  const [start, end] = events.slice(phaseIndex);
  assert(start && end && start.phase !== 'finished');
  return { phase: start.phase, delayMs: Math.random() * (end.timeMs - start.timeMs) };
}

async function runOnCopy(job: ChildJob, killPoint?: KillPoint): Promise<ChildRun> {
  const storeDirectory = await mkdtemp(join(job.storeDirectory, '..', 'store-'));
  await cp(job.storeDirectory, storeDirectory, { recursive: true });
  return { storeDirectory, events: await runChild({ ...job, storeDirectory }, killPoint) };
}

/** A child that finishes before its kill does not count, and is replaced by another. */
async function collectKills(job: ChildJob, finishedRun: ChildRun): Promise<Kill[]> {
  const outcomeByDigest = new Map<string, Outcome>([
    [await inspectStore(job.storeDirectory), 'none'],
    [await inspectStore(finishedRun.storeDirectory), 'all'],
  ]);
  assert.equal(outcomeByDigest.size, 2, `${job.operationName} changes nothing`);

  const kills: Kill[] = [];
  let finishedEvents = finishedRun.events;
  while (kills.length < KILLS_PER_OPERATION) {
    // Inspecting blocks the kill timers, so it waits until a whole batch has ended.
    const length = Math.min(availableParallelism(), KILLS_PER_OPERATION - kills.length);
    const killPoints = Array.from({ length }, () => pickKillPoint(finishedEvents));
    const runs = await Promise.all(killPoints.map((killPoint) => runOnCopy(job, killPoint)));

    for (const { storeDirectory, events } of runs) {
      const phase = events.at(-1)?.phase;
      assert(phase, `${job.operationName} began no transaction`);
      if (phase === 'finished') {
        finishedEvents = events;
      } else {
        const outcome = outcomeByDigest.get(await inspectStore(storeDirectory)) ?? 'part';
        const message = `A kill ${phase} left ${outcome} of ${job.operationName} in ${storeDirectory}`;
        assert(LEGAL_OUTCOMES[phase].includes(outcome), message);
        kills.push({ phase, outcome });
      }
      await rm(storeDirectory, { recursive: true });
    }
  }
  return kills;
}

function formatKills(kills: readonly Kill[]): string {
  const phaseTexts = KILL_PHASES.map(
    (phase) => `${kills.filter((kill) => kill.phase === phase).length} ${phase}`,
  );
  const allCount = kills.filter((kill) => kill.outcome === 'all').length;
  return `${kills.length} kills (${phaseTexts.join(', ')}): ${allCount} all, ${kills.length - allCount} none`;
}

async function runCrashTest(): Promise<void> {
  const workingDirectory = await mkdtemp(join(tmpdir(), 'patchover-crash-'));
  console.log(`Working directory: ${workingDirectory}`);
  const inputDirectory = join(workingDirectory, 'input');
  let storeDirectory = join(workingDirectory, 'store');
  await bundleChild();
  await writeProjectFiles(inputDirectory);
  const projectId = await createInitialProject(storeDirectory);

  const allKills: Kill[] = [];
  for (const operationName of Object.keys(OPERATIONS)) {
    const job: ChildJob = { operationName, storeDirectory, inputDirectory, projectId };
    const finishedRun = await runOnCopy(job);
    const phases = finishedRun.events.map(({ phase }) => phase);
    assert.deepEqual(
      phases,
      [...KILL_PHASES, 'finished'],
      `${operationName} is not one transaction`,
    );

    const kills = await collectKills(job, finishedRun);
    console.log(`${operationName}: ${formatKills(kills)}`);
    allKills.push(...kills);
    storeDirectory = finishedRun.storeDirectory;
  }
  console.log(`Total: ${formatKills(allKills)}`);
  await rm(workingDirectory, { recursive: true });
}

void runCrashTest();
