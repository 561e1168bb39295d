import { belongsToProject, isInList } from '@/lib/database/predicates';
import type { Database } from '@/lib/database/schema';
import { readPortRecords } from '@/lib/import/importRequest';
import type { PlanContext } from '@/lib/import/plan/PlanDraft';
import { planImport, type ImportPlan } from '@/lib/import/plan/planImport';
import { foldCase } from '@/lib/rules/text';
import type { ImportStageListener } from '@/types/importStage';
import type { ImportReport, ImportRequest, ImportSnapshot, PortRecord } from '@/types/portImport';

import { listCableHops } from './cablePaths';
import { MAPPING_END_COLUMNS, queryMappings } from './mappingRows';

function listDeviceNameKeys(records: readonly PortRecord[]): string[] {
  const names = new Set<string | undefined>();
  for (const { device, values } of records) {
    names.add(device).add(values.destinationDevice).add(values.patchPanel).add(values.endpoint);
  }
  return Array.from(names, (name) => foldCase(name ?? ''));
}

async function loadSnapshot(
  database: Database,
  projectId: string,
  records: readonly PortRecord[],
): Promise<ImportSnapshot> {
  const devices = await database
    .selectFrom('devices')
    .selectAll()
    .where('projectId', '=', projectId)
    .where(isInList('nameKey', listDeviceNameKeys(records)))
    .execute();
  const deviceIds = devices.map((device) => device.id);
  const ports = await database
    .selectFrom('ports')
    .selectAll()
    .where(belongsToProject('ports', projectId))
    .where(isInList('deviceId', deviceIds))
    .orderBy('index')
    .execute();
  const portIds = ports.map((port) => port.id);
  const mappings = await queryMappings(database, projectId)
    .selectAll('mappings')
    .select(MAPPING_END_COLUMNS)
    .where((builder) =>
      builder.or([
        isInList('mappings.sourcePortId', portIds),
        isInList('mappings.destPortId', portIds),
      ]),
    )
    .execute();
  const mappingIds = mappings.map((mapping) => mapping.id);
  const hops = await listCableHops(database, projectId, mappingIds);
  const usages = await database
    .selectFrom('cableHops')
    .select('portId')
    .where(belongsToProject('cableHops', projectId))
    .where(isInList('portId', portIds))
    .execute();
  return {
    devices,
    ports,
    mappings,
    hops,
    cabledPortIds: usages.flatMap(({ portId }) => portId ?? []),
  };
}

/** Plans an import against the project as it is now. It writes nothing. */
export async function getImportPlan(
  database: Database,
  request: ImportRequest,
  context: PlanContext,
  onStage?: ImportStageListener,
): Promise<ImportPlan> {
  await onStage?.('reading');
  const records = readPortRecords(request);
  await onStage?.('planning');
  const snapshot = await loadSnapshot(database, context.projectId, records);
  return planImport(request, records, snapshot, context);
}

/** Returns what `importPorts` would report. Its ids and time are never stored. */
export async function previewImport(
  database: Database,
  projectId: string,
  request: ImportRequest,
  onStage?: ImportStageListener,
): Promise<ImportReport> {
  let idCount = 0;
  const context = { projectId, now: '', createId: () => String(++idCount) };
  return (await getImportPlan(database, request, context, onStage)).report;
}
