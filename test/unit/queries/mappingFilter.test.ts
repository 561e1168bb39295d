import { listFilteredMappingIds } from '@/lib/queries/portMap';
import { EMPTY_MAPPING_FILTER } from '@/lib/rules/mappingSearch';
import { insertPlan, updateRecord } from '@/test/factories/records';
import { createTestProject } from '@/test/factories/store';

it.each([
  ['note', 'mappings', 'id'],
  ['vlan', 'ports', 'sourcePortId'],
  ['label', 'ports', 'destPortId'],
  ['labelKey', 'ports', 'destPortId'],
])('finds a word that occurs only in the %s of one of the %s', async (column, table, idName) => {
  const context = await createTestProject();
  const { mappings } = await insertPlan(context, ['mapped', 'mapped']);
  await updateRecord(context, table, mappings[1][idName], { [column]: '987' });

  const mappingIds = await listFilteredMappingIds(context.database, context.projectId, {
    ...EMPTY_MAPPING_FILTER,
    searchText: '98',
  });

  expect(mappingIds).toEqual([mappings[1].id]);
});
