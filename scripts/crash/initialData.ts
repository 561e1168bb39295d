import { randomBytes } from 'node:crypto';
import { rename } from 'node:fs/promises';
import { join } from 'node:path';

import { generateProject } from '@/dev/samples/generateProject';
import type { ProjectContext } from '@/lib/commands/context';
import { createDevice } from '@/lib/commands/devices';
import { createIssue } from '@/lib/commands/issues';
import { deletePhoto } from '@/lib/commands/photos';
import { exportProjectFile } from '@/lib/commands/projectFile/exportProjectFile';
import { listPhotoLocations } from '@/lib/queries/projectFile/tableRows';
import type { ImageEncoder } from '@/lib/services/imageEncoder';

import { openDirectoryStore } from './directoryStore';
import { CABLE_COUNT, FIRST_FILE_NAME, UPDATED_FILE_NAME } from './operations';

const PHOTOS_PER_ISSUE = 10;
const PHOTO_BYTE_COUNT = 200_000;

/** Returns random bytes between the start and end markers of a JPEG. */
const imageEncoder: ImageEncoder = {
  async encodeJpeg() {
    const parts = [Buffer.of(0xff, 0xd8), randomBytes(PHOTO_BYTE_COUNT), Buffer.of(0xff, 0xd9)];
    return { base64: Buffer.concat(parts).toString('base64'), width: 1600, height: 1200 };
  },
};

async function addIssueWithPhotos(context: ProjectContext): Promise<void> {
  const photoUris = Array.from({ length: PHOTOS_PER_ISSUE }, () => 'photo.jpg');
  await createIssue({ ...context, imageEncoder }, { title: 'No link', severity: 'low', photoUris });
}

async function saveProjectFile(context: ProjectContext, outputPath: string): Promise<void> {
  const { uri } = await exportProjectFile(context, context.projectId);
  await rename(uri, outputPath);
}

/** Writes two files of one project. The later one keeps, removes and adds photos. */
export async function writeProjectFiles(outputDirectory: string): Promise<void> {
  const store = await openDirectoryStore(outputDirectory, 'sender');
  const context = await generateProject(store, { mappingCount: CABLE_COUNT });
  await addIssueWithPhotos(context);
  await saveProjectFile(context, join(outputDirectory, FIRST_FILE_NAME));

  const photos = await listPhotoLocations(store.database, context.projectId);
  for (const { id } of photos.slice(PHOTOS_PER_ISSUE / 2)) await deletePhoto(context, id);
  await addIssueWithPhotos(context);
  await saveProjectFile(context, join(outputDirectory, UPDATED_FILE_NAME));
  await store.sqlDriver.close();
}

/** Creates a store whose project is in cutover and has only a target switch. Returns its id. */
export async function createInitialProject(storeDirectory: string): Promise<string> {
  const store = await openDirectoryStore(storeDirectory, 'initial');
  const context = await generateProject(store, { mappingCount: 0, isInCutover: true });
  await createDevice(context, {
    name: 'new-1',
    type: 'switch',
    role: 'target',
    portCount: CABLE_COUNT,
  });
  await store.sqlDriver.close();
  return context.projectId;
}
