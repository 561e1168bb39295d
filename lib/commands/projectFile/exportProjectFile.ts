import { strToU8 } from 'fflate';

import { generateTableParts } from '@/lib/export/projectFile/tableParts';
import { generateZipChunks, type ArchiveEntry } from '@/lib/export/projectFile/zipWriter';
import { formatExportFileName } from '@/lib/format/fileNames';
import { listPhotoLocations, readRowPages } from '@/lib/queries/projectFile/tableRows';
import { getProject } from '@/lib/queries/projects';
import {
  getArchivedPhotoPath,
  getTablePartPath,
  MANIFEST_PATH,
  PROJECT_FILE_EXTENSION,
  PROJECT_FILE_FORMAT,
  PROJECT_FILE_VERSION,
  PROJECT_TABLES,
  type ProjectFileManifest,
} from '@/lib/rules/projectFile/format';
import type { ExportFile } from '@/lib/services/fileStore';
import type { Project } from '@/types/entities';
import type { ProgressListener } from '@/types/progress';

import type { StoreContext } from '../context';

function createJsonEntry(path: string, json: string): ArchiveEntry {
  return { path, bytes: strToU8(json), isCompressible: true };
}

async function* generateEntries(
  { database, fileStore, clock }: StoreContext,
  project: Project,
  onProgress?: ProgressListener,
): AsyncGenerator<ArchiveEntry> {
  const manifest: ProjectFileManifest = {
    format: PROJECT_FILE_FORMAT,
    formatVersion: PROJECT_FILE_VERSION,
    exportedAt: clock.getNow().toISOString(),
    project,
    partCountByTable: {},
    missingPhotoIds: [],
  };
  const photos = await listPhotoLocations(database, project.id);
  const stepCount = PROJECT_TABLES.length + photos.length;

  for (const [tableIndex, table] of PROJECT_TABLES.entries()) {
    let partCount = 0;
    for await (const part of generateTableParts(readRowPages(database, project.id, table))) {
      onProgress?.(tableIndex / stepCount);
      partCount += 1;
      yield createJsonEntry(getTablePartPath(table, partCount), part);
    }
    manifest.partCountByTable[table] = partCount;
  }
  for (const [photoIndex, photo] of photos.entries()) {
    onProgress?.((PROJECT_TABLES.length + photoIndex) / stepCount);
    const bytes = await fileStore.readFile(photo.filePath);
    if (bytes) yield { path: getArchivedPhotoPath(photo.id), bytes, isCompressible: false };
    else manifest.missingPhotoIds.push(photo.id);
  }
  yield createJsonEntry(MANIFEST_PATH, JSON.stringify(manifest, null, 2));
  onProgress?.(1);
}

/** Streams the project into a temporary file. Holding the only connection keeps writes out. */
export function exportProjectFile(
  context: StoreContext,
  projectId: string,
  onProgress?: ProgressListener,
): Promise<ExportFile> {
  return context.database.connection().execute(async (database) => {
    const project = await getProject(database, projectId);
    const fileName = formatExportFileName({
      projectName: project.name,
      contentName: 'Project file',
      now: context.clock.getNow(),
      extension: PROJECT_FILE_EXTENSION,
    });
    const entries = generateEntries({ ...context, database }, project, onProgress);
    return context.fileStore.writeExportFile(fileName, generateZipChunks(entries));
  });
}
