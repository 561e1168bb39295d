/** Compares a row's values with those that the project holds for the same port. */

import { NOT_MOVING } from '@/constants/csvFields';
import { summarizeCablePath } from '@/lib/rules/cablePathSummary';
import { normalizePortLabel } from '@/lib/rules/portLabels';
import { foldCase } from '@/lib/rules/text';
import { compareVlans } from '@/lib/rules/vlans';
import type { PortValues, ValueChange } from '@/types/portImport';

import type { DraftLink, RecordMatch } from './PlanDraft';

/** The values that are columns of the same name on the row's own port. */
const PORT_FIELDS = [
  'linkState',
  'vlan',
  'voiceVlan',
  'allowedVlans',
  'speed',
  'description',
  'baselineVlan',
  'baselineSpeed',
  'macAddresses',
] as const;
export const CABLING_FIELDS = [
  'patchPanel',
  'panelPort',
  'endpoint',
  'endpointPort',
  'cableLabel',
] as const;

/** ProCurve's Name column, the narrowest, keeps 7 characters before its `...`. */
const MIN_TRUNCATED_LENGTH = 7;

type Field = keyof PortValues;
type StoredValues = Partial<Record<Field, string | null>>;

const PORT_FIELD_SET: ReadonlySet<Field> = new Set(PORT_FIELDS);
const CABLING_FIELD_SET: ReadonlySet<Field> = new Set(CABLING_FIELDS);

export function isPortField(field: Field): field is (typeof PORT_FIELDS)[number] {
  return PORT_FIELD_SET.has(field);
}

export function isCablingChange({ field }: ValueChange): boolean {
  return CABLING_FIELD_SET.has(field);
}

export function isDestinationChange({ field }: ValueChange): boolean {
  return field === 'destinationDevice' || field === 'destinationPort';
}

function readLinkValues({ mapping, ends, hops }: DraftLink): StoredValues {
  const path = summarizeCablePath(hops, mapping.sourcePortId);
  return {
    destinationDevice: ends.destDeviceName,
    destinationPort: mapping.isExcluded ? NOT_MOVING : ends.destPortLabel,
    patchPanel: path.panelName,
    panelPort: path.panelPortLabel,
    endpoint: path.endpointName,
    endpointPort: hops.find((hop) => hop.deviceType === 'endpoint')?.portLabel,
    cableLabel: path.cableLabel,
  };
}

function readStoredValues({
  sourceDevice,
  sourcePort,
  destinationPort,
}: RecordMatch): StoredValues {
  const otherValues = {
    assetTag: sourceDevice?.device.assetTag,
    destinationVlan: destinationPort?.port.vlan,
    destinationSpeed: destinationPort?.port.speed,
  };
  if (!sourcePort) return otherValues;
  const { port, link } = sourcePort;
  return Object.assign(otherValues, port, link && readLinkValues(link));
}

/** Switch output collapses runs of spaces, and text from a web page has no-break spaces. */
function normalizeDescription(text: string): string {
  return foldCase(text).replace(/\s+/g, ' ');
}

function getComparisonKey(field: Field, value: string): string {
  if (field === 'description') return normalizeDescription(value);
  return field.endsWith('Port') ? normalizePortLabel(value) : foldCase(value);
}

function isSameValue(field: Field, left: string, right: string): boolean {
  return left === right || getComparisonKey(field, left) === getComparisonKey(field, right);
}

/** Returns whether `vague` agrees with `precise` but says less: `trunk` for a list, `auto` for 1G. */
function isLessPrecise(field: Field, vague: string, precise: string): boolean {
  if (field === 'speed' || field === 'destinationSpeed') return vague === 'auto';
  const isVlanField = field === 'vlan' || field === 'destinationVlan';
  return isVlanField && vague === 'trunk' && compareVlans(vague, precise) === 'match';
}

function isTruncation(field: Field, shortText: string, longText: string): boolean {
  if (field !== 'description') return false;
  const stem = shortText.replace(/\.\.\.$/, '');
  return (
    stem.length >= MIN_TRUNCATED_LENGTH &&
    normalizeDescription(longText).startsWith(normalizeDescription(stem))
  );
}

/** Lists the `values` of a record that add to or contradict the stored ones. */
export function listValueChanges(
  values: PortValues,
  match: RecordMatch,
  isBaseline: boolean,
): ValueChange[] {
  const storedValues = readStoredValues(match);
  // Only switch output truncates descriptions, and it always gives a link state.
  const mayStoredBeTruncated = Boolean(storedValues.linkState);
  const changes: ValueChange[] = [];
  let field: Field;
  for (field in values) {
    const after = values[field];
    if (after === undefined) continue;
    const before = storedValues[field] ?? undefined;
    if (before === undefined) {
      changes.push({ field, before, after, isConflict: false });
      continue;
    }
    if (isSameValue(field, before, after) || isLessPrecise(field, after, before)) continue;
    if (isBaseline && isTruncation(field, after, before)) continue;
    const isCompletion =
      isLessPrecise(field, before, after) ||
      (mayStoredBeTruncated && isTruncation(field, before, after));
    changes.push({ field, before, after, isConflict: !isCompletion });
  }
  return changes;
}
