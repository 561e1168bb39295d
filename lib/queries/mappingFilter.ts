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

function matchesAny(conditions: readonly Condition[]): Condition {
  return conditions.length === 0 ? sql`FALSE` : sql`(${sql.join(conditions, sql` OR `)})`;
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

function matchesPortOrMac({ portKey, macDigits }: SearchTerm): Condition {
  const conditions: Condition[] = [];
  if (portKey !== null) {
    conditions.push(sql`${portKey} IN (sourcePort.labelKey, destPort.labelKey)`);
  }
  if (macDigits !== null) {
    conditions.push(containsWord(sql`replace(sourcePort.macAddresses, ':', '')`, macDigits));
  }
  return matchesAny(conditions);
}

/**
 * Matches `word` in a cable label, port or device of the path. SQLite builds the list once, in a
 * third of the time that joining the hops of every mapping takes. CROSS JOIN fixes the join order.
 */
function matchesPath(projectId: string, word: string): Condition {
  return sql`mappings.id IN (
    SELECT mappingId FROM cableHops
    WHERE cableHops.projectId = ${projectId} AND ${containsWord(sql`cableLabel`, word)}
    UNION ALL
    SELECT mappingId FROM ports
    CROSS JOIN cableHops ON cableHops.portId = ports.id
    WHERE ports.projectId = ${projectId} AND ${containsWord(sql`ports.label`, word)}
    UNION ALL
    SELECT mappingId FROM devices
    CROSS JOIN ports ON ports.deviceId = devices.id
    CROSS JOIN cableHops ON cableHops.portId = ports.id
    WHERE devices.projectId = ${projectId} AND ${containsWord(sql`devices.name`, word)}
  )`;
}

function matchesTerm(projectId: string, term: SearchTerm): Condition {
  return matchesAny([
    containsAllWords(SEARCHED_COLUMNS, [term.word]),
    matchesPortOrMac(term),
    matchesPath(projectId, term.word),
  ]);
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
