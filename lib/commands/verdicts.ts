import { updateRows } from '@/lib/database/bulkWrites';
import { belongsToProject, isInList } from '@/lib/database/predicates';
import { AppError } from '@/lib/errors';
import { formatCount } from '@/lib/format/numbers';
import { formatMappingEnds } from '@/lib/format/recordLabels';
import { formatSwitchNames, formatVerdictEffects } from '@/lib/format/verdicts';
import { groupBy } from '@/lib/rules/groupBy';
import { getStateAfterActions, type MappingAction } from '@/lib/rules/mappingTransitions';
import { describeVerdict } from '@/lib/rules/verdictEvidence';
import {
  countVerdictEffects,
  getVerdictActions,
  getVerdictOutcome,
  isVerdictApplicable,
  PASS_ACTIONS_BY_STATE,
} from '@/lib/rules/verification/verdictOutcomes';
import type { AuditRecord } from '@/types/audit';
import type { VerdictEffectCounts, VerdictResult } from '@/types/verification';

import type { CommandScope, ProjectContext } from './context';
import { runProjectCommand } from './runProjectCommand';
import { writeMappingTransition } from './transitionMappings';

const RETEST_ROLLBACK = { kind: 'correction', reason: 'Retested from switch output' } as const;

/** Counts in SQL, because reading thousands of rows back costs more than updating them. */
async function requireUnchangedStates(
  { transaction, project }: CommandScope,
  results: readonly VerdictResult[],
): Promise<void> {
  for (const [state, group] of groupBy(results, (result) => result.mapping.state)) {
    const mappingIds = group.map((result) => result.mapping.id);
    const { count } = await transaction
      .selectFrom('mappings')
      .select(({ fn }) => fn.countAll<number>().as('count'))
      .where(belongsToProject('mappings', project.id))
      .where(isInList('id', mappingIds))
      .where('state', '=', state)
      .executeTakeFirstOrThrow();
    if (count < mappingIds.length) {
      throw new AppError('invalid_state', 'A cable has changed since the check. Try again.');
    }
  }
}

function createAuditRecord(
  { mapping, verdict, evidence }: VerdictResult,
  actions: readonly MappingAction[] | undefined,
): AuditRecord {
  const { id, state } = mapping;
  const label = formatMappingEnds(mapping);
  const finding = describeVerdict(verdict, evidence);
  if (!actions) return { entity: 'mapping', id, label, after: { verdict, evidence: finding } };
  const after = { state: getStateAfterActions(state, actions), verdict, evidence: finding };
  return { entity: 'mapping', id, label, before: { state }, after };
}

/** Makes the transition that `getActions` gives each result, if any, and stores its evidence. */
async function saveVerdicts(
  scope: CommandScope,
  results: readonly VerdictResult[],
  getActions: (result: VerdictResult) => readonly MappingAction[] | undefined,
): Promise<AuditRecord[]> {
  await requireUnchangedStates(scope, results);
  for (const [actions, group] of groupBy(results, getActions)) {
    const rows = group.map(({ mapping, verdict, evidence }) => ({
      id: mapping.id,
      verdict,
      verdictEvidence: JSON.stringify(evidence),
      verdictAt: scope.now,
    }));
    if (actions) {
      const mappings = group.map((result) => result.mapping);
      const rowById = new Map(rows.map((row) => [row.id, row]));
      await writeMappingTransition(
        scope,
        { mappings, actions, rollback: RETEST_ROLLBACK },
        rowById,
      );
    } else {
      await updateRows(scope.transaction, 'mappings', scope.project.id, rows);
    }
  }
  return results.map((result) => createAuditRecord(result, getActions(result)));
}

/** Verifies the passed mappings, fails the faulty ones and stores the evidence of all moved ones. */
export function applyVerdicts(
  context: ProjectContext,
  input: { results: readonly VerdictResult[] },
): Promise<VerdictEffectCounts> {
  return runProjectCommand(context, async (scope) => {
    const results = input.results.filter(isVerdictApplicable);
    const records = await saveVerdicts(scope, results, getVerdictActions);
    const counts = countVerdictEffects(results);
    if (records.length === 0) return { result: counts, audit: null };
    const summary = `Checked ${formatSwitchNames(results)} from switch output: ${formatVerdictEffects(counts)}`;
    const entityId = scope.project.id;
    return {
      result: counts,
      audit: { entity: 'mapping', entityId, action: 'apply_verdicts', summary, records },
    };
  });
}

/** Verifies, on a person's word, mappings that the output left undecided. Returns their count. */
export function passUndecidedMappings(
  context: ProjectContext,
  input: { results: readonly VerdictResult[] },
): Promise<number> {
  return runProjectCommand(context, async (scope) => {
    const results = input.results.filter((result) => getVerdictOutcome(result) === 'undecided');
    if (results.length === 0) return { result: 0, audit: null };
    const records = await saveVerdicts(
      scope,
      results,
      ({ mapping }) => PASS_ACTIONS_BY_STATE[mapping.state],
    );
    const summary = `Passed ${formatCount(records.length, 'cable')} that the output of ${formatSwitchNames(results)} left undecided`;
    const entityId = scope.project.id;
    return {
      result: records.length,
      audit: { entity: 'mapping', entityId, action: 'verify_pass', summary, records },
    };
  });
}
