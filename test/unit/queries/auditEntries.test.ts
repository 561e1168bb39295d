import { listAuditEntries, listAuditRecords } from '@/lib/queries/auditEntries';
import { splitSearchWords } from '@/lib/rules/text';
import {
  alterDatabase,
  appendEntry,
  createAuditRecords,
  createProjectWithLog,
} from '@/test/factories/auditLog';
import { createTestProject } from '@/test/factories/store';

async function listSeqs(context, filter?, page?) {
  const entries = await listAuditEntries(context.database, context.projectId, filter, page);
  return entries.map((entry) => entry.seq);
}

it('pages the entries newest first', async () => {
  const context = await createProjectWithLog(5);

  expect(await listSeqs(context, {}, { offset: 1, limit: 2 })).toEqual([4, 3]);
});

it('lists no entry of another project', async () => {
  const context = await createTestProject({ name: 'Other' }, await createProjectWithLog(3));

  expect(await listSeqs(context)).toEqual([1]);
});

it.each([
  [{ entity: 'issue' }, [3, 2]],
  [{ actions: ['create'] }, [2, 1]],
  [{ entity: 'issue', actions: ['create'] }, [2]],
])('applies the filter %j', async (filter, expectedSeqs) => {
  const context = await createTestProject();
  await appendEntry(context, { entity: 'issue', action: 'create' });
  await appendEntry(context, { entity: 'issue', action: 'resolve' });

  expect(await listSeqs(context, filter)).toEqual(expectedSeqs);
});

it('finds a bulk entry in the history of one of its records', async () => {
  const context = await createTestProject();
  const records = createAuditRecords(context, 3);
  await appendEntry(context, { records });
  await appendEntry(context, { records: records.slice(0, 1) });

  expect(await listSeqs(context, { recordId: records[2].id })).toEqual([2]);
});

it('transfers under 1,000 characters to list an entry of 5,000 records', async () => {
  const context = await createTestProject();
  await appendEntry(context, { records: createAuditRecords(context, 5000) });
  const executeStatement = jest.spyOn(context.sqlDriver, 'executeStatement');

  const [entry] = await listAuditEntries(context.database, context.projectId, { seq: 2 });

  expect(entry.recordCount).toBe(5000);
  expect(JSON.stringify(await executeStatement.mock.results[0].value).length).toBeLessThan(1000);
});

it('reads the records of one entry', async () => {
  const context = await createTestProject();
  const records = createAuditRecords(context, 3);
  await appendEntry(context, { records });

  expect(await listAuditRecords(context.database, context.projectId, 2)).toEqual(records);
});

it('reads a summary that imitates the syntax of the payload', async () => {
  const context = await createTestProject();
  const summary = 'Renamed x","id":"y","records":[';
  await appendEntry(context, { summary });

  const [entry] = await listAuditEntries(context.database, context.projectId);

  expect(entry.summary).toBe(summary);
});

it('still lists an entry whose payload and time are unreadable', async () => {
  const context = await createTestProject();
  await alterDatabase(context, "UPDATE auditEntries SET after = 'broken', at = 'yesterday'");

  const entries = await listAuditEntries(context.database, context.projectId);

  expect(entries).toMatchObject([{ seq: 1, summary: 'This entry cannot be read', at: null }]);
});

describe('search', () => {
  const RECORD_ID = 'feedc0de-0000-4000-8000-000000000000';

  async function searchLog(query) {
    const context = await createTestProject({ name: 'X', operatorName: 'Y' });
    await appendEntry(
      { ...context, operator: 'Électricien' },
      {
        summary: 'Edited the printer cable',
        before: { note: 'Was SW-0042', vlan: null },
        after: { note: 'Fits a 19" rack\nat 100% in C:\\temp', isUplink: true },
        records: [
          {
            entity: 'mapping',
            id: RECORD_ID,
            label: 'Шкаф Gi1/0/7',
            after: { state: 'rolled_back' },
          },
        ],
      },
    );
    return listSeqs(context, { searchWords: splitSearchWords(query) });
  }

  it.each([
    ['the summary', 'PRINTER'],
    ['the operator, ignoring non-ASCII case', 'éLECTRICIEN'],
    ['a record label', 'шкаф gi1/0/7'],
    ['part of an earlier value', '042'],
    ['the label of an enum value', 'rolled back'],
    ['words from different fields, in any order', 'rack électricien printer'],
    ['a quote', '19"'],
    ['a percent sign', '100%'],
    ['a backslash', 'c:\\temp'],
  ])('matches %s', async (_case, query) => {
    expect(await searchLog(query)).toEqual([2]);
  });

  it.each([
    ['a payload key', 'summary'],
    ['the first payload key', 'searchtext'],
    ['the last payload key', 'records'],
    ['a field name', 'isuplink'],
    ['an id', 'feedc0de'],
    ['a stored enum value', 'rolled_back'],
    ['a JSON literal', 'null'],
    ['JSON punctuation', '{'],
    ['the letter of a JSON escape', 'nat'],
    ['a LIKE wildcard', 'pr_nter'],
    ['a query with one absent word', 'printer scanner'],
  ])('does not match %s', async (_case, query) => {
    expect(await searchLog(query)).toEqual([]);
  });
});
