/** The values with which "Connect a range" fills its form. */

import { sql } from 'kysely';

import type { Database } from '@/lib/database/schema';
import { getSourcePort } from '@/lib/rules/cablePathEdits';
import type { Device } from '@/types/entities';
import type { PickedPort } from '@/types/portReference';

import { getDevice } from './devices';
import { hasHopWhere } from './mappingFilter';
import { MAPPING_ROW_COLUMNS, queryMappingsInOrder } from './mappingRows';
import { getFirstFreePort } from './pickerOptions';
import { getRangePorts } from './rangePorts';

export interface RangeStart {
  panelPort: PickedPort | null;
  sourcePort: PickedPort | null;
}

export interface RangeSuggestion extends RangeStart {
  /** The length of the shorter run, or 0 while a first port is missing. */
  portCount: number;
}

const IS_DEVICE_IN_A_PATH = sql<boolean>`EXISTS (
  SELECT 1 FROM ports JOIN cableHops ON cableHops.portId = ports.id
  WHERE ports.deviceId = devices.id
)`;

/** Returns the first panel that no path uses, or else the first panel. */
function findSuggestedPanel(database: Database, projectId: string): Promise<Device | undefined> {
  return database
    .selectFrom('devices')
    .selectAll()
    .where('projectId', '=', projectId)
    .where('type', '=', 'patch_panel')
    .where('portCount', '>', 0)
    .orderBy(IS_DEVICE_IN_A_PATH)
    .orderBy('sortKey')
    .limit(1)
    .executeTakeFirst();
}

/** Returns the first access port whose path has no panel, or else the first access port. */
async function findSuggestedSource(
  database: Database,
  projectId: string,
): Promise<PickedPort | null> {
  const firstPortQuery = queryMappingsInOrder(database, projectId)
    .select(MAPPING_ROW_COLUMNS)
    .where('sourcePort.isUplink', '=', false)
    .limit(1);
  const unpatchedMapping = await firstPortQuery
    .where((builder) => builder.not(hasHopWhere(sql`hopDevice.type = 'patch_panel'`)))
    .executeTakeFirst();
  const mapping = unpatchedMapping ?? (await firstPortQuery.executeTakeFirst());
  return mapping ? getSourcePort(mapping) : null;
}

/** Returns the longest range that begins at `start`. */
export async function suggestRange(
  database: Database,
  projectId: string,
  start: RangeStart,
): Promise<RangeSuggestion> {
  if (!start.panelPort || !start.sourcePort) return { ...start, portCount: 0 };
  const { panelPorts, sources } = await getRangePorts(database, projectId, {
    firstPanelPortId: start.panelPort.portId,
    firstSourcePortId: start.sourcePort.portId,
  });
  return { ...start, portCount: Math.min(panelPorts.length, sources.length) };
}

/** Returns the range that continues the recorded cabling, on `panelId` if that is given. */
export async function suggestNextRange(
  database: Database,
  projectId: string,
  panelId: string | null,
): Promise<RangeSuggestion> {
  const panel =
    panelId === null
      ? await findSuggestedPanel(database, projectId)
      : await getDevice(database, projectId, panelId);
  return suggestRange(database, projectId, {
    panelPort: panel ? await getFirstFreePort(database, projectId, panel) : null,
    sourcePort: await findSuggestedSource(database, projectId),
  });
}
