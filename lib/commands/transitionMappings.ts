/** The only code that moves a mapping through the transition table. */

import { MAPPING_STATE_LABELS } from '@/constants/labels';
import { insertRows, updateRows } from '@/lib/database/bulkWrites';
import { AppError } from '@/lib/errors';
import { formatMappingEnds, formatMappingSource } from '@/lib/format/recordLabels';
import { groupBy } from '@/lib/rules/groupBy';
import { parseInput, reasonSchema } from '@/lib/rules/inputSchemas';
import {
  getStateAfterActions,
  STATES_AT_DESTINATION,
  type MappingAction,
} from '@/lib/rules/mappingTransitions';
import type { AuditRecord } from '@/types/audit';
import type { IsoDateTime, Mapping, MappingState, RollbackKind } from '@/types/entities';

import type { CommandScope } from './context';
import { requireMappings, type StoredMapping } from './mappings/requireMappings';

/** A mapping and the state that the caller last saw, so that a repeated command is rejected. */
export type ExpectedMapping = Pick<Mapping, 'id' | 'state'>;

export interface MappingTransition<Item = ExpectedMapping> {
  mappings: readonly Item[];
  /** Applied in order to each mapping. */
  actions: readonly MappingAction[];
  /** Required when `actions` includes `roll_back`. */
  rollback?: { kind: RollbackKind; reason: string };
}

function createStateError(mapping: StoredMapping): AppError {
  const stateLabel = MAPPING_STATE_LABELS[mapping.state].toLowerCase();
  return new AppError(
    'invalid_state',
    `${formatMappingSource(mapping)} is ${stateLabel}, so nothing was changed.`,
  );
}

async function loadExpectedMappings(
  scope: CommandScope,
  expectedMappings: readonly ExpectedMapping[],
): Promise<StoredMapping[]> {
  const expectedStateById = new Map(expectedMappings.map(({ id, state }) => [id, state]));
  const mappings = await requireMappings(scope, [...expectedStateById.keys()]);
  const staleMapping = mappings.find(({ id, state }) => state !== expectedStateById.get(id));
  if (staleMapping) throw createStateError(staleMapping);
  return mappings;
}

function getStateColumns(
  fromState: MappingState,
  state: MappingState,
  now: IsoDateTime,
): Partial<Mapping> {
  const verifiedAt = state === 'verified' ? now : null;
  if (fromState === 'moved' && STATES_AT_DESTINATION.includes(state)) return { state, verifiedAt };

  // Any other transition starts a new attempt, to which an earlier verdict does not apply.
  const columns = { state, verifiedAt, verdict: null, verdictEvidence: null, verdictAt: null };
  if (!STATES_AT_DESTINATION.includes(state)) return { ...columns, movedAt: null };
  return STATES_AT_DESTINATION.includes(fromState) ? columns : { ...columns, movedAt: now };
}

async function insertRollbacks(
  scope: CommandScope,
  mappings: readonly StoredMapping[],
  rollback: MappingTransition['rollback'],
): Promise<void> {
  if (!rollback) throw new TypeError('rollback is required when actions include roll_back');
  const reason = parseInput(reasonSchema, rollback.reason);
  const rows = mappings.map((mapping) => ({
    id: scope.createId(),
    projectId: scope.project.id,
    mappingId: mapping.id,
    mappingLabel: formatMappingEnds(mapping),
    kind: rollback.kind,
    reason,
    fromState: mapping.state,
    operator: scope.operator,
    at: scope.now,
  }));
  await insertRows(scope.transaction, 'rollbacks', rows);
}

/**
 * Writes the transition of mappings whose states the caller has checked in this transaction.
 * `otherColumnsById` has the same columns for each mapping, and overrides the transition's own.
 */
export async function writeMappingTransition(
  scope: CommandScope,
  { mappings, actions, rollback }: MappingTransition<StoredMapping>,
  otherColumnsById?: ReadonlyMap<string, Partial<Mapping> & { id: string }>,
): Promise<void> {
  if (actions.includes('mark_moved') && scope.project.status !== 'in_cutover') {
    throw new AppError('invalid_state', 'Start the cutover before moving cables.');
  }
  for (const [fromState, group] of groupBy(mappings, (mapping) => mapping.state)) {
    const state = getStateAfterActions(fromState, actions);
    if (state === null) throw createStateError(group[0]);
    const stateColumns = getStateColumns(fromState, state, scope.now);
    const rows = group.map(({ id }) => otherColumnsById?.get(id) ?? { id });
    await updateRows(scope.transaction, 'mappings', scope.project.id, rows, stateColumns);
  }
  if (actions.includes('roll_back')) await insertRollbacks(scope, mappings, rollback);
}

/** Applies the transition to all of its mappings or throws. Returns their audit records. */
export async function transitionMappings(
  scope: CommandScope,
  transition: MappingTransition,
): Promise<AuditRecord[]> {
  if (transition.mappings.length === 0) return [];
  const mappings = await loadExpectedMappings(scope, transition.mappings);
  await writeMappingTransition(scope, { ...transition, mappings });
  return [...groupBy(mappings, (mapping) => mapping.state)].flatMap(([fromState, group]) => {
    const before = { state: fromState };
    const after = { state: getStateAfterActions(fromState, transition.actions) };
    return group.map((mapping): AuditRecord => ({
      entity: 'mapping',
      id: mapping.id,
      label: formatMappingEnds(mapping),
      before,
      after,
    }));
  });
}
