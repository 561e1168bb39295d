/** Translates a `MappingFilter` into conditions on the mapping join. */

import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';

import { containsAllWords, containsWord } from '@/lib/database/predicates';
import type { Database } from '@/lib/database/schema';
import {
  parseMappingSearch,
  type MappingFilter,
  type MappingStateFilter,
  type SearchTerm,
} from '@/lib/rules/mappingSearch';

import { IS_SOURCE_PORT_IN_USE, queryMappingsInOrder, type MappingQuery } from './mappingRows';

type Condition = RawBuilder<SqlBool>;

const SEARCHED_COLUMNS = [
  'sourceDevice.name',
  'sourcePort.label',
  'sourcePort.labelKey',
  'sourcePort.description',
  'sourcePort.vlan',
  'destDevice.name',
  'destPort.label',
  'destPort.labelKey',
  'mappings.note',
];
const SEARCHED_HOP_COLUMNS = ['hop.cableLabel', 'hopDevice.name', 'hopPort.label'];

function matchesAny(conditions: readonly Condition[]): Condition {
  return sql`(${sql.join(conditions, sql` OR `)})`;
}

/** `condition` can refer to `hop`, `hopPort` and `hopDevice`. */
export function hasHopWhere(condition: Expression<SqlBool>): Condition {
  return sql`EXISTS (
    SELECT 1 FROM cableHops AS hop
    LEFT JOIN ports AS hopPort ON hopPort.id = hop.portId
    LEFT JOIN devices AS hopDevice ON hopDevice.id = hopPort.deviceId
    WHERE hop.mappingId = mappings.id AND ${condition}
  )`;
}

function containsMac(column: string, macDigits: string | null): Condition {
  if (macDigits === null) return sql`FALSE`;
  return containsWord(sql`replace(${sql.ref(column)}, ':', '')`, macDigits);
}

function matchesPortOrMac({ portKey, macDigits }: SearchTerm): Condition {
  return matchesAny([
    sql`${portKey} IN (sourcePort.labelKey, destPort.labelKey)`,
    containsMac('sourcePort.macAddresses', macDigits),
  ]);
}

/**
 * False if no mapping can match `term`; it must cover every column that `matchesTerm` reads. SQLite
 * evaluates it once and without joins, in a third of the time that testing each mapping takes.
 */
function occursInProject(projectId: string, { word, portKey, macDigits }: SearchTerm): Condition {
  const conditionByTable = {
    devices: containsAllWords(['name'], [word]),
    ports: matchesAny([
      containsAllWords(['label', 'labelKey', 'description', 'vlan'], [word]),
      sql`labelKey = ${portKey}`,
      containsMac('macAddresses', macDigits),
    ]),
    cableHops: containsAllWords(['cableLabel'], [word]),
    mappings: containsAllWords(['note'], [word]),
  };
  return matchesAny(
    Object.entries(conditionByTable).map(
      ([table, condition]) =>
        sql`EXISTS (SELECT 1 FROM ${sql.table(table)} WHERE projectId = ${projectId} AND ${condition})`,
    ),
  );
}

function matchesTerm(projectId: string, term: SearchTerm): Condition {
  const matchesMapping = matchesAny([
    containsAllWords(SEARCHED_COLUMNS, [term.word]),
    matchesPortOrMac(term),
    hasHopWhere(containsAllWords(SEARCHED_HOP_COLUMNS, [term.word])),
  ]);
  return sql`${occursInProject(projectId, term)} AND ${matchesMapping}`;
}

function matchesSearch(projectId: string, searchText: string): Condition {
  const { terms, joinedTerm } = parseMappingSearch(searchText);
  if (terms.length === 0) return sql`TRUE`;
  const termConditions = terms.map((term) => matchesTerm(projectId, term));
  const matchesAllTerms: Condition = sql`(${sql.join(termConditions, sql` AND `)})`;
  return joinedTerm ? matchesAny([matchesPortOrMac(joinedTerm), matchesAllTerms]) : matchesAllTerms;
}

export function matchesStateFilter(state: MappingStateFilter | null): Condition {
  switch (state) {
    case null:
      return sql`TRUE`;
    case 'excluded':
      return sql`mappings.isExcluded = 1`;
    case 'undecided':
      return sql`(mappings.state = 'unmapped' AND mappings.isExcluded = 0 AND ${IS_SOURCE_PORT_IN_USE})`;
    default:
      return sql`mappings.state = ${state}`;
  }
}

function matchesDevice(deviceId: string | null): Condition {
  if (deviceId === null) return sql`TRUE`;
  return matchesAny([
    sql`${deviceId} IN (sourcePort.deviceId, destPort.deviceId)`,
    sql`mappings.id IN (
      SELECT hop.mappingId FROM ports AS hopPort
      JOIN cableHops AS hop ON hop.portId = hopPort.id
      WHERE hopPort.deviceId = ${deviceId}
    )`,
  ]);
}

/** The mappings that match `filter`, in natural order. */
export function queryFilteredMappings(
  database: Database,
  projectId: string,
  filter: MappingFilter,
): MappingQuery {
  return queryMappingsInOrder(database, projectId)
    .where(matchesStateFilter(filter.state))
    .where(matchesDevice(filter.deviceId))
    .where(matchesSearch(projectId, filter.searchText));
}
