import { updatePorts } from '@/lib/commands/ports';
import { formatMappingEnds } from '@/lib/format/recordLabels';
import { previewImport } from '@/lib/queries/importPlan';
import { listMappingRows } from '@/lib/queries/mappingRows';
import { createRequest, importLines } from '@/test/factories/imports';
import { insertDevice, insertPlan, insertStep } from '@/test/factories/records';
import {
  createTestProject,
  readLastAuditEntry,
  readRows,
  setProjectStatus,
} from '@/test/factories/store';

const HEADER = 'Switch,Port,VLAN,New switch,New port';
const OVERWRITE = { overwritesValues: true };

let context;

beforeEach(async () => {
  context = await createTestProject();
});

function importRows(rows, choices = {}) {
  return importLines(context, [HEADER, ...rows], choices);
}

function readMappings() {
  return listMappingRows(context.database, context.projectId);
}

async function readPortLabels() {
  return (await readRows(context, 'ports')).map((port) => port.label);
}

function createFullSwitchRows() {
  return Array.from({ length: 5000 }, (_, index) => `a,Gi0/${index},10,b,Te0/${index}`);
}

describe('a first import', () => {
  it('creates a current and a target switch', async () => {
    await importRows(['a,1,10,b,1', 'A,2,10,,']);

    expect(await readRows(context, 'devices')).toMatchObject([
      { name: 'a', role: 'current', portCount: 2 },
      { name: 'b', role: 'target', portCount: 1 },
    ]);
  });

  it('gives each source port one mapping', async () => {
    await importRows(['a,1,,b,7', 'a,2,,,', 'a,3,,IGNORE,IGNORE']);

    expect(await readMappings()).toMatchObject([
      { state: 'mapped', destPortLabel: '7' },
      { state: 'unmapped', isExcluded: false },
      { state: 'unmapped', isExcluded: true },
    ]);
  });

  it('stores the destination’s VLAN and speed on the target port', async () => {
    await importLines(context, [`${HEADER},New VLAN,New speed`, 'a,1,10,b,1,110,2.5G']);

    expect(await readMappings()).toMatchObject([
      { vlan: '10', speed: null, destVlan: '110', destSpeed: '2500' },
    ]);
  });

  it('does not copy the source’s VLAN to the target port', async () => {
    await importRows(['a,1,10,b,1']);

    expect(await readMappings()).toMatchObject([{ destVlan: null }]);
  });

  it('stores an asset tag on the device', async () => {
    await importLines(context, ['Switch,Port,Tag', 'a,1,SW-0042', 'a,2,SW-0042']);

    expect(await readRows(context, 'devices')).toMatchObject([{ assetTag: 'SW-0042' }]);
  });

  it('lists the devices and mappings in one audit entry', async () => {
    await importRows(['a,1,,b,7']);

    expect((await readLastAuditEntry(context)).payload).toMatchObject({
      summary: 'Imported 1 row from ports.csv',
      records: [{ label: 'a' }, { label: 'b' }, { label: 'a port 1 → b port 7' }],
    });
  });

  it('reports what the preview showed', async () => {
    const rows = ['a,1,10,b,1', 'a,2,5000,b,2', 'a,Po1,,,'];
    const preview = await previewImport(
      context.database,
      context.projectId,
      createRequest([HEADER, ...rows]),
    );

    expect(await importRows(rows)).toEqual(preview);
  });

  it('ignores devices of the same name in another project', async () => {
    await importLines(await createTestProject({}, context), [HEADER, 'a,1,10,b,1']);

    expect((await importRows(['b,1,20,a,1'])).rowCounts.created).toBe(1);
  });

  it('writes 5,000 rows in at most 100 SQL calls', async () => {
    context.sqlDriver.statements.length = 0;

    await importRows(createFullSwitchRows());

    expect(context.sqlDriver.statements.length).toBeLessThanOrEqual(100);
  });

  it('leaves no row when a write fails midway', async () => {
    await context.sqlDriver.executeScript(
      "CREATE TRIGGER failInsert BEFORE INSERT ON mappings BEGIN SELECT RAISE(ABORT, 'failure'); END",
    );

    await expect(importRows(['a,1,10,b,1'])).rejects.toThrow('failure');
    expect(await readRows(context, 'devices')).toEqual([]);
  });

  it('is refused in a signed-off project', async () => {
    await setProjectStatus(context, 'signed_off');

    await expect(importRows(['a,1,,,'])).rejects.toMatchObject({ errorCode: 'read_only' });
  });
});

