/** The commands that add several steps at once. Each returns the number of steps added. */

import {
  CLOSING_STEPS,
  PREPARATION_STEPS,
  UPLINK_STEP,
  type StandardStep,
} from '@/constants/standardSteps';
import { formatCount } from '@/lib/format/numbers';
import { listStepDrafts, type StepGenerationInput } from '@/lib/queries/stepDrafts';
import { listUplinkMappings } from '@/lib/queries/stepMappings';
import { listSteps } from '@/lib/queries/steps';
import type { AuditRecord } from '@/types/audit';
import type { StepDraft } from '@/types/checklist';

import type { CommandScope, ProjectContext } from './context';
import { insertSteps } from './insertSteps';
import { runProjectCommand, type CommandOutcome } from './runProjectCommand';

/** `origin` ends the summary: "the port map". */
function buildOutcome(
  { project }: CommandScope,
  records: AuditRecord[],
  origin: string,
): CommandOutcome<number> {
  const stepCount = records.filter((record) => record.entity === 'step').length;
  if (stepCount === 0) return { result: 0, audit: null };
  const summary = `Added ${formatCount(stepCount, 'step')} from ${origin}`;
  return {
    result: stepCount,
    audit: { entity: 'step', entityId: project.id, action: 'create', summary, records },
  };
}

/** In planning the steps go before the standard closing steps; during a cutover, at the end. */
export function generateSteps(
  context: ProjectContext,
  input: StepGenerationInput,
): Promise<number> {
  return runProjectCommand(context, async (scope) => {
    const { transaction, project } = scope;
    const drafts = await listStepDrafts(transaction, project.id, input);
    const firstClosingStep = (await listSteps(transaction, project.id)).find((step) =>
      CLOSING_STEPS.some(({ title }) => title === step.title),
    );
    const insertionOrder = project.status === 'planning' ? firstClosingStep?.order : undefined;
    const { records } = await insertSteps(scope, drafts, insertionOrder);
    return buildOutcome(scope, records, 'the port map');
  });
}

/**
 * Adds the standard steps that are missing: in planning around the existing steps, during a
 * cutover at the end. The uplink step is omitted when other steps already hold every uplink.
 */
export function addStandardSteps(context: ProjectContext): Promise<number> {
  return runProjectCommand(context, async (scope) => {
    const { transaction, project } = scope;
    const existingTitles = new Set(
      (await listSteps(transaction, project.id)).map((step) => step.title),
    );
    const uplinks = await listUplinkMappings(transaction, project.id);
    const unlinkedUplinkIds = uplinks.filter((uplink) => uplink.isUnlinked).map(({ id }) => id);
    const needsUplinkStep = uplinks.length === 0 || unlinkedUplinkIds.length > 0;

    function listMissingDrafts(steps: readonly StandardStep[]): StepDraft[] {
      return steps
        .filter((step) => !existingTitles.has(step.title))
        .map((step) => ({ ...step, mappingIds: step === UPLINK_STEP ? unlinkedUplinkIds : [] }));
    }

    const opening = await insertSteps(
      scope,
      listMissingDrafts(needsUplinkStep ? [...PREPARATION_STEPS, UPLINK_STEP] : PREPARATION_STEPS),
      project.status === 'planning' ? 1 : undefined,
    );
    const closing = await insertSteps(scope, listMissingDrafts(CLOSING_STEPS));
    return buildOutcome(scope, opening.records.concat(closing.records), 'the standard checklist');
  });
}

/** Appends the titles and notes of another project's steps, without their cables or photos. */
export function copySteps(context: ProjectContext, sourceProjectId: string): Promise<number> {
  return runProjectCommand(context, async (scope) => {
    const sourceSteps = await listSteps(scope.transaction, sourceProjectId);
    const drafts = sourceSteps.map(({ title, notes }) => ({ title, notes, mappingIds: [] }));
    const { records } = await insertSteps(scope, drafts);
    // The log goes into this project's report, which must not name another customer's job.
    return buildOutcome(scope, records, 'another project');
  });
}
