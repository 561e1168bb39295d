import { requireRecord } from '@/lib/errors';
import { getLabeledRecord } from '@/lib/queries/recordLabels';
import type { AuditChange } from '@/types/audit';
import type { Photo, PhotoOwner } from '@/types/entities';

import type { CommandScope, ProjectContext } from './context';
import { insertPhotoRows, runPhotoCommand, type PhotoContext } from './photoFiles';
import { runProjectCommand } from './runProjectCommand';

export interface PhotoInput {
  owner: PhotoOwner;
  /** A picked image of any size and format. */
  uri: string;
}

/** Lists the owner too, so that the entry appears in its history. Throws if it does not exist. */
async function describePhotoChange(
  { transaction, project }: CommandScope,
  photo: Pick<Photo, 'id' | 'ownerType' | 'ownerId'>,
  action: 'create' | 'delete',
): Promise<AuditChange> {
  const reference = { entity: photo.ownerType, id: photo.ownerId };
  const owner = await getLabeledRecord(transaction, project.id, reference);
  return {
    entity: 'photo',
    entityId: photo.id,
    action,
    summary:
      action === 'create'
        ? `Added a photo to ${owner.label}`
        : `Deleted a photo from ${owner.label}`,
    records: [owner],
  };
}

export function addPhoto(context: PhotoContext, { owner, uri }: PhotoInput): Promise<void> {
  return runPhotoCommand(context, [uri], async (scope, files) => {
    const { id } = requireRecord(files[0], 'photo');
    const audit = await describePhotoChange(scope, { ...owner, id }, 'create');
    await insertPhotoRows(scope, owner, files);
    return { result: undefined, audit };
  });
}

/** Deletes the row, then the file. Startup removes a file that is left behind. */
export async function deletePhoto(context: ProjectContext, photoId: string): Promise<void> {
  const filePath = await runProjectCommand(context, async (scope) => {
    const deletedRow = await scope.transaction
      .deleteFrom('photos')
      .where('projectId', '=', scope.project.id)
      .where('id', '=', photoId)
      .returningAll()
      .executeTakeFirst();
    const photo = requireRecord(deletedRow, 'photo');
    return { result: photo.filePath, audit: await describePhotoChange(scope, photo, 'delete') };
  });
  await Promise.allSettled([context.fileStore.deleteFile(filePath)]);
}
