/** The technician's actions on cables. Each applies to all of its mappings or to none. */

import { listReassignedCables } from '@/lib/queries/occupiedPort';
import { parseInput, reasonSchema } from '@/lib/rules/inputSchemas';
import { RETEST_ACTIONS, UNDO_MOVE_ACTIONS } from '@/lib/rules/mappingTransitions';
import type { AuditAction, AuditChange, AuditRecord } from '@/types/audit';

import type { CommandScope, ProjectContext } from './context';
import { createSelectionChange } from './mappings/selectionChange';
import { runProjectCommand } from './runProjectCommand';
import { transitionMappings, type ExpectedMapping } from './transitionMappings';
import { startStepsOfMappings } from './transitionSteps';

export interface MappingSelection {
  mappings: readonly ExpectedMapping[];
}

const SUMMARY_FORMATTERS = {
  mark_moved: (subject) => `Marked ${subject} as moved`,
  verify_pass: (subject) => `Verified ${subject}`,
  verify_fail: (subject) => `Marked ${subject} as failed`,
  roll_back: (subject) => `Rolled back ${subject}`,
  retry: (subject) => `Queued ${subject} for another attempt`,
  retest: (subject) => `Queued ${subject} for a retest`,
  undo: (subject) => `Undid the last action on ${subject}`,
} satisfies Partial<Record<AuditAction, (subject: string) => string>>;

/** Returns null when `records` is empty. */
function buildAuditChange(
  scope: CommandScope,
  action: keyof typeof SUMMARY_FORMATTERS,
  records: AuditRecord[],
): AuditChange | null {
  return createSelectionChange(scope.project.id, records, 'cable', (subject) => ({
    action,
    summary: SUMMARY_FORMATTERS[action](subject),
  }));
}

/** Also starts the steps that hold the mappings. */
export function markMappingsMoved(
  context: ProjectContext,
  { mappings }: MappingSelection,
): Promise<void> {
  return runProjectCommand(context, async (scope) => {
    const records = await transitionMappings(scope, { mappings, actions: ['mark_moved'] });
    const mappingIds = records.map((record) => record.id);
    const stepRecords = await startStepsOfMappings(scope, mappingIds);
    const audit = buildAuditChange(scope, 'mark_moved', records);
    return {
      result: undefined,
      audit: audit && { ...audit, records: records.concat(stepRecords) },
    };
  });
}

export function verifyMappings(
  context: ProjectContext,
  { mappings, isPassed }: MappingSelection & { isPassed: boolean },
): Promise<void> {
  return runProjectCommand(context, async (scope) => {
    const action = isPassed ? 'verify_pass' : 'verify_fail';
    const records = await transitionMappings(scope, { mappings, actions: [action] });
    return { result: undefined, audit: buildAuditChange(scope, action, records) };
  });
}

/**
 * A cable that "Use another port" left in its previous destination is `mapped`, so its only legal
 * route to `rolled_back` is through `moved`. Returns `mappings` in their new states.
 */
async function markReassignedCablesMoved(
  scope: CommandScope,
  mappings: readonly ExpectedMapping[],
): Promise<ExpectedMapping[]> {
  const cables = await listReassignedCables(scope.transaction, scope.project.id);
  const reassignedIds = new Set(cables.map((cable) => cable.id));
  await transitionMappings(scope, {
    mappings: mappings.filter(({ id }) => reassignedIds.has(id)),
    actions: ['mark_moved'],
  });
  return mappings.map(({ id, state }) => ({ id, state: reassignedIds.has(id) ? 'moved' : state }));
}

/** Records that the cables are back in their source ports. */
export function rollBackMappings(
  context: ProjectContext,
  input: MappingSelection & { reason: string },
): Promise<void> {
  return runProjectCommand(context, async (scope) => {
    const reason = parseInput(reasonSchema, input.reason);
    const records = await transitionMappings(scope, {
      mappings: await markReassignedCablesMoved(scope, input.mappings),
      actions: ['roll_back'],
      rollback: { kind: 'physical', reason },
    });
    const audit = buildAuditChange(scope, 'roll_back', records);
    return { result: undefined, audit: audit && { ...audit, after: { reason } } };
  });
}

/** Returns rolled-back mappings to `mapped`. */
export function retryMappings(
  context: ProjectContext,
  { mappings }: MappingSelection,
): Promise<void> {
  return runProjectCommand(context, async (scope) => {
    const records = await transitionMappings(scope, { mappings, actions: ['retry'] });
    return { result: undefined, audit: buildAuditChange(scope, 'retry', records) };
  });
}

/** Returns failed mappings to `moved`. */
export function retestMappings(
  context: ProjectContext,
  { mappings }: MappingSelection,
): Promise<void> {
  return runProjectCommand(context, async (scope) => {
    const records = await transitionMappings(scope, {
      mappings: mappings.map(({ id }) => ({ id, state: 'failed' })),
      actions: RETEST_ACTIONS,
      rollback: { kind: 'correction', reason: 'Retest after a failed check' },
    });
    return { result: undefined, audit: buildAuditChange(scope, 'retest', records) };
  });
}

/** Returns moved mappings to `mapped`, and verified or failed ones to `moved`. */
export function undoMappings(
  context: ProjectContext,
  { mappings }: MappingSelection,
): Promise<void> {
  return runProjectCommand(context, async (scope) => {
    const moveRecords = await transitionMappings(scope, {
      mappings: mappings.filter(({ state }) => state === 'moved'),
      actions: UNDO_MOVE_ACTIONS,
      rollback: { kind: 'correction', reason: 'Marked moved by mistake' },
    });
    const checkRecords = await transitionMappings(scope, {
      mappings: mappings.filter(({ state }) => state !== 'moved'),
      actions: RETEST_ACTIONS,
      rollback: { kind: 'correction', reason: 'Check result entered by mistake' },
    });
    const records = moveRecords.concat(checkRecords);
    return { result: undefined, audit: buildAuditChange(scope, 'undo', records) };
  });
}
