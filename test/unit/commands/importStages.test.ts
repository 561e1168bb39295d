import { importPorts } from '@/lib/commands/importPorts';
import { CanceledError } from '@/lib/errors';
import { previewImport } from '@/lib/queries/importPlan';
import { createRequest } from '@/test/factories/imports';
import { createTestProject, readRows } from '@/test/factories/store';
import { IMPORT_STAGES, PLANNING_STAGES } from '@/types/importStage';

const REQUEST = createRequest(['Switch,Port,New switch,New port', 'a,1,b,1']);

it('reports each stage of an import in order', async () => {
  const context = await createTestProject();
  const onStage = jest.fn();

  await importPorts(context, REQUEST, onStage);

  expect(onStage.mock.calls.flat()).toEqual(IMPORT_STAGES);
});

it('reports only the planning stages for a preview', async () => {
  const { database, projectId } = await createTestProject();
  const onStage = jest.fn();

  await previewImport(database, projectId, REQUEST, onStage);

  expect(onStage.mock.calls.flat()).toEqual(PLANNING_STAGES);
});

it.each(IMPORT_STAGES)('stores nothing when canceled before %s', async (canceledStage) => {
  const context = await createTestProject();

  const result = importPorts(context, REQUEST, async (stage) => {
    if (stage === canceledStage) throw new CanceledError();
  });

  await expect(result).rejects.toThrow(CanceledError);
  expect(await readRows(context, 'devices')).toEqual([]);
});
