import type { Database } from '@/lib/database/schema';
import { requireRecord } from '@/lib/errors';
import { createDetailLink } from '@/lib/rules/detailLinks';
import type { AuditRecord } from '@/types/audit';
import type { ScreenLink } from '@/types/navigation';

export type RecordReference = Pick<AuditRecord, 'entity' | 'id'>;

/** The tables of the records that have a detail screen. */
export const TABLE_BY_RECORD_TYPE = {
  device: 'devices',
  mapping: 'mappings',
  issue: 'issues',
  step: 'checklistSteps',
} as const;

/** A port opens its device and a photo its owner. Throws `not_found` for a deleted record. */
export async function getRecordLink(
  database: Database,
  projectId: string,
  { entity, id }: RecordReference,
): Promise<ScreenLink> {
  if (entity === 'project') return { screen: 'Home' };
  if (entity === 'port') {
    const port = await database
      .selectFrom('ports')
      .select('deviceId')
      .where((builder) => builder.and({ id, projectId }))
      .executeTakeFirst();
    return createDetailLink('device', requireRecord(port, entity).deviceId);
  }
  if (entity === 'photo') {
    const photo = await database
      .selectFrom('photos')
      .select(['ownerType', 'ownerId'])
      .where((builder) => builder.and({ id, projectId }))
      .executeTakeFirst();
    const { ownerType, ownerId } = requireRecord(photo, entity);
    return createDetailLink(ownerType, ownerId);
  }
  const record = await database
    .selectFrom(TABLE_BY_RECORD_TYPE[entity])
    .select('id')
    .where((builder) => builder.and({ id, projectId }))
    .executeTakeFirst();
  return createDetailLink(entity, requireRecord(record, entity).id);
}
