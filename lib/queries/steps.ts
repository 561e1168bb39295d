import type { SelectQueryBuilder } from 'kysely';

import type { Database, Tables } from '@/lib/database/schema';
import { requireRecord } from '@/lib/errors';
import { countBlockingMappings, STATES_COMPLETING_STEP } from '@/lib/rules/stepTransitions';
import type { StepRow } from '@/types/checklist';
import type { Page } from '@/types/page';

type CountedStep = Omit<StepRow, 'isFlagged'>;

export interface StepProgress {
  stepCount: number;
  doneCount: number;
  /** The `order` of the first step in progress, else of the first pending one, else null. */
  currentOrder: number | null;
}

export interface ChecklistExcerpt extends StepProgress {
  steps: StepRow[];
  currentStep: StepRow | null;
}

const EXCERPT_STEP_COUNT = 12;
const EXCERPT_PRECEDING_STEP_COUNT = 1;

function queryCountedSteps(
  database: Database,
  projectId: string,
): SelectQueryBuilder<Tables, 'checklistSteps', CountedStep> {
  return database
    .selectFrom('checklistSteps')
    .selectAll()
    .select((builder) => {
      const linkCount = builder
        .selectFrom('stepMappings')
        .select(builder.fn.countAll<number>().as('count'))
        .whereRef('stepMappings.stepId', '=', 'checklistSteps.id');
      const movedCount = linkCount
        .innerJoin('mappings', 'mappings.id', 'stepMappings.mappingId')
        .where('mappings.state', 'in', STATES_COMPLETING_STEP);
      return [
        linkCount.$asScalar().$notNull().as('linkedCount'),
        movedCount.$asScalar().$notNull().as('movedCount'),
      ];
    })
    .where('projectId', '=', projectId);
}

function addFlag(step: CountedStep): StepRow {
  return { ...step, isFlagged: step.state === 'done' && countBlockingMappings(step) > 0 };
}

/** Lists the steps in order: all of them, or one `page`. */
export async function listSteps(
  database: Database,
  projectId: string,
  page?: Page,
): Promise<StepRow[]> {
  const query = queryCountedSteps(database, projectId).orderBy('order');
  const pageQuery = page ? query.where('order', '>', page.offset).limit(page.limit) : query;
  return (await pageQuery.execute()).map(addFlag);
}

export async function getStep(
  database: Database,
  projectId: string,
  stepId: string,
): Promise<StepRow> {
  const step = await queryCountedSteps(database, projectId)
    .where('id', '=', stepId)
    .executeTakeFirst();
  return addFlag(requireRecord(step, 'step'));
}

export async function getStepProgress(
  database: Database,
  projectId: string,
): Promise<StepProgress> {
  const groups = await database
    .selectFrom('checklistSteps')
    .select(({ fn }) => ['state', fn.countAll<number>().as('count'), fn.min('order').as('order')])
    .where('projectId', '=', projectId)
    .groupBy('state')
    .execute();
  const groupByState = new Map(groups.map((group) => [group.state, group]));
  return {
    stepCount: groups.reduce((sum, group) => sum + group.count, 0),
    doneCount: groupByState.get('done')?.count ?? 0,
    currentOrder: (groupByState.get('in_progress') ?? groupByState.get('pending'))?.order ?? null,
  };
}

/** Returns the steps around the current one, or the last steps when all are finished. */
export async function getChecklistExcerpt(
  database: Database,
  projectId: string,
): Promise<ChecklistExcerpt> {
  const progress = await getStepProgress(database, projectId);
  const { currentOrder, stepCount } = progress;
  const offset =
    currentOrder === null
      ? stepCount - EXCERPT_STEP_COUNT
      : currentOrder - 1 - EXCERPT_PRECEDING_STEP_COUNT;
  const steps = await listSteps(database, projectId, { offset, limit: EXCERPT_STEP_COUNT });
  const currentStep = steps.find((step) => step.order === currentOrder) ?? null;
  return { ...progress, steps, currentStep };
}

export interface ChecklistSource {
  id: string;
  name: string;
  stepCount: number;
}

/** Lists the other projects that have steps to copy, newest first. */
export function listChecklistSources(
  database: Database,
  projectId: string,
): Promise<ChecklistSource[]> {
  return database
    .selectFrom('projects')
    .innerJoin('checklistSteps', 'checklistSteps.projectId', 'projects.id')
    .select(({ fn }) => ['projects.id', 'projects.name', fn.countAll<number>().as('stepCount')])
    .where('projects.id', '<>', projectId)
    .groupBy('projects.id')
    .orderBy('projects.createdAt', 'desc')
    .execute();
}
