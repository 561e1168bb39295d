/** Compares the VLAN and speed of each source port with its destination's. */

import { formatMappingDestination, formatMappingSource } from '@/lib/format/recordLabels';
import type { ComparedMapping, Finding, FindingKind } from '@/types/comparison';

import { compareSpeeds, formatSpeed } from '../speeds';
import type { ValueComparison } from '../valueComparison';
import { compareVlans, describeVlan } from '../vlans';

interface PortSetting {
  findingKind: FindingKind;
  sourceField: 'vlan' | 'speed';
  destinationField: 'destVlan' | 'destSpeed';
  compareValues: (left: string | null, right: string | null) => ValueComparison;
  formatValue: (value: string) => string;
  remedy: string;
}

export const VLAN_SETTING: PortSetting = {
  findingKind: 'vlan_mismatch',
  sourceField: 'vlan',
  destinationField: 'destVlan',
  compareValues: compareVlans,
  formatValue: describeVlan,
  remedy: 'Correct the target port’s VLAN, unless the change is planned.',
};

export const SPEED_SETTING: PortSetting = {
  findingKind: 'speed_mismatch',
  sourceField: 'speed',
  destinationField: 'destSpeed',
  compareValues: compareSpeeds,
  formatValue: formatSpeed,
  remedy: 'Check that the device and its cable support the target’s speed.',
};

export function comparePortSetting(
  mappings: readonly ComparedMapping[],
  setting: PortSetting,
): { counts: Record<ValueComparison, number>; findings: Finding[] } {
  const counts = { match: 0, mismatch: 0, not_recorded: 0 };
  const findings: Finding[] = [];
  for (const mapping of mappings) {
    if (mapping.destPortId === null) continue;
    const sourceValue = mapping[setting.sourceField];
    const destinationValue = mapping[setting.destinationField];
    const comparison = setting.compareValues(sourceValue, destinationValue);
    counts[comparison] += 1;
    if (comparison !== 'mismatch' || sourceValue === null || destinationValue === null) continue;
    findings.push({
      kind: setting.findingKind,
      severity: 'warning',
      message: `${formatMappingSource(mapping)} is ${setting.formatValue(sourceValue)}, but ${formatMappingDestination(mapping)} is ${setting.formatValue(destinationValue)}`,
      remedy: setting.remedy,
      link: { screen: 'MappingDetail', params: { mappingId: mapping.id } },
    });
  }
  return { counts, findings };
}
