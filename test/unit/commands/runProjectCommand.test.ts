import { createHash } from 'node:crypto';

import { setProjectArchived, updateProject } from '@/lib/commands/projects';
import { runProjectCommand } from '@/lib/commands/runProjectCommand';
import { getProject } from '@/lib/queries/projects';
import {
  createTestProject,
  readLastAuditEntry,
  readRows,
  setProjectStatus,
} from '@/test/factories/store';

function renameProject(context, name = 'Renamed') {
  return updateProject(context, { name, operatorName: 'Night shift' });
}

it('hashes prevHash, seq, at, action and after', async () => {
  const context = await createTestProject();

  await renameProject(context);

  const { prevHash, after, hash } = await readLastAuditEntry(context);
  const hashInput = `${prevHash}22027-01-16T22:00:00.000Zupdate${after}`;
  expect(hash).toBe(createHash('sha256').update(hashInput).digest('hex'));
});

it('links each entry to the one before it, starting from 64 zeros', async () => {
  const context = await createTestProject();

  await Promise.all([renameProject(context, 'A'), renameProject(context, 'B')]);

  const entries = await readRows(context, 'auditEntries');
  expect(entries.map((entry) => entry.prevHash)).toEqual([
    '0'.repeat(64),
    entries[0].hash,
    entries[1].hash,
  ]);
});

it('stores the head of the chain on the project', async () => {
  const context = await createTestProject();

  await renameProject(context);

  const { hash } = await readLastAuditEntry(context);
  expect(await getProject(context.database, context.projectId)).toMatchObject({
    auditHeadSeq: 2,
    auditHeadHash: hash,
  });
});

it('rolls back the writes of a command that throws', async () => {
  const context = await createTestProject();

  const command = runProjectCommand(context, async ({ transaction }) => {
    await transaction.updateTable('projects').set({ name: 'Partial' }).execute();
    throw new Error('Simulated failure');
  });

  await expect(command).rejects.toThrow('Simulated failure');
  expect(await getProject(context.database, context.projectId)).toMatchObject({
    name: 'Floor 3 refresh',
  });
});

it('rolls back the command when its audit entry cannot be written', async () => {
  const context = await createTestProject();
  context.crypto.hashText = () => Promise.reject(new Error('Simulated failure'));

  await expect(renameProject(context)).rejects.toThrow('Simulated failure');

  expect(await getProject(context.database, context.projectId)).toMatchObject({
    name: 'Floor 3 refresh',
  });
});

it.each([
  ['signed-off', (context) => setProjectStatus(context, 'signed_off')],
  ['archived', (context) => setProjectArchived(context, true)],
])('rejects a write to a %s project', async (_description, makeReadOnly) => {
  const context = await createTestProject();
  await makeReadOnly(context);

  await expect(renameProject(context)).rejects.toMatchObject({ errorCode: 'read_only' });
});

it('rejects a blank operator', async () => {
  const context = await createTestProject();

  await expect(renameProject({ ...context, operator: ' ' })).rejects.toThrow(
    'Enter the operator’s name.',
  );
});
