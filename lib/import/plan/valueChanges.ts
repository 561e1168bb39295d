/** Compares a row's values with those that the project holds for the same port. */

import { NOT_MOVING } from '@/constants/csvFields';
import { summarizeCablePath } from '@/lib/rules/cablePathSummary';
import { normalizePortLabel } from '@/lib/rules/portLabels';
import { foldCase } from '@/lib/rules/text';
import { compareVlans } from '@/lib/rules/vlans';
import type { PortRecord, PortValues, ValueChange } from '@/types/portImport';

import type { DraftLink, PlanDraft } from './PlanDraft';

/** The values that are columns of the same name on the row's own port. */
export const PORT_FIELDS = [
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

function readStoredValues(draft: PlanDraft, { device, port, values }: PortRecord): StoredValues {
  const source = draft.findPort(device, port);
  const destination = draft.findPort(values.destinationDevice, values.destinationPort)?.port;
  const otherValues = {
    assetTag: draft.findDevice(device)?.device.assetTag,
    destinationVlan: destination?.vlan,
    destinationSpeed: destination?.speed,
  };
  if (!source) return otherValues;
  return Object.assign(otherValues, source.port, source.link && readLinkValues(source.link));
}

/** Switch output collapses runs of spaces. */
function getTextKey(text: string): string {
  return foldCase(text).replace(/ {2,}/g, ' ');
}

function isSameValue(field: Field, left: string, right: string): boolean {
  if (left === right) return true;
  const getKey = field.endsWith('Port') ? normalizePortLabel : getTextKey;
  return getKey(left) === getKey(right);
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
  return stem.length >= MIN_TRUNCATED_LENGTH && getTextKey(longText).startsWith(getTextKey(stem));
}

/** Lists the values of `record` that add to or contradict the stored ones. */
export function listValueChanges(
  draft: PlanDraft,
  record: PortRecord,
  isBaseline: boolean,
): ValueChange[] {
  const storedValues = readStoredValues(draft, record);
  // Only switch output truncates descriptions, and it always gives a link state.
  const mayStoredBeTruncated = Boolean(storedValues.linkState);
  const changes: ValueChange[] = [];
  for (const field of Object.keys(record.values) as Field[]) {
    const after = record.values[field];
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
