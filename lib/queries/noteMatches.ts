import { sql } from 'kysely';

import { containsAllWords } from '@/lib/database/predicates';
import type { Database } from '@/lib/database/schema';
import type { AuditEntity } from '@/types/audit';
import type { NoteMatch } from '@/types/history';

interface NoteSearch {
  /** From `splitSearchWords`. */
  searchWords: readonly string[];
  entity: AuditEntity | null;
  limit: number;
}

/** `formatPortReference` in SQL, because the search also matches this label. */
const PORT_REFERENCE = sql`devices.name || iif(ports.label GLOB '*[^0-9]*', ' ', ' port ') || ports.label`;

/** Searches the current text of issues, then step notes, then mapping notes. */
export async function listNoteMatches(
  database: Database,
  projectId: string,
  { searchWords, entity, limit }: NoteSearch,
): Promise<NoteMatch[]> {
  const { rows } = await sql<NoteMatch>`
    SELECT * FROM (
      SELECT 'issue' AS entity, id, title AS label, description AS text
      FROM issues WHERE projectId = ${projectId}
      UNION ALL
      SELECT 'step', id, title, notes
      FROM checklistSteps WHERE projectId = ${projectId} AND notes IS NOT NULL
      UNION ALL
      SELECT 'mapping', mappings.id, ${PORT_REFERENCE}, note
      FROM mappings
      JOIN ports ON ports.id = mappings.sourcePortId
      JOIN devices ON devices.id = ports.deviceId
      WHERE mappings.projectId = ${projectId} AND note IS NOT NULL
    )
    WHERE entity = coalesce(${entity}, entity) AND ${containsAllWords(['label', 'text'], searchWords)}
    LIMIT ${limit}`.execute(database);
  return rows;
}
