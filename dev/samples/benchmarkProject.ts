/** A generated project with a checklist and a history, on which `npm run bench:ui` times screens. */

import { addStandardSteps, generateSteps } from '@/lib/commands/addSteps';
import type { ProjectContext } from '@/lib/commands/context';
import { markMappingsMoved, rollBackMappings, verifyMappings } from '@/lib/commands/cutover';
import { createIssue } from '@/lib/commands/issues';
import { startCutover } from '@/lib/commands/projects';
import { listMappingRows } from '@/lib/queries/mappingRows';
import type { MappingRow } from '@/types/mappingRow';

import { generateProject } from './generateProject';
import type { SampleStore } from './sampleContext';

/** Enough to fill a screen of issues and of rollbacks at any project size. */
const PROBLEM_COUNT = 20;
const BULK_MOVED_FRACTION = 0.4;

export interface BenchmarkProjectOptions {
  name: string;
  mappingCount: number;
  isInCutover: boolean;
}

async function recordCutover(
  context: SampleStore & ProjectContext,
  mappings: MappingRow[],
): Promise<void> {
  const bulkCount = Math.floor(mappings.length * BULK_MOVED_FRACTION);
  await markMappingsMoved(context, { mappings: mappings.slice(0, bulkCount) });
  await verifyMappings(context, {
    mappings: mappings.slice(0, bulkCount / 2).map(({ id }) => ({ id, state: 'moved' })),
    isPassed: true,
  });
  for (const { id, description } of mappings.slice(bulkCount, bulkCount + PROBLEM_COUNT)) {
    await markMappingsMoved(context, { mappings: [{ id, state: 'mapped' }] });
    await createIssue(context, {
      title: `No link at ${description}`,
      description: 'No light at either end.',
      severity: 'high',
      target: { targetType: 'mapping', targetId: id },
    });
    await rollBackMappings(context, { mappings: [{ id, state: 'moved' }], reason: 'No link' });
  }
}

export async function generateBenchmarkProject(
  store: SampleStore,
  { name, mappingCount, isInCutover }: BenchmarkProjectOptions,
): Promise<void> {
  const context = await generateProject(store, { name, mappingCount, hasCablePaths: true });
  const mappings = await listMappingRows(context.database, context.projectId);
  // In planning, half of the mappings stay unlinked, so that Generate steps has a preview.
  const linkedMappings = isInCutover ? mappings : mappings.slice(0, mappingCount / 2);
  await addStandardSteps(context);
  await generateSteps(context, {
    grouping: 'block',
    mappingIds: linkedMappings.map(({ id }) => id),
  });
  if (!isInCutover) return;
  await startCutover(context);
  await recordCutover({ ...store, ...context }, mappings);
}
