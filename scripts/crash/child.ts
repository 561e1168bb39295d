/** Runs one operation and prints each phase that it enters. */

import { writeSync } from 'node:fs';

import { openDirectoryStore } from './directoryStore';
import { OPERATIONS } from './operations';
import type { PhaseEvent } from './phases';
import type { ChildJob } from './runChild';

/** Synchronous, so that the last line printed before a kill names the phase that it hit. */
function printPhase(phase: PhaseEvent['phase']): void {
  const event: PhaseEvent = { phase, timeMs: performance.now() };
  writeSync(process.stdout.fd, `${JSON.stringify(event)}\n`);
}

async function runJob(job: ChildJob): Promise<void> {
  const { operationName, storeDirectory, inputDirectory, projectId } = job;
  const runOperation = OPERATIONS[operationName];
  if (!runOperation) throw new RangeError(`Unknown operationName: ${operationName}`);

  const store = await openDirectoryStore(storeDirectory, operationName);
  const executeScript = store.sqlDriver.executeScript.bind(store.sqlDriver);
  // A small cache spills uncommitted pages to disk, as a much larger transaction would.
  await executeScript('PRAGMA cache_size = 20');
  store.sqlDriver.executeScript = async (sql) => {
    if (sql === 'COMMIT') printPhase('in commit');
    await executeScript(sql);
    if (sql === 'COMMIT') printPhase('after commit');
    if (sql.startsWith('BEGIN')) printPhase('in transaction');
  };

  await runOperation({ ...store, projectId, operator: 'Crash test' }, inputDirectory);
  // Closing checkpoints the write-ahead log, which a kill can also interrupt.
  await store.sqlDriver.close();
  printPhase('finished');
}

void runJob(JSON.parse(process.argv[2] ?? '') as ChildJob);
