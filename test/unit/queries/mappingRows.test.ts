import { listMappingRows } from '@/lib/queries/mappingRows';
import { insertHops, insertPlan } from '@/test/factories/records';
import { createTestProject } from '@/test/factories/store';

it('counts a port as in use when it has only a cable path', async () => {
  const context = await createTestProject();
  const { mappings } = await insertPlan(context, ['unmapped', 'unmapped']);
  await insertHops(context, mappings[0].id, [{ portId: mappings[0].sourcePortId }]);

  const rows = await listMappingRows(context.database, context.projectId);

  expect(rows.map((row) => row.isInUse)).toEqual([true, false]);
});
