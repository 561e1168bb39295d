import { strFromU8 } from 'fflate';
import { z } from 'zod';

import type { Tables } from '@/lib/database/schema';
import { AppError } from '@/lib/errors';
import { findBrokenSeq } from '@/lib/rules/auditChain';
import { parseJson } from '@/lib/rules/parseJson';
import { createDamagedFileError, createWrongFileError } from '@/lib/rules/projectFile/errors';
import {
  getArchivedPhotoPath,
  getTablePartPath,
  MANIFEST_PATH,
  PROJECT_FILE_VERSION,
  type ProjectFileManifest,
  type ProjectTable,
} from '@/lib/rules/projectFile/format';
import { formatHeaderSchema, manifestSchema, ROW_SCHEMAS } from '@/lib/rules/projectFile/schemas';
import type { CryptoService } from '@/lib/services/crypto';
import type { PickedFile } from '@/lib/services/filePicker';
import type { AuditEntry } from '@/types/audit';
import type { ProgressListener } from '@/types/progress';

import { readZipDirectory, readZipEntry, type ZipEntry } from './zipReader';

const tablePartSchema = z.array(z.unknown());

interface ProjectArchive {
  file: PickedFile;
  entryByPath: ReadonlyMap<string, ZipEntry>;
  manifest: ProjectFileManifest;
}

/** A file whose manifest is valid and whose chain is verified. Its rows are read on demand. */
export interface ProjectFile extends ProjectArchive {
  /** Null for an intact chain. */
  brokenAtSeq: number | null;
  /** In order of `seq`. Complete only for an intact chain. */
  auditHashes: string[];
}

function parseManifest(json: string): ProjectFileManifest {
  const header = parseJson(formatHeaderSchema, json);
  if (!header) throw createWrongFileError();
  if (header.formatVersion > PROJECT_FILE_VERSION) {
    throw new AppError(
      'unsupported_version',
      'This project file was saved by a newer version of Patchover. Update the app to open it.',
    );
  }
  const manifest = parseJson(manifestSchema, json);
  if (!manifest) throw createDamagedFileError(`${MANIFEST_PATH} does not match its schema`);
  return manifest;
}

async function readRequiredEntry(archive: ProjectArchive, path: string): Promise<Uint8Array> {
  const entry = archive.entryByPath.get(path);
  if (!entry) throw createDamagedFileError(`${path} is missing`);
  return readZipEntry(archive.file, entry);
}

/** Yields the validated rows of `table`, one part at a time. */
export async function* readTableParts<Table extends ProjectTable>(
  archive: ProjectArchive,
  table: Table,
): AsyncGenerator<Tables[Table][]> {
  const { project, partCountByTable } = archive.manifest;
  for (let partNumber = 1; partNumber <= (partCountByTable[table] ?? 0); partNumber += 1) {
    const path = getTablePartPath(table, partNumber);
    const values = parseJson(tablePartSchema, strFromU8(await readRequiredEntry(archive, path)));
    if (!values) throw createDamagedFileError(`${path} is not a JSON array`);
    // Row by row, because an array schema collects the errors of every row before it fails.
    yield values.map((value) => {
      const row = ROW_SCHEMAS[table].safeParse(value).data;
      if (!row) throw createDamagedFileError(`${path} does not match its schema`);
      if (row.projectId !== project.id) {
        throw createDamagedFileError(`${path} has a row of another project`);
      }
      return row;
    });
  }
}

export function readArchivedPhoto(archive: ProjectArchive, photoId: string): Promise<Uint8Array> {
  return readRequiredEntry(archive, getArchivedPhotoPath(photoId));
}

/** Checks the size limits and the manifest, and verifies the audit chain. Stores nothing. */
export async function readProjectFile(
  file: PickedFile,
  crypto: CryptoService,
  onProgress?: ProgressListener,
): Promise<ProjectFile> {
  const entryByPath = await readZipDirectory(file);
  const manifestEntry = entryByPath.get(MANIFEST_PATH);
  if (!manifestEntry) throw createWrongFileError();
  const manifest = parseManifest(strFromU8(await readZipEntry(file, manifestEntry)));
  const { project } = manifest;
  const archive = { file, entryByPath, manifest };

  const auditHashes: string[] = [];
  async function* readEntryPages(): AsyncGenerator<AuditEntry[]> {
    for await (const entries of readTableParts(archive, 'auditEntries')) {
      for (const entry of entries) auditHashes.push(entry.hash);
      yield entries;
      onProgress?.(auditHashes.length / project.auditHeadSeq);
    }
  }
  const brokenAtSeq = await findBrokenSeq(readEntryPages(), project, crypto.hashText);
  return { ...archive, brokenAtSeq, auditHashes };
}