describe('an invalid row', () => {
  it.each([
    [',Gi0/2,,,', 'has no device'],
    ['a,,,b,2', 'The port is missing'],
    ['A,GigabitEthernet0/01,,,', 'already on line 2'],
    ['a,Gi0/2,,B,01', 'Port already mapped from a Gi0/1'],
    ['a,Gi0/2,,b,', '“b” has no port'],
    ['a,Gi0/2,,,2', '“2” has no device'],
    ['a,Gi0/2,,b,spare', '“spare” is not a port'],
    ['a,"Gi\n0/2",,,', 'spans several lines'],
    ['c,1,,a,2', 'a is a current switch, so it cannot be a target switch'],
    ['c,1,,c,2', 'c is a current switch, so it cannot be a target switch'],
    ['b,2,,c,1', 'b is a target switch, so it cannot be a current switch'],
    [`${'x'.repeat(201)},1,,,`, 'Use at most 200 characters'],
  ])('%j names its cause', async (row, message) => {
    const report = await importRows(['a,Gi0/1,,b,1', row]);

    expect(report.rows[1].rejection).toEqual({
      outcome: 'error',
      message: expect.stringContaining(message),
    });
  });

  it.each([
    ['Endpoint', 201, 'Endpoint is too long. Use at most 200 characters.'],
    ['Description', 10_001, 'Description is too long. Use at most 10,000 characters.'],
  ])('names the limit when its %s has %i characters', async (header, length, message) => {
    const report = await importLines(context, [`Port,${header}`, `1,${'x'.repeat(length)}`]);

    expect(report.rows[0].rejection.message).toBe(message);
  });

  it.each(['Endpoint', 'Cable label'])('names its %s that spans two lines', async (header) => {
    const report = await importLines(context, [`Port,${header}`, '1,"PC\nPhone"']);

    expect(report.rows[0].rejection.message).toContain('spans several lines');
  });

  it('creates nothing', async () => {
    await importRows(['a,1,,b,1', 'c,2,,b,1']);

    expect(await readRows(context, 'devices')).toMatchObject([{ name: 'a' }, { name: 'b' }]);
  });

  it('does not make a later row for its port a duplicate', async () => {
    await importRows(['a,1,5000,,', 'a,1,10,,']);

    expect(await readMappings()).toMatchObject([{ vlan: '10' }]);
  });

  it('names the limit when a device would exceed 5,000 ports', async () => {
    await importRows(createFullSwitchRows());

    expect((await importRows(['a,Gi1/1,,,'])).rows[0].rejection.message).toContain(
      'limit of 5,000 ports',
    );
  });
});

