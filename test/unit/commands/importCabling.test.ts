import { readFileSync } from 'node:fs';

import { listCableHops } from '@/lib/queries/cablePaths';
import { traceCablePath } from '@/lib/rules/cableTrace';
import { importLines, readCablePaths } from '@/test/factories/imports';
import { insertDevice, insertHops } from '@/test/factories/records';
import { createTestProject, readRows } from '@/test/factories/store';

let context;

beforeEach(async () => {
  context = await createTestProject();
});

function importRows(rows, choices = {}) {
  return importLines(
    context,
    ['Switch,Port,Endpoint,Patch panel,Panel port,Cable label', ...rows],
    choices,
  );
}

function importFixture(fileName) {
  return importLines(context, readFileSync(`test/fixtures/reference-job/${fileName}`, 'utf8'));
}

it.each([
  ['a,1,PC,PP,05,C-1', 'PC → PP 05 → cable C-1 → a 1'],
  ['a,1,PC,,,C-1', 'PC → cable C-1 → a 1'],
  ['a,1,,PP,05,C-1', 'a 1 → cable C-1 → PP 05'],
  ['a,1,,,,C-1', 'a 1 → cable C-1'],
  ['a,1,,,,', null],
])('records %j as the path %j', async (row, expected) => {
  await importRows([row]);

  expect(await readCablePaths(context)).toEqual([expected]);
});

it('gives each cable of an endpoint its own port', async () => {
  await importRows(['a,1,Server,,,', 'a,2,Server,,,']);

  expect(await readCablePaths(context)).toEqual(['Server → a 1', 'Server 2 → a 2']);
});

it('completes a path and keeps the label on the cable in the switch port', async () => {
  await importRows(['a,1,PC,,,C-1']);

  await importRows(['a,1,,PP,05,']);

  expect(await readCablePaths(context)).toEqual(['PC → PP 05 → cable C-1 → a 1']);
});

it('keeps the panels and labels that a row does not name', async () => {
  const source = await insertDevice(context, { name: 'a' });
  const panel = await insertDevice(context, { name: 'PP', type: 'patch_panel', ports: ['1', '2'] });
  await insertHops(context, source.mappings[0].id, [
    { portId: source.ports[0].id, cableLabel: 'C-1' },
    { portId: panel.ports[0].id, cableLabel: 'T-1' },
    { portId: panel.ports[1].id },
  ]);

  await importRows(['a,1,PC,PP,1,']);

  expect(await readCablePaths(context)).toEqual(['PC → PP 2 → cable T-1 → PP 1 → cable C-1 → a 1']);
});

it('keeps a label on the last hop', async () => {
  const source = await insertDevice(context, { name: 'a' });
  const endpoint = await insertDevice(context, { name: 'PC', type: 'endpoint' });
  await insertHops(context, source.mappings[0].id, [
    { portId: endpoint.ports[0].id },
    { portId: source.ports[0].id, cableLabel: 'X-1' },
  ]);

  await importRows(['a,1,,PP,05,']);

  expect(await readCablePaths(context)).toEqual(['PC → PP 05 → a 1 → cable X-1']);
});

it('adds no endpoint to a path that ends at another switch', async () => {
  const source = await insertDevice(context, { name: 'a' });
  const core = await insertDevice(context, { name: 'core', role: 'none' });
  await insertHops(context, source.mappings[0].id, [
    { portId: source.ports[0].id },
    { portId: core.ports[0].id },
  ]);

  await importRows(['a,1,Core switch,,,']);

  expect(await readCablePaths(context)).toEqual(['a 1 → core 1']);
});

it('refuses to change a broken path', async () => {
  const source = await insertDevice(context, { name: 'a' });
  await insertHops(context, source.mappings[0].id, [{ portId: null }]);

  expect((await importRows(['a,1,PC,,,'])).rows[0].rejection.message).toContain('path is broken');
});

it.each([
  [['a,1,b,,,', 'b,1,,,,'], 'b is a switch'],
  [['a,1,,PP,,'], 'needs both the patch panel and its port'],
])('imports the port of %j with a warning', async (rows, warning) => {
  expect((await importRows(rows)).rows[0]).toMatchObject({
    outcome: 'created',
    record: { warning: expect.stringContaining(warning) },
  });
});

describe('the reference job', () => {
  it('has 66 complete paths after the patch schedule', async () => {
    await importFixture('cut-sheet.csv');

    await importFixture('patch-schedule.csv');

    const hops = await listCableHops(context.database, context.projectId);
    const traces = (await readRows(context, 'mappings')).map(({ id, sourcePortId }) =>
      traceCablePath(
        hops.filter((hop) => hop.mappingId === id),
        sourcePortId,
      ),
    );
    expect(traces.filter((trace) => trace.status === 'complete')).toHaveLength(66);
  });

  it('gains no switch port from the patch schedule', async () => {
    await importFixture('cut-sheet.csv');

    expect((await importFixture('patch-schedule.csv')).createdSwitchPortCount).toBe(0);
  });

  it('takes all 68 mappings of the cut sheet after the baseline', async () => {
    await importFixture('before.txt');

    expect((await importFixture('cut-sheet.csv')).mappedCount).toBe(68);
  });
});
