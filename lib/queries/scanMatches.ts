import { sql, type RawBuilder, type SqlBool } from 'kysely';

import { MAX_NAME_LENGTH } from '@/constants/limits';
import { containsWord } from '@/lib/database/predicates';
import type { Database } from '@/lib/database/schema';
import {
  formatMappingSource,
  formatPortReference,
  isNumericPortLabel,
} from '@/lib/format/recordLabels';
import { groupBy } from '@/lib/rules/groupBy';
import { parseLabelCode } from '@/lib/rules/labelCodes';
import { normalizePortLabel } from '@/lib/rules/portLabels';
import { listCodeVariants } from '@/lib/rules/scanning';
import { foldCase, sanitizeText } from '@/lib/rules/text';
import type { ScanMatch } from '@/types/scanMatch';

import { listMappingRowsByIds } from './mappingRows';

/** SQLite folds only ASCII, so equality ignoring case is a substring match of the same length. */
function equalsCode(column: string, code: string): RawBuilder<SqlBool> {
  const text = sql.ref(column);
  const conditions = listCodeVariants(code).map(
    (variant) => sql`${text} = ${variant}
      OR (length(${text}) = length(${variant}) AND ${containsWord(text, foldCase(variant))})`,
  );
  return sql`(${sql.join(conditions, sql` OR `)})`;
}

async function listDeviceMatches(
  database: Database,
  projectId: string,
  condition: RawBuilder<SqlBool>,
  matchedBy: ScanMatch['matchedBy'],
): Promise<ScanMatch[]> {
  const devices = await database
    .selectFrom('devices')
    .select(['id as recordId', 'name as label', 'model as description', 'type as deviceType'])
    .where('projectId', '=', projectId)
    .where(condition)
    .orderBy('sortKey')
    .execute();
  return devices.map((device) => ({ ...device, recordType: 'device', matchedBy }));
}

async function listMappingMatches(
  database: Database,
  projectId: string,
  mappingIds: readonly string[],
  matchedBy: ScanMatch['matchedBy'],
): Promise<ScanMatch[]> {
  const mappings = await listMappingRowsByIds(database, projectId, mappingIds);
  return mappings.map((mapping) => ({
    matchedBy,
    recordType: 'mapping',
    recordId: mapping.id,
    label: formatMappingSource(mapping),
    description: mapping.description,
    state: mapping.state,
  }));
}

async function listCableMatches(
  database: Database,
  projectId: string,
  code: string,
): Promise<ScanMatch[]> {
  const hops = await database
    .selectFrom('cableHops')
    .select('mappingId')
    .where('projectId', '=', projectId)
    .where(equalsCode('cableLabel', code))
    .execute();
  const mappingIds = hops.map((hop) => hop.mappingId);
  return listMappingMatches(database, projectId, mappingIds, 'cable_label');
}

/** A port resolves to each mapping that uses it, or else to its device. */
async function listPortMatches(
  database: Database,
  projectId: string,
  code: string,
): Promise<ScanMatch[]> {
  // A port's key ignores leading zeros, but the asset tag 0042 does not name port 42.
  const isNumeric = isNumericPortLabel(code);
  const ports = await database
    .selectFrom('devices')
    .crossJoin('ports')
    .leftJoin('mappings', (join) =>
      join.on(
        sql<SqlBool>`mappings.sourcePortId = ports.id OR mappings.destPortId = ports.id
          OR mappings.id IN (SELECT mappingId FROM cableHops WHERE portId = ports.id)`,
      ),
    )
    .select([
      'ports.deviceId',
      'ports.label',
      'ports.description',
      'devices.name as deviceName',
      'devices.type as deviceType',
      'mappings.id as mappingId',
      'mappings.state',
    ])
    .where('devices.projectId', '=', projectId)
    .whereRef('ports.deviceId', '=', 'devices.id')
    .where('ports.labelKey', '=', normalizePortLabel(code))
    .$if(isNumeric, (query) => query.where('ports.label', '=', code))
    .orderBy('devices.role')
    .orderBy('devices.sortKey')
    .execute();

  // A mapping's source and destination often have the same label, and each gets a line.
  const portsByRecordId = groupBy(ports, (port) => port.mappingId ?? port.deviceId);
  return Array.from(portsByRecordId.values(), (recordPorts) => {
    const [{ deviceId, deviceType, mappingId, state, description }] = recordPorts;
    const label = recordPorts
      .map((port) => formatPortReference(port.deviceName, port.label))
      .join('\n');
    const match = { matchedBy: 'port_label', label, description } as const;
    return mappingId !== null && state !== null
      ? { ...match, recordType: 'mapping', recordId: mappingId, state }
      : { ...match, recordType: 'device', recordId: deviceId, deviceType };
  });
}

/**
 * Lists the records whose printed label, asset tag, cable label or port label equals
 * `scannedCode`, ignoring case and surrounding space. Each record is listed once.
 */
export async function listScanMatches(
  database: Database,
  projectId: string,
  scannedCode: string,
): Promise<ScanMatch[]> {
  const code = sanitizeText(scannedCode).trim();
  if (code === '' || code.length > MAX_NAME_LENGTH) return [];

  const labelCode = parseLabelCode(code);
  if (labelCode) {
    return labelCode.recordType === 'mapping'
      ? listMappingMatches(database, projectId, [labelCode.recordId], 'label_code')
      : listDeviceMatches(database, projectId, sql`id = ${labelCode.recordId}`, 'label_code');
  }

  const matchLists = await Promise.all([
    listDeviceMatches(database, projectId, equalsCode('assetTag', code), 'asset_tag'),
    listCableMatches(database, projectId, code),
    listPortMatches(database, projectId, code),
  ]);
  const matchesByRecordId = groupBy(matchLists.flat(), (match) => match.recordId);
  return Array.from(matchesByRecordId.values(), ([firstMatch]) => firstMatch);
}