describe('importing again', () => {
  it('fills blank values', async () => {
    await importRows(['a,1,,,']);

    await importRows(['a,1,10,b,1']);

    expect(await readMappings()).toMatchObject([{ vlan: '10', destPortLabel: '1' }]);
  });

  it('keeps the first spelling of a port', async () => {
    await importRows(['a,Gi0/1,,,']);

    await importRows(['a,GigabitEthernet0/1,10,,']);

    expect(await readPortLabels()).toEqual(['Gi0/1']);
  });

  it('matches a stored full-width port once it is renamed', async () => {
    const { id, ports } = await insertDevice(context, { name: 'a', ports: ['Gi1/0/５'] });
    await updatePorts(context, {
      deviceId: id,
      portIds: [ports[0].id],
      changes: { label: 'Gi1/0/5' },
    });

    await importRows(['a,Gi1/0/５,10,,']);

    expect(await readPortLabels()).toEqual(['Gi1/0/5']);
  });

  it('skips a row whose description differs only in its spaces', async () => {
    await importLines(context, ['Port,Description', '1,Desk\u00A01']);

    const report = await importLines(context, ['Port,Description', '1,Desk 1']);

    expect(report.rows[0].outcome).toBe('unchanged');
  });

  it('audits only the changed rows, with their earlier values', async () => {
    await importRows(['a,1,10,,', 'a,2,10,,']);

    await importRows(['a,1,10,,', 'a,2,20,,'], OVERWRITE);

    expect((await readLastAuditEntry(context)).payload.records).toMatchObject([
      { label: 'a port 2', before: { vlan: '10' }, after: { vlan: '20' } },
    ]);
  });

  it('erases nothing with an empty cell', async () => {
    await importRows(['a,1,10,b,1']);

    await importRows(['a,1,,,'], OVERWRITE);

    expect(await readMappings()).toMatchObject([{ vlan: '10', destPortLabel: '1' }]);
  });

  it('names both values of a difference', async () => {
    await importRows(['a,1,10,,']);

    const report = await importRows(['a,1,20,,']);

    expect(report.rows[0].rejection.message).toContain('VLAN is “10” in the project and “20” here');
  });

  it('overwrites a differing value when the user chooses to', async () => {
    await importRows(['a,1,10,skip,']);

    await importRows(['a,1,20,b,1'], OVERWRITE);

    expect(await readMappings()).toMatchObject([
      { vlan: '20', state: 'mapped', isExcluded: false },
    ]);
  });

  it('lets a row take the destination that an earlier row gives up', async () => {
    await importRows(['a,1,,b,1', 'a,2,,b,2']);

    await importRows(['a,2,,b,3', 'a,1,,b,2'], OVERWRITE);

    expect((await readMappings()).map(formatMappingEnds)).toEqual([
      'a port 1 → b port 2',
      'a port 2 → b port 3',
    ]);
  });

  it.each(['moved', 'verified', 'failed'])('never changes a %s mapping', async (state) => {
    await insertPlan(context, [state]);
    const expected = await readMappings();

    await importRows(['old-1,Gi1/0/1,20,new-1,Te1/0/2', 'new-1,Te1/0/1,30,,'], OVERWRITE);

    expect(await readMappings()).toEqual(expected);
  });

  it('warns when a port is named unlike the others on its switch', async () => {
    await importRows(['a,Gi1/0/5,,,']);

    const report = await importRows(['a,5,,,']);

    expect(report.rows[0].record.warning).toContain('whose ports are named like Gi1/0/5');
  });

  it('unlinks a mapping from its step when it becomes Not moving', async () => {
    const { mappings } = await insertPlan(context, ['mapped']);
    await insertStep(context, { mappingIds: [mappings[0].id] });

    await importRows(['old-1,Gi1/0/1,,skip,'], OVERWRITE);

    expect(await readRows(context, 'stepMappings')).toEqual([]);
  });

  it('only sets the attributes of a target port', async () => {
    await importRows(['a,1,10,b,1']);

    await importRows(['b,1,30,,']);

    expect(await readMappings()).toMatchObject([{ vlan: '10', destVlan: '30' }]);
  });
});

describe('placeholder ports', () => {
  function insertPlaceholders(labels, fields = {}) {
    const ports = labels.map((label) => ({ label, isPlaceholder: true, ...fields }));
    return insertDevice(context, { name: 'a', ports });
  }

  it('renames the placeholder with the same number', async () => {
    await insertPlaceholders(['1', '2', '3']);

    await importRows(['a,Gi1/0/2,,,']);

    expect(await readPortLabels()).toEqual(['1', 'Gi1/0/2', '3']);
  });

  it('raises the port count when they run out', async () => {
    await insertPlaceholders(['1']);

    await importRows(['a,Gi1/0/7,,,', 'a,Gi1/0/8,,,']);

    expect(await readRows(context, 'devices')).toMatchObject([{ portCount: 2 }]);
  });

  it('keeps a placeholder that is in use', async () => {
    await insertPlaceholders(['1'], { description: 'Printer' });

    await importRows(['a,Gi1/0/1,,,']);

    expect(await readPortLabels()).toEqual(['1', 'Gi1/0/1']);
  });

  it('warns when a port is added beside a used placeholder with its number', async () => {
    await insertPlaceholders(['1'], { description: 'Printer' });

    const report = await importRows(['a,Gi1/0/1,,,']);

    expect(report.rows[0].record.warning).toContain('beside port 1, which is in use');
  });

  it('lets a row use the label of a placeholder that an earlier row renamed', async () => {
    await insertPlaceholders(['1', '2']);

    await importRows(['a,A1,,,', 'a,1,,,']);

    expect(await readPortLabels()).toEqual(['A1', '1']);
  });
});
