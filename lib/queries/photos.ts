import { sql } from 'kysely';

import type { Database } from '@/lib/database/schema';
import type { Photo, PhotoOwner } from '@/types/entities';

import { getRecordLabels } from './recordLabels';

export interface ProjectPhoto extends Photo {
  /** The device's name, the mapping's source port, or the title of the step or issue. */
  ownerLabel: string;
}

/** Lists one record's photos, newest first. */
export function listOwnerPhotos(
  database: Database,
  projectId: string,
  { ownerId }: PhotoOwner,
): Promise<Photo[]> {
  return database
    .selectFrom('photos')
    .selectAll()
    .where('projectId', '=', projectId)
    .where('ownerId', '=', ownerId)
    .orderBy('takenAt', 'desc')
    .orderBy(sql`rowid`, 'desc')
    .execute();
}

/** Lists every photo of the project, oldest first. */
export async function listProjectPhotos(
  database: Database,
  projectId: string,
): Promise<ProjectPhoto[]> {
  const photos = await database
    .selectFrom('photos')
    .selectAll()
    .where('projectId', '=', projectId)
    .orderBy('takenAt')
    .orderBy(sql`rowid`)
    .execute();
  const owners = photos.map((photo) => ({ entity: photo.ownerType, id: photo.ownerId }));
  const labelById = await getRecordLabels(database, projectId, owners);
  return photos.map((photo) => ({ ...photo, ownerLabel: labelById.get(photo.ownerId) ?? '' }));
}
