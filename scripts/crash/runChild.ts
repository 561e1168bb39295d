import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

import { build } from 'esbuild';

import type { KillPhase, PhaseEvent } from './phases';

const CHILD_BUNDLE_PATH = 'dist/crash/child.js';

export interface ChildJob {
  operationName: string;
  storeDirectory: string;
  inputDirectory: string;
  projectId: string;
}

/** `delayMs` after the child enters `phase`. */
export interface KillPoint {
  phase: KillPhase;
  delayMs: number;
}

/** A bundle starts about five times faster than the same modules through tsx. */
export async function bundleChild(): Promise<void> {
  await build({
    entryPoints: [join(__dirname, 'child.ts')],
    outfile: CHILD_BUNDLE_PATH,
    bundle: true,
    platform: 'node',
  });
}

/** Returns the phases that the child entered before it finished or received SIGKILL. */
export async function runChild(job: ChildJob, killPoint?: KillPoint): Promise<PhaseEvent[]> {
  const nodeArguments = [CHILD_BUNDLE_PATH, JSON.stringify(job)];
  const child = spawn(process.execPath, nodeArguments, { stdio: ['ignore', 'pipe', 'inherit'] });
  const events: PhaseEvent[] = [];
  let killTimer: ReturnType<typeof setTimeout> | undefined;

  createInterface(child.stdout).on('line', (line) => {
    const event = JSON.parse(line) as PhaseEvent;
    events.push(event);
    if (event.phase === killPoint?.phase) {
      killTimer = setTimeout(() => child.kill('SIGKILL'), killPoint.delayMs);
    }
  });
  await once(child, 'close');
  clearTimeout(killTimer);

  const isKilled = child.killed && child.signalCode === 'SIGKILL';
  if (!isKilled && child.exitCode !== 0) {
    throw new Error(`${job.operationName} ended with ${child.exitCode ?? child.signalCode}`);
  }
  return events;
}
