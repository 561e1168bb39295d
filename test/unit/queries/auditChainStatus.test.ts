import { createHash } from 'node:crypto';

import { verifyAuditChain } from '@/lib/queries/auditChainStatus';
import { alterDatabase, appendEntry, createProjectWithLog } from '@/test/factories/auditLog';
import { createTestProject, readLastAuditEntry, readRows } from '@/test/factories/store';

function verifyChain(context) {
  return verifyAuditChain(context.database, context.crypto, context.projectId);
}

function calculateHash({ prevHash, seq, at, action, after }) {
  return createHash('sha256').update(`${prevHash}${seq}${at}${action}${after}`).digest('hex');
}

function createCopySql(seq) {
  return `INSERT INTO auditEntries
    SELECT 'forged', projectId, ${seq}, at, operator, entity, entityId, action, hash, prevHash, before, after
    FROM auditEntries WHERE seq = 2`;
}

it('reports an intact chain with its entry count and head hash', async () => {
  const context = await createProjectWithLog(5);

  expect(await verifyChain(context)).toEqual({
    brokenAtSeq: null,
    entryCount: 5,
    headHash: (await readLastAuditEntry(context)).hash,
  });
});

it('hashes prevHash, seq, at, action and after, starting from 64 zeros', async () => {
  const [entry] = await readRows(await createTestProject(), 'auditEntries');

  expect(entry.hash).toBe(calculateHash({ ...entry, prevHash: '0'.repeat(64) }));
});

it('stays intact for text that JSON escapes', async () => {
  const context = await createTestProject({ operatorName: 'Équipe "Z" \\ 東京 🔌' });

  await appendEntry(context, { before: { note: 'Line 1\nLine 2\u2028' } });

  expect((await verifyChain(context)).brokenAtSeq).toBeNull();
});

it.each([
  ['id', "'other'"],
  ['projectId', "'other'"],
  ['seq', '99'],
  ['seq', '0'],
  ['at', "'2020-01-01T00:00:00.000Z'"],
  ['operator', "'Someone else'"],
  ['entity', "'device'"],
  ['entityId', "'other'"],
  ['action', "'delete'"],
  ['before', `'{"note":"Forged"}'`],
  ['before', 'NULL'],
  ['after', "replace(after, 'Note 3', 'Note 9')"],
  ['after', "'not JSON'"],
  ['hash', 'prevHash'],
  ['prevHash', 'hash'],
])('reports entry 3 when its %s is set to %s', async (column, value) => {
  const context = await createProjectWithLog(5);

  await alterDatabase(context, `UPDATE auditEntries SET "${column}" = ${value} WHERE seq = 3`);

  expect((await verifyChain(context)).brokenAtSeq).toBe(3);
});

it.each([
  ['a deleted first entry', 1, 'DELETE FROM auditEntries WHERE seq = 1'],
  ['a deleted inner entry', 3, 'DELETE FROM auditEntries WHERE seq = 3'],
  ['a truncated log', 4, 'DELETE FROM auditEntries WHERE seq >= 4'],
  ['an emptied log', 1, 'DELETE FROM auditEntries'],
  [
    'an emptied log with a reset head',
    1,
    `DELETE FROM auditEntries; UPDATE projects SET auditHeadSeq = 0, auditHeadHash = '${'0'.repeat(64)}'`,
  ],
  ['an entry inserted before the first', 1, createCopySql(0)],
  ['an entry inserted after the head', 6, createCopySql(6)],
  ['an altered head hash', 5, "UPDATE projects SET auditHeadHash = 'other'"],
  [
    'a NULL before replaced by its JSON',
    1,
    "UPDATE auditEntries SET before = 'null' WHERE seq = 1",
  ],
])('reports %s at entry %i', async (_case, expectedSeq, sql) => {
  const context = await createProjectWithLog(5);

  await alterDatabase(context, sql);

  expect((await verifyChain(context)).brokenAtSeq).toBe(expectedSeq);
});

it('reports the next entry when an altered entry was given a matching hash', async () => {
  const context = await createProjectWithLog(5);
  const entry = (await readRows(context, 'auditEntries'))[2];
  const hash = calculateHash({ ...entry, action: 'delete' });

  await alterDatabase(
    context,
    `UPDATE auditEntries SET action = 'delete', hash = '${hash}' WHERE seq = 3`,
  );

  expect((await verifyChain(context)).brokenAtSeq).toBe(4);
});

it.each([
  ['a truncation', 4, 'DELETE FROM auditEntries WHERE seq >= 4'],
  ['an entry inserted after the head', 6, createCopySql(6)],
])('accepts a write after %s and still reports entry %i', async (_case, expectedSeq, sql) => {
  const context = await createProjectWithLog(5);
  await alterDatabase(context, sql);

  await appendEntry(context);

  expect((await verifyChain(context)).brokenAtSeq).toBe(expectedSeq);
});

it('finds an altered entry beyond the first page', async () => {
  const context = await createProjectWithLog(1010);

  await alterDatabase(context, "UPDATE auditEntries SET operator = 'Other' WHERE seq = 1001");

  expect((await verifyChain(context)).brokenAtSeq).toBe(1001);
});

it('stays intact when an entry is appended during verification', async () => {
  const context = await createProjectWithLog(5);

  const [status] = await Promise.all([verifyChain(context), appendEntry(context)]);

  expect(status.brokenAtSeq).toBeNull();
});

it('ignores the altered log of another project', async () => {
  const context = await createProjectWithLog(3);
  const otherContext = await createTestProject({ name: 'Other' }, context);

  await alterDatabase(context, 'DELETE FROM auditEntries WHERE seq = 2');

  expect((await verifyChain(otherContext)).brokenAtSeq).toBeNull();
});
