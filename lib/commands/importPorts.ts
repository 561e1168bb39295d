import { insertRows, updateRows } from '@/lib/database/bulkWrites';
import { belongsToProject, isInList } from '@/lib/database/predicates';
import { createImportRequest } from '@/lib/import/importRequest';
import { describeImport } from '@/lib/import/plan/describeImport';
import type { PlanDraft } from '@/lib/import/plan/PlanDraft';
import { getImportPlan } from '@/lib/queries/importPlan';
import type { ImportStageListener } from '@/types/importStage';
import type { ImportReport, ImportRequest } from '@/types/portImport';
import type { TextSource } from '@/types/textSource';

import type { CommandScope, ProjectContext } from './context';
import { deleteStepLinks } from './mappings/stepLinks';
import { runProjectCommand } from './runProjectCommand';

async function writeDevices(
  { transaction, project }: CommandScope,
  { devices }: PlanDraft,
): Promise<void> {
  const updates = Array.from(devices.updatedRows, ({ id, portCount, assetTag }) => ({
    id,
    portCount,
    assetTag,
  }));
  await updateRows(transaction, 'devices', project.id, updates);
  await insertRows(transaction, 'devices', [...devices.insertedRows]);
}

async function writePorts(
  { transaction, project }: CommandScope,
  { ports }: PlanDraft,
): Promise<void> {
  const updates = Array.from(
    ports.updatedRows,
    ({ projectId, deviceId, index, ...fields }) => fields,
  );
  // SQLite checks uniqueness row by row, and one placeholder can take over the label of another.
  const releasedKeys = updates.map(({ id }) => ({ id, labelKey: id }));
  await updateRows(transaction, 'ports', project.id, releasedKeys);
  await updateRows(transaction, 'ports', project.id, updates);
  await insertRows(transaction, 'ports', [...ports.insertedRows]);
}

async function writeMappings(scope: CommandScope, { mappings }: PlanDraft): Promise<void> {
  const { transaction, project } = scope;
  const updates = Array.from(
    mappings.updatedRows,
    ({ id, destPortId, state, isExcluded, excludedAt }) => ({
      id,
      destPortId,
      state,
      isExcluded,
      excludedAt,
    }),
  );
  // One mapping can take over the destination that another gives up.
  const releasedDestinations = updates.map(({ id }) => ({
    id,
    destPortId: null,
    state: 'unmapped' as const,
  }));
  await updateRows(transaction, 'mappings', project.id, releasedDestinations);
  await updateRows(transaction, 'mappings', project.id, updates);
  await insertRows(transaction, 'mappings', [...mappings.insertedRows]);
  const excludedIds = updates.filter((update) => update.isExcluded).map((update) => update.id);
  await deleteStepLinks(scope, excludedIds);
}

async function writeHops(
  { transaction, project }: CommandScope,
  { hopsByMappingId }: PlanDraft,
): Promise<void> {
  await transaction
    .deleteFrom('cableHops')
    .where(belongsToProject('cableHops', project.id))
    .where(isInList('mappingId', [...hopsByMappingId.keys()]))
    .execute();
  await insertRows(transaction, 'cableHops', [...hopsByMappingId.values()].flat());
}

/** Imports the valid rows of a CSV file or of a current switch's output, in one transaction. */
export function importPorts(
  context: ProjectContext,
  request: ImportRequest,
  onStage?: ImportStageListener,
): Promise<ImportReport> {
  return runProjectCommand(context, async (scope) => {
    const { transaction, project, now, createId } = scope;
    const planContext = { projectId: project.id, now, createId };
    const plan = await getImportPlan(transaction, request, planContext, onStage);
    await onStage?.('writing_ports');
    await writeDevices(scope, plan.draft);
    await writePorts(scope, plan.draft);
    await onStage?.('writing_mappings');
    await writeMappings(scope, plan.draft);
    await writeHops(scope, plan.draft);
    await onStage?.('committing');
    return { result: plan.report, audit: describeImport(request.source, plan) };
  });
}

/** Imports CSV or switch output with the default choices. `deviceName` applies when it names no device. */
export async function importText(
  context: ProjectContext,
  { deviceName, ...textSource }: TextSource & { deviceName?: string },
): Promise<ImportReport> {
  return importPorts(context, createImportRequest(textSource, deviceName));
}
