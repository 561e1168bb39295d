/** A foreign key accepts a row of any project, so imported references are checked separately. */

import { sql, type RawBuilder, type SqlBool } from 'kysely';

import { belongsToProject } from '@/lib/database/predicates';
import type { Database } from '@/lib/database/schema';
import type { ProjectTable } from '@/lib/rules/projectFile/format';
import { ISSUE_TARGET_TYPES, PHOTO_OWNER_TYPES } from '@/types/entities';

import { queryMappings } from '../mappingRows';
import { TABLE_BY_RECORD_TYPE } from '../recordLinks';

interface Reference {
  table: ProjectTable;
  column: string;
  parentTable: ProjectTable;
  /** Selects the rows of a column that can refer to several tables. */
  condition?: RawBuilder<SqlBool>;
}

const REFERENCES: readonly Reference[] = [
  { table: 'ports', column: 'deviceId', parentTable: 'devices' },
  { table: 'mappings', column: 'sourcePortId', parentTable: 'ports' },
  { table: 'mappings', column: 'destPortId', parentTable: 'ports' },
  { table: 'cableHops', column: 'mappingId', parentTable: 'mappings' },
  { table: 'cableHops', column: 'portId', parentTable: 'ports' },
  { table: 'stepMappings', column: 'stepId', parentTable: 'checklistSteps' },
  { table: 'stepMappings', column: 'mappingId', parentTable: 'mappings' },
  { table: 'rollbacks', column: 'mappingId', parentTable: 'mappings' },
  { table: 'rollbacks', column: 'occupiedPortId', parentTable: 'ports' },
  ...ISSUE_TARGET_TYPES.filter((type) => type !== 'none').map((type): Reference => ({
    table: 'issues',
    column: 'targetId',
    parentTable: TABLE_BY_RECORD_TYPE[type],
    condition: sql`child.targetType = ${type}`,
  })),
  ...PHOTO_OWNER_TYPES.map((type): Reference => ({
    table: 'photos',
    column: 'ownerId',
    parentTable: TABLE_BY_RECORD_TYPE[type],
    condition: sql`child.ownerType = ${type}`,
  })),
];

async function hasUnresolvedRow(
  database: Database,
  projectId: string,
  { table, column, parentTable, condition = sql`TRUE` }: Reference,
): Promise<boolean> {
  const parentId = sql.ref(`child.${column}`);
  const { rows } = await sql`
    SELECT 1 FROM ${sql.table(table)} AS child
    LEFT JOIN ${sql.table(parentTable)} AS parent
      ON parent.id = ${parentId} AND ${belongsToProject('parent', projectId)}
    WHERE child.projectId = ${projectId} AND ${condition}
      AND ${parentId} IS NOT NULL AND parent.id IS NULL
    LIMIT 1`.execute(database);
  return rows.length > 0;
}

/** Describes the first reference that leaves the project or has the wrong role, or returns null. */
export async function findInvalidReference(
  database: Database,
  projectId: string,
): Promise<string | null> {
  for (const reference of REFERENCES) {
    if (await hasUnresolvedRow(database, projectId, reference)) {
      return `${reference.table}.${reference.column} refers to no row of the project`;
    }
  }
  const invalidMapping = await queryMappings(database, projectId)
    .select('mappings.id')
    .where((builder) =>
      builder('sourceDevice.role', '<>', 'current').or('destDevice.role', '<>', 'target'),
    )
    .limit(1)
    .executeTakeFirst();
  return invalidMapping
    ? `Mapping ${invalidMapping.id} is not from a current switch to a target switch`
    : null;
}
