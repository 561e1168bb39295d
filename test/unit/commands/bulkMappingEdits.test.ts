import { setMappingsExcluded, unmapMappings } from '@/lib/commands/mappings/bulkEdits';
import { insertPlan, insertStep } from '@/test/factories/records';
import { createTestProject, readLastAuditEntry, readRows } from '@/test/factories/store';
import { TEST_START_TIME } from '@/test/fakes/services';

async function arrangeSelection(states) {
  const context = await createTestProject();
  const { mappings } = await insertPlan(context, states);
  return { context, mappingIds: mappings.map((mapping) => mapping.id) };
}

it('unmaps only cables that are still in their source port', async () => {
  const { context, mappingIds } = await arrangeSelection([
    'mapped',
    'rolled_back',
    'moved',
    'verified',
    'failed',
  ]);

  await unmapMappings(context, mappingIds);

  const states = (await readRows(context, 'mappings')).map((mapping) => mapping.state);
  expect(states).toEqual(['unmapped', 'unmapped', 'moved', 'verified', 'failed']);
});

it('removes an unmapped port from its steps', async () => {
  const { context, mappingIds } = await arrangeSelection(['mapped', 'moved']);
  await insertStep(context, { mappingIds });

  await unmapMappings(context, mappingIds);

  expect(await readRows(context, 'stepMappings')).toMatchObject([{ mappingId: mappingIds[1] }]);
});

it('marks only unmapped ports as Not moving', async () => {
  const { context, mappingIds } = await arrangeSelection(['unmapped', 'mapped']);

  await setMappingsExcluded(context, { mappingIds, isExcluded: true });

  expect(await readRows(context, 'mappings')).toMatchObject([
    { isExcluded: true, excludedAt: TEST_START_TIME },
    { isExcluded: false, state: 'mapped' },
  ]);
});

it('clears Not moving', async () => {
  const { context, mappingIds } = await arrangeSelection(['unmapped']);
  await setMappingsExcluded(context, { mappingIds, isExcluded: true });

  await setMappingsExcluded(context, { mappingIds, isExcluded: false });

  expect(await readRows(context, 'mappings')).toMatchObject([
    { isExcluded: false, excludedAt: null },
  ]);
});

it('writes no audit entry when no mapping changes', async () => {
  const { context, mappingIds } = await arrangeSelection(['moved']);

  await unmapMappings(context, mappingIds);

  expect(await readLastAuditEntry(context)).toMatchObject({ seq: 1 });
});
