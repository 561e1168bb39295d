/** The layout of a project file: a ZIP archive with a manifest, table parts and photos. */

import { BYTES_PER_MB } from '@/constants/limits';
import type { IsoDateTime, Project } from '@/types/entities';

export const PROJECT_FILE_EXTENSION = 'patchover';
export const PROJECT_FILE_FORMAT = 'patchover-project';
export const PROJECT_FILE_VERSION = 1;

/** An archive entry is held in memory whole, so its size is limited on its own. */
export const MAX_ARCHIVE_ENTRY_BYTE_COUNT = 64 * BYTES_PER_MB;
/** More entries would need ZIP64. */
export const MAX_ARCHIVE_ENTRY_COUNT = 65_000;

export const MANIFEST_PATH = 'manifest.json';

/** In insertion order: each table refers only to earlier ones. */
export const PROJECT_TABLES = [
  'devices',
  'ports',
  'mappings',
  'cableHops',
  'checklistSteps',
  'stepMappings',
  'issues',
  'rollbacks',
  'photos',
  'auditEntries',
] as const;
export type ProjectTable = (typeof PROJECT_TABLES)[number];

export interface ProjectFileManifest {
  format: typeof PROJECT_FILE_FORMAT;
  formatVersion: number;
  exportedAt: IsoDateTime;
  project: Project;
  /** A table without an entry has no rows. */
  partCountByTable: Partial<Record<ProjectTable, number>>;
  /** The photos whose file was already missing on the exporting device. */
  missingPhotoIds: string[];
}

/** A part is a JSON array of rows. `partNumber` starts at 1. */
export function getTablePartPath(table: ProjectTable, partNumber: number): string {
  return `tables/${table}/${partNumber}.json`;
}

export function getArchivedPhotoPath(photoId: string): string {
  return `photos/${photoId}.jpg`;
}
