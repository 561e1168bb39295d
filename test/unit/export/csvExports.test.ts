import { createHash } from 'node:crypto';

import fc from 'fast-check';
import Papa from 'papaparse';

import { createRejectedRowsCsv } from '@/lib/export/csv/rejectedRowsCsv';
import { TEMPLATE_CSV } from '@/lib/export/csv/templateCsv';
import { getAuditCsv, getIssuesCsv, getPortMapCsv } from '@/lib/queries/csvExports';
import { listMappingRows } from '@/lib/queries/mappingRows';
import {
  createRequest,
  formatCsvText,
  importLines,
  readCablePaths,
  readLines,
} from '@/test/factories/imports';
import {
  insertDevice,
  insertHops,
  insertIssue,
  insertPlan,
  updateRecord,
} from '@/test/factories/records';
import { createTestProject, readRows } from '@/test/factories/store';

let context;

beforeEach(async () => {
  context = await createTestProject();
});

async function exportText(getCsv, { database, projectId } = context) {
  return formatCsvText(await getCsv(database, projectId));
}

async function exportRows(getCsv) {
  return Papa.parse(await exportText(getCsv), { header: true, skipEmptyLines: true }).data;
}

it('starts with a BOM', async () => {
  expect(await exportText(getIssuesCsv)).toMatch(/^\uFEFFTitle,/);
});

it.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1\n+1', '\t=1'])(
  'escapes %j so that it stays text',
  async (title) => {
    await insertIssue(context, { title });

    expect(await exportRows(getIssuesCsv)).toMatchObject([{ Title: `'${title}` }]);
  },
);

it('exports the state of each mapping in words', async () => {
  await insertPlan(context, ['rolled_back', 'verified']);

  expect(await exportRows(getPortMapCsv)).toMatchObject([
    { State: 'Rolled back' },
    { State: 'Verified' },
  ]);
});

it('never imports the exported state', async () => {
  await insertPlan(context, ['verified']);
  const copy = await createTestProject({}, context);

  await importLines(copy, await exportText(getPortMapCsv));

  expect(await readRows(copy, 'mappings')).toMatchObject([{ state: 'mapped', verifiedAt: null }]);
});

it('exports an audit log from which each hash can be recomputed', async () => {
  await importLines(context, ['Switch,Port', '"é, ""a""",1']);

  const entries = await exportRows(getAuditCsv);

  const hashes = entries.map(({ prevHash, seq, at, action, after }) =>
    createHash('sha256')
      .update(prevHash + seq + at + action + after)
      .digest('hex'),
  );
  expect(hashes).toEqual((await readRows(context, 'auditEntries')).map((entry) => entry.hash));
});

it('offers a template whose every column is recognized', () => {
  const { choices } = createRequest(formatCsvText(TEMPLATE_CSV));

  expect(Object.keys(choices.columnMapping)).toHaveLength(TEMPLATE_CSV.headers.length);
});

it('exports rejected rows that import once they are corrected', async () => {
  const lines = ['a,Gi0/1,10,b,Gi1/1', 'a,Gi0/2,20,b,Gi1/2', 'a,Gi0/3,5000,-,-'];
  const { source, choices } = createRequest(lines);
  const report = await importLines(context, lines);

  const text = formatCsvText(createRejectedRowsCsv(source.rows, choices, report.rows));

  expect(readLines(text.replace(',5000,', ',50,'))).toEqual([
    { device: 'a', port: 'Gi0/3', vlan: '50' },
  ]);
});

describe('a random plan', () => {
  function createTextArbitrary(characters) {
    const unit = fc.constantFrom(...characters);
    return fc.string({ unit, maxLength: 6 }).map((text) => `${text}é`.trim());
  }

  const name = createTextArbitrary('=+-@\'",; #ü中');
  const vlan = fc.constantFrom(null, '10', '10,200-210', 'trunk', 'routed');
  const speed = fc.constantFrom(null, '100', '2500', 'auto', '=fast');
  const portArbitrary = fc.record({
    fields: fc.record({
      vlan,
      speed,
      voiceVlan: fc.constantFrom(null, '20'),
      allowedVlans: fc.constantFrom(null, '1-4094'),
      linkState: fc.constantFrom(null, 'up', 'disabled'),
      description: fc.option(createTextArbitrary('=+-@\'",;\t\n ñ')),
    }),
    destination: fc.option(fc.record({ vlan, speed }), { freq: 3 }),
    isExcluded: fc.boolean(),
    cabling: fc.option(fc.record({ endpoint: name, panel: name, cableLabel: fc.option(name) })),
  });
  const planArbitrary = fc.record({
    switchName: name,
    ports: fc.array(portArbitrary, { minLength: 1, maxLength: 5 }),
  });

  async function insertCabling(project, mapping, { endpoint, panel, cableLabel }) {
    const insertPort = async (type, prefix) =>
      (await insertDevice(project, { type, name: `${prefix} ${type} ${mapping.id}` })).ports[0].id;
    await insertHops(project, mapping.id, [
      { portId: await insertPort('endpoint', endpoint) },
      { portId: await insertPort('patch_panel', panel), cableLabel },
      { portId: mapping.sourcePortId },
    ]);
  }

  async function createPlannedProject({ switchName, ports }) {
    const project = await createTestProject({}, context);
    const current = await insertDevice(project, {
      name: switchName,
      ports: ports.map(({ fields }, index) => ({ label: `Gi1/0/${index}`, ...fields })),
    });
    const target = await insertDevice(project, {
      name: `${switchName} new`,
      role: 'target',
      ports: ports.map(({ destination }, index) => ({ label: `1/1/${index}`, ...destination })),
    });
    for (const [index, { destination, isExcluded, cabling }] of ports.entries()) {
      const fields = destination
        ? { state: 'mapped', destPortId: target.ports[index].id }
        : { isExcluded };
      const mapping = await updateRecord(project, 'mappings', current.mappings[index].id, fields);
      if (cabling) await insertCabling(project, mapping, cabling);
    }
    return project;
  }

  async function readPlan(project) {
    const rows = await listMappingRows(project.database, project.projectId);
    return {
      rows: rows.map((row) => Object.entries(row).filter(([field]) => !/^id$|Id$/.test(field))),
      paths: await readCablePaths(project),
      exportedText: await exportText(getPortMapCsv, project),
    };
  }

  it('is reproduced by importing its export into an empty project', async () => {
    const property = fc.asyncProperty(planArbitrary, async (plan) => {
      const expected = await readPlan(await createPlannedProject(plan));
      const copy = await createTestProject({}, context);

      await importLines(copy, expected.exportedText);

      expect(await readPlan(copy)).toEqual(expected);
    });

    await fc.assert(property, { seed: 5, numRuns: 80 });
  });

  it('is not changed by importing the same file twice', async () => {
    const tables = ['devices', 'ports', 'mappings', 'cableHops', 'auditEntries'];
    const readTables = (project) => Promise.all(tables.map((table) => readRows(project, table)));
    const property = fc.asyncProperty(planArbitrary, async (plan) => {
      const text = await exportText(getPortMapCsv, await createPlannedProject(plan));
      const copy = await createTestProject({}, context);
      await importLines(copy, text);
      const expected = await readTables(copy);

      await importLines(copy, text);

      expect(await readTables(copy)).toEqual(expected);
    });

    await fc.assert(property, { seed: 6, numRuns: 40 });
  });
});
