import { sql } from 'kysely';

import { belongsToProject } from '@/lib/database/predicates';
import type { Database } from '@/lib/database/schema';
import type { ProjectTable } from '@/lib/rules/projectFile/format';
import type { Photo } from '@/types/entities';

const PAGE_SIZE = 1000;

export type PhotoLocation = Pick<Photo, 'id' | 'filePath'>;

/**
 * Yields all rows of the project in insertion order. Each page continues the scan by `rowid`;
 * a project index would make every page sort the whole table.
 */
export async function* readRowPages(
  database: Database,
  projectId: string,
  table: ProjectTable,
): AsyncGenerator<object[]> {
  let lastRowId: number | undefined = Number.MIN_SAFE_INTEGER;
  while (lastRowId !== undefined) {
    const { rows }: { rows: { rowid: number }[] } = await sql<{ rowid: number }>`
      SELECT rowid, * FROM ${sql.table(table)}
      WHERE ${belongsToProject(table, projectId)} AND rowid > ${lastRowId}
      ORDER BY rowid LIMIT ${PAGE_SIZE}`.execute(database);
    yield rows.map(({ rowid, ...row }) => row);
    lastRowId = rows[PAGE_SIZE - 1]?.rowid;
  }
}

export function listPhotoLocations(
  database: Database,
  projectId: string,
): Promise<PhotoLocation[]> {
  return database
    .selectFrom('photos')
    .select(['id', 'filePath'])
    .where('projectId', '=', projectId)
    .execute();
}
