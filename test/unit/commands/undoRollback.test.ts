import { rollBackMappings } from '@/lib/commands/cutover';
import { undoRollback } from '@/lib/commands/undoRollback';
import { getRollbackCounts } from '@/lib/queries/rollbacks';
import { createTestCutover, readStates } from '@/test/factories/cutover';

async function createRollback() {
  const { context, mappings } = await createTestCutover(['verified']);
  await rollBackMappings(context, { mappings, reason: 'Out of time' });
  return { context, mappingId: mappings[0].id };
}

it('leaves the cable waiting for a check', async () => {
  const { context, mappingId } = await createRollback();

  await undoRollback(context, { mappingId, previousState: 'verified' });

  expect(await readStates(context, 'mappings')).toEqual(['moved']);
});

it('counts the rollback as a correction', async () => {
  const { context, mappingId } = await createRollback();

  await undoRollback(context, { mappingId, previousState: 'verified' });

  expect(await getRollbackCounts(context.database, context.projectId)).toEqual({
    physical: 0,
    correction: 1,
  });
});

it('rejects a cable that is not rolled back', async () => {
  const { context, mappingIds } = await createTestCutover(['mapped']);

  await expect(
    undoRollback(context, { mappingId: mappingIds[0], previousState: 'moved' }),
  ).rejects.toThrow('nothing was changed');
});
