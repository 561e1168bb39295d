/** A photo's file is written before its row, so that a row never names a missing file. */

import { insertRows } from '@/lib/database/bulkWrites';
import { AppError } from '@/lib/errors';
import { decodeBase64, isCompleteJpeg } from '@/lib/rules/jpegBytes';
import { getPhotoPath } from '@/lib/rules/photoPaths';
import { createPhotoWriteError } from '@/lib/services/fileStore';
import type { ImageEncoder, JpegOptions } from '@/lib/services/imageEncoder';
import type { Photo, PhotoOwner } from '@/types/entities';

import type { CommandScope, ProjectContext } from './context';
import { runProjectCommand, type CommandOutcome } from './runProjectCommand';

const PHOTO_JPEG_OPTIONS: JpegOptions = { maxEdgePx: 1600, quality: 0.8 };

/** What a command that stores photos needs. */
export interface PhotoContext extends ProjectContext {
  imageEncoder: ImageEncoder;
}

export type PhotoFile = Pick<Photo, 'id' | 'filePath' | 'width' | 'height'>;

async function writePhotoFile(context: PhotoContext, uri: string): Promise<PhotoFile> {
  const { base64, width, height } = await context.imageEncoder.encodeJpeg(uri, PHOTO_JPEG_OPTIONS);
  const bytes = decodeBase64(base64);
  if (!isCompleteJpeg(bytes)) {
    throw createPhotoWriteError(new Error(`JPEG is truncated at ${bytes.length} bytes`));
  }
  const id = context.crypto.createId();
  const filePath = getPhotoPath(context.projectId, id);
  await context.fileStore.writeFile(filePath, bytes);
  return { id, filePath, width, height };
}

/**
 * Encodes and writes the image at each of `uris`, then runs a project command that inserts their
 * rows with `insertPhotoRows`. Any failure deletes the files again.
 */
export async function runPhotoCommand<Result>(
  context: PhotoContext,
  uris: readonly string[],
  execute: (scope: CommandScope, files: readonly PhotoFile[]) => Promise<CommandOutcome<Result>>,
): Promise<Result> {
  const files: PhotoFile[] = [];
  try {
    // Sequential, so that only one decoded bitmap is in memory.
    for (const uri of uris) files.push(await writePhotoFile(context, uri));
    return await runProjectCommand(context, (scope) => execute(scope, files));
  } catch (error) {
    // A file that cannot be deleted here is removed at the next startup.
    await Promise.allSettled(files.map((file) => context.fileStore.deleteFile(file.filePath)));
    const isStorageFull = error instanceof AppError && error.errorCode === 'storage_full';
    throw isStorageFull && uris.length > 0 ? createPhotoWriteError(error) : error;
  }
}

export function insertPhotoRows(
  { transaction, project, now }: CommandScope,
  { ownerType, ownerId }: PhotoOwner,
  files: readonly PhotoFile[],
): Promise<void> {
  const columns = { projectId: project.id, ownerType, ownerId, takenAt: now };
  const rows = files.map((file) => ({ ...file, ...columns }));
  return insertRows(transaction, 'photos', rows);
}
