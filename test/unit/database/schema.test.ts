import { sql } from 'kysely';

import { insertIssue, insertPhoto, insertPlan, updateRecord } from '@/test/factories/records';
import { createTestProject, readRows } from '@/test/factories/store';

it.each([
  "UPDATE auditEntries SET operator = 'Other'",
  'DELETE FROM auditEntries',
  'REPLACE INTO auditEntries SELECT * FROM auditEntries',
])('rejects %s', async (statement) => {
  const { database } = await createTestProject();

  await expect(sql.raw(statement).execute(database)).rejects.toThrow('auditEntries is append-only');
});

it('rejects a destination port that is used twice', async () => {
  const context = await createTestProject();
  const { mappings } = await insertPlan(context, ['mapped', 'mapped']);

  const update = updateRecord(context, 'mappings', mappings[1].id, {
    destPortId: mappings[0].destPortId,
  });

  await expect(update).rejects.toThrow('UNIQUE constraint failed: mappings.destPortId');
});

describe('deleting a device with its mappings', () => {
  it('keeps a linked issue and its label', async () => {
    const context = await createTestProject();
    const { current, mappings } = await insertPlan(context, ['mapped']);
    await insertIssue(context, {
      targetType: 'mapping',
      targetId: mappings[0].id,
      targetLabel: 'old-1 Gi1/0/1',
    });

    await context.database.deleteFrom('devices').where('id', '=', current.id).execute();

    expect(await readRows(context, 'issues')).toMatchObject([
      { targetId: null, targetLabel: 'old-1 Gi1/0/1' },
    ]);
  });

  it('deletes the photo rows of the mappings', async () => {
    const context = await createTestProject();
    const { current, mappings } = await insertPlan(context, ['mapped']);
    await insertPhoto(context, { ownerType: 'mapping', ownerId: mappings[0].id });

    await context.database.deleteFrom('devices').where('id', '=', current.id).execute();

    expect(await readRows(context, 'photos')).toEqual([]);
  });
});
