import { createPdf } from '@/lib/commands/pdf/createPdf';
import { insertDevice, insertHops, insertPlan, insertStep } from '@/test/factories/records';
import { createTestProject } from '@/test/factories/store';
import { readPrintedPages } from '@/test/support/printedPages';

async function printText(context, kind) {
  await createPdf(context, { kind, paperSize: 'a4' });
  return readPrintedPages(context).join('');
}

describe('cut sheet', () => {
  it('lists the cables step by step, then those in no step', async () => {
    const context = await createTestProject();
    const { mappings } = await insertPlan(context, ['mapped', 'mapped', 'mapped']);
    await insertStep(context, { mappingIds: [mappings[2].id] });
    await insertStep(context, { mappingIds: [mappings[1].id] });

    const text = await printText(context, 'cutSheet');

    expect(text.match(/Gi1\/0\/\d/g)).toEqual(['Gi1/0/3', 'Gi1/0/2', 'Gi1/0/1']);
  });

  it('includes a step that has no cables', async () => {
    const context = await createTestProject();
    await insertStep(context, { title: 'Back up the configuration' });

    expect(await printText(context, 'cutSheet')).toContain('Step 1: Back up the configuration');
  });

  it('says that a step was skipped, and why', async () => {
    const context = await createTestProject();
    await insertStep(context, { state: 'skipped', reason: 'Done yesterday' });

    expect(await printText(context, 'cutSheet')).toContain('Skipped · Done yesterday');
  });

  it('names the step on a page that continues its cables', async () => {
    const context = await createTestProject();
    const { mappings } = await insertPlan(context, Array(48).fill('mapped'));
    await insertStep(context, { mappingIds: mappings.map((mapping) => mapping.id) });

    expect(await printText(context, 'cutSheet')).toContain('Step 1, continued');
  });

  it.each([
    ['mapped', 0],
    ['moved', 1],
    ['verified', 2],
  ])('prints a %s cable with %i ticked boxes', async (state, tickCount) => {
    const context = await createTestProject();
    await insertPlan(context, [state]);

    const text = await printText(context, 'cutSheet');

    expect(text.match(/\bX\b/g) ?? []).toHaveLength(tickCount);
  });
});

it.each(['cutSheet', 'cableLabels'])('leaves an unmapped port out of the %s', async (kind) => {
  const context = await createTestProject();
  await insertPlan(context, ['mapped', 'unmapped']);

  expect(await printText(context, kind)).not.toContain('Gi1/0/2');
});

it('prints the name and both ends of a cable on its label', async () => {
  const context = await createTestProject();
  const [mapping] = (await insertPlan(context, ['mapped'])).mappings;
  await insertHops(context, mapping.id, [{ portId: mapping.sourcePortId, cableLabel: 'C-014' }]);

  const text = await printText(context, 'cableLabels');

  expect(text).toContain('C-014 From old-1 Gi1/0/1 To new-1 Te1/0/1');
});

it('prints the position and asset tag of a device on its label', async () => {
  const context = await createTestProject();
  await insertDevice(context, { rack: 'Rack A', uPosition: 35, assetTag: 'SW-0042' });

  const text = await printText(context, 'deviceLabels');

  expect(text).toContain('old-1 Current switch Rack A, U35 SW-0042');
});
