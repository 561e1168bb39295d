import { readFileSync } from 'node:fs';

import Papa from 'papaparse';

import { createDevice } from '@/lib/commands/devices';
import { importText } from '@/lib/commands/importPorts';
import { applyAutoMap } from '@/lib/commands/mappings/applyAutoMap';
import { getAutoMapSetup } from '@/lib/queries/autoMap';
import { listMappingRows } from '@/lib/queries/mappingRows';
import { normalizePortLabel } from '@/lib/rules/portLabels';
import { insertDevice } from '@/test/factories/records';
import { createTestProject, readRows } from '@/test/factories/store';

let context;

beforeEach(async () => {
  context = await createTestProject();
});

function readFixture(fileName) {
  return readFileSync(`test/fixtures/reference-job/${fileName}`, 'utf8');
}

async function insertSwitchPair(sourcePorts, targetPorts, suffix = 1) {
  await insertDevice(context, { name: `old-${suffix}`, ports: sourcePorts });
  await insertDevice(context, { name: `new-${suffix}`, role: 'target', ports: targetPorts });
}

async function mapSuggestedSwitches({ scope = 'all', ...options } = {}) {
  const { sourceDeviceId, targetDeviceId } = await getAutoMapSetup(
    context.database,
    context.projectId,
    {},
  );
  return applyAutoMap(context, {
    sources: { scope, deviceId: sourceDeviceId },
    targetDeviceId,
    ...options,
  });
}

it('gives the reference job the destinations of its cut sheet', async () => {
  await importText(context, { text: readFixture('before.txt'), name: 'before.txt' });
  await createDevice(context, {
    type: 'switch',
    role: 'target',
    name: 'idf3-new',
    portSource: 'model',
    model: 'C9300-48P',
    memberCount: 2,
  });
  const cutSheet = Papa.parse(readFixture('cut-sheet.csv'), { header: true, skipEmptyLines: true });

  await mapSuggestedSwitches({ scope: 'in_use' });

  const mappings = await listMappingRows(context.database, context.projectId);
  expect(
    mappings
      .filter((row) => row.destPortId)
      .map((row) => [normalizePortLabel(row.sourcePortLabel), row.destPortLabel]),
  ).toEqual(cutSheet.data.map((row) => [normalizePortLabel(row['Old port']), row['New port']]));
});

it('changes nothing when there are more sources than free ports', async () => {
  await insertSwitchPair(['1', '2'], ['1']);

  await expect(mapSuggestedSwitches()).rejects.toThrow('1 of 2 ports cannot be mapped to new-1.');

  expect(await readRows(context, 'mappings')).toMatchObject([
    { state: 'unmapped' },
    { state: 'unmapped' },
  ]);
});

it('maps the ports that fit when a partial result is allowed', async () => {
  await insertSwitchPair(['1', '2'], ['1']);

  await mapSuggestedSwitches({ allowsPartial: true });

  expect(await readRows(context, 'mappings')).toMatchObject([
    { state: 'mapped' },
    { state: 'unmapped' },
  ]);
});

it('marks unused ports as Not moving, but not a port in use that did not fit', async () => {
  await insertSwitchPair(['1', { label: '2', linkState: 'up' }], ['1']);

  await mapSuggestedSwitches({ scope: 'in_use', allowsPartial: true, excludesRemaining: true });

  expect(await readRows(context, 'mappings')).toMatchObject([
    { isExcluded: true },
    { isExcluded: false },
  ]);
});

it('suggests the next pair of switches once the first is mapped', async () => {
  await insertSwitchPair(['1'], ['1', '2']);
  await insertSwitchPair(['1'], ['1'], 2);

  await mapSuggestedSwitches();

  expect(await getAutoMapSetup(context.database, context.projectId, {})).toMatchObject({
    sourceDeviceNames: ['old-2'],
    targetDeviceName: 'new-2',
  });
});

it('maps 5,000 ports in at most 100 SQL calls', async () => {
  const labels = Array.from({ length: 5000 }, (_, index) => String(index + 1));
  await insertSwitchPair(labels, labels);
  const initialCallCount = context.sqlDriver.statements.length;

  const { mappedCount } = await mapSuggestedSwitches();

  expect(mappedCount).toBe(5000);
  expect(context.sqlDriver.statements.length - initialCallCount).toBeLessThanOrEqual(100);
});
