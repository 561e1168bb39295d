/** Decides what each record does to the project. The preview and the import both call this. */

import { FIELD_LABELS, NOT_MOVING } from '@/constants/csvFields';
import { AppError } from '@/lib/errors';
import { formatAuditValue } from '@/lib/format/auditText';
import { quoteValue } from '@/lib/format/quoteValue';
import { traceCablePath } from '@/lib/rules/cableTrace';
import { STATES_AT_DESTINATION } from '@/lib/rules/mappingTransitions';
import { foldCase } from '@/lib/rules/text';
import type {
  ImportReport,
  ImportRequest,
  ImportSnapshot,
  PlannedRow,
  PortRecord,
  RowOutcome,
  RowRejection,
  ValueChange,
} from '@/types/portImport';

import { applyRecord } from './applyRecord';
import { describeKind } from './deviceKinds';
import { createNamingCheck, type NamingCheck } from './namingWarnings';
import {
  PlanDraft,
  type DraftLink,
  type DraftPort,
  type PlanContext,
  type RecordMatch,
} from './PlanDraft';
import { findRecordError } from './recordErrors';
import { addWarning, resolveRecord } from './resolveRecord';
import { isCablingChange, isDestinationChange, listValueChanges } from './valueChanges';
import { createRowError } from '../rowRejections';

export interface ImportPlan {
  report: ImportReport;
  draft: PlanDraft;
  /** The rows without a rejection, in order. */
  acceptedRowByPort: ReadonlyMap<DraftPort, PlannedRow>;
}

interface PlanState {
  draft: PlanDraft;
  isBaseline: boolean;
  overwritesValues: boolean;
  switchKeys: ReadonlySet<string>;
  acceptedRowByPort: Map<DraftPort, PlannedRow>;
  findNamingWarning: NamingCheck;
}

function describeConflict({ field, before = '', after }: ValueChange): string {
  const [storedText, rowText] = [before, after].map((value) =>
    quoteValue(formatAuditValue(field, value)),
  );
  return `${FIELD_LABELS[field]} is ${storedText} in the project and ${rowText} here.`;
}

function changesBrokenPath(link: DraftLink, changes: readonly ValueChange[]): boolean {
  return (
    changes.some(isCablingChange) &&
    traceCablePath(link.hops, link.mapping.sourcePortId).status === 'broken'
  );
}

function findChangeRejection(
  state: PlanState,
  link: DraftLink | undefined,
  changes: readonly ValueChange[],
): RowRejection | null {
  if (changes.length === 0) return null;
  const conflict = state.isBaseline ? undefined : changes.find((change) => change.isConflict);
  if (link && STATES_AT_DESTINATION.includes(link.mapping.state)) {
    const message = 'This cable has been moved, so an import does not change it.';
    return conflict
      ? createRowError(`${describeConflict(conflict)} ${message}`)
      : { outcome: 'skipped', message };
  }
  if (link && changesBrokenPath(link, changes)) {
    return createRowError(
      'This port’s cable path is broken. Repair or clear it in the port map first.',
    );
  }
  if (!conflict || state.overwritesValues) return null;
  return {
    outcome: 'error',
    isConflict: true,
    message: `${describeConflict(conflict)} Correct it, or choose to overwrite.`,
  };
}

function rejectRecord(record: PortRecord, rejection: RowRejection): PlannedRow {
  return { record, outcome: rejection.outcome, changes: [], rejection };
}

function getAcceptedOutcome(
  { sourceDevice, sourcePort }: RecordMatch,
  changes: readonly ValueChange[],
): RowOutcome {
  if (!sourcePort || sourceDevice?.placeholders.has(sourcePort)) return 'created';
  return changes.length > 0 ? 'updated' : 'unchanged';
}

function planRow(state: PlanState, sourceRecord: PortRecord): PlannedRow {
  if (sourceRecord.rejection) return rejectRecord(sourceRecord, sourceRecord.rejection);
  const { draft, acceptedRowByPort } = state;
  const match = draft.matchRecord(sourceRecord);
  const record = addWarning(
    resolveRecord(draft, sourceRecord, match, state.switchKeys),
    state.findNamingWarning(sourceRecord, match),
  );

  const earlierRow = match.sourcePort && acceptedRowByPort.get(match.sourcePort);
  const errorMessage = earlierRow
    ? `Port ${record.port} is already on line ${earlierRow.record.lineNumber}. Keep one row per port.`
    : findRecordError(draft, record, match);
  if (errorMessage) return rejectRecord(record, createRowError(errorMessage));

  const changes = listValueChanges(record.values, match, state.isBaseline);
  const rejection = findChangeRejection(state, match.sourcePort?.link, changes);
  if (rejection) return rejectRecord(record, rejection);

  const row = { record, outcome: getAcceptedOutcome(match, changes), changes, rejection: null };
  acceptedRowByPort.set(applyRecord(draft, record, match, changes), row);
  return row;
}

function createReport(rows: PlannedRow[], draft: PlanDraft): ImportReport {
  const rowCounts = { created: 0, updated: 0, unchanged: 0, skipped: 0, error: 0 };
  for (const { outcome } of rows) rowCounts[outcome] += 1;
  const remappedRows = rows.filter(({ changes }) => changes.some(isDestinationChange));
  const excludedRows = remappedRows.filter(
    ({ record }) => record.values.destinationPort === NOT_MOVING,
  );
  return {
    rows,
    rowCounts,
    createdDevices: Array.from(draft.devices.insertedRows, ({ name, type, role }) => ({
      name,
      type,
      role,
    })),
    createdSwitchPortCount: draft.createdSwitchPortCount,
    mappedCount: remappedRows.length - excludedRows.length,
    excludedCount: excludedRows.length,
    cablePathCount: draft.hopsByMappingId.size,
  };
}

/** A target's output would become its planned values, and hide the faults that a check must find. */
function requireCurrentSwitch(draft: PlanDraft, deviceName: string): void {
  const device = draft.findDevice(deviceName)?.device;
  if (!device || device.role === 'current') return;
  throw new AppError(
    'invalid_input',
    `${device.name} is ${describeKind(device)}, and a baseline comes from a current switch. Check a target’s output on the Cutover screen.`,
  );
}

function listSwitchKeys(records: readonly PortRecord[]): Set<string> {
  const names = new Set<string>();
  for (const { device, values } of records) names.add(device).add(values.destinationDevice ?? '');
  return new Set(Array.from(names, foldCase));
}

export function planImport(
  { source, choices }: ImportRequest,
  records: readonly PortRecord[],
  snapshot: ImportSnapshot,
  context: PlanContext,
): ImportPlan {
  const draft = new PlanDraft(snapshot, context);
  const state: PlanState = {
    draft,
    isBaseline: source.kind === 'switchOutput',
    overwritesValues: choices.overwritesValues,
    switchKeys: listSwitchKeys(records),
    acceptedRowByPort: new Map(),
    findNamingWarning: createNamingCheck(snapshot, draft),
  };
  if (state.isBaseline) requireCurrentSwitch(draft, choices.deviceName);
  const rows = records.map((record) => planRow(state, record));
  return { report: createReport(rows, draft), draft, acceptedRowByPort: state.acceptedRowByPort };
}
