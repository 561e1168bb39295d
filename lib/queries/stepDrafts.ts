import type { Database } from '@/lib/database/schema';
import { summarizeCablePath } from '@/lib/rules/cablePathSummary';
import { groupBy } from '@/lib/rules/groupBy';
import { createStepDrafts, type StepGrouping } from '@/lib/rules/stepGeneration';
import type { StepDraft } from '@/types/checklist';

import { listCableHops } from './cablePaths';
import { listUnlinkedMappings } from './stepMappings';

export interface StepGenerationInput {
  grouping: StepGrouping;
  /** Defaults to every mapping. Those that are linked or have no destination are skipped. */
  mappingIds?: readonly string[];
}

/** Returns the steps that generating would add. The preview and the command both call it. */
export async function listStepDrafts(
  database: Database,
  projectId: string,
  { grouping, mappingIds }: StepGenerationInput,
): Promise<StepDraft[]> {
  const mappings = await listUnlinkedMappings(database, projectId, mappingIds);
  const hops = grouping === 'panel' ? await listCableHops(database, projectId, mappingIds) : [];
  const hopsByMappingId = groupBy(hops, (hop) => hop.mappingId);
  const cables = mappings.map((mapping) => {
    const path = summarizeCablePath(hopsByMappingId.get(mapping.id) ?? [], mapping.sourcePortId);
    return { ...mapping, panelName: path.panelName };
  });
  return createStepDrafts(cables, grouping);
}
