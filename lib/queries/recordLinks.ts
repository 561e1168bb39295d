import type { Database } from '@/lib/database/schema';
import { requireRecord } from '@/lib/errors';
import type { AuditRecord } from '@/types/audit';
import type { PhotoOwnerType } from '@/types/entities';
import type { ScreenLink } from '@/types/navigation';

export type RecordReference = Pick<AuditRecord, 'entity' | 'id'>;

/** The tables of the records that have a detail screen. */
export const TABLE_BY_RECORD_TYPE = {
  device: 'devices',
  mapping: 'mappings',
  issue: 'issues',
  step: 'checklistSteps',
} as const;

function createDetailLink(recordType: PhotoOwnerType, id: string): ScreenLink {
  switch (recordType) {
    case 'device':
      return { screen: 'DeviceDetail', params: { deviceId: id } };
    case 'mapping':
      return { screen: 'MappingDetail', params: { mappingId: id } };
    case 'issue':
      return { screen: 'IssueDetail', params: { issueId: id } };
    case 'step':
      return { screen: 'StepDetail', params: { stepId: id } };
  }
}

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
