/** How a row names its cable. */

import type { MappingRow } from '@/types/mappingRow';

import { formatPortInSentence, formatStandalonePort, joinSummary } from './recordLabels';

export interface CableText {
  title: string;
  detail: string;
}

/** "Gi1/0/5 → Te1/0/7", and the switch to unplug from. */
export function describeMove(cable: MappingRow): CableText {
  return {
    title: [formatStandalonePort(cable.sourcePortLabel), cable.destPortLabel]
      .filter(Boolean)
      .join(' → '),
    detail: cable.sourceDeviceName,
  };
}

/** "Te1/0/7 → Gi1/0/5", and the switch to unplug from. */
export function describeMoveBack(cable: MappingRow): CableText {
  return {
    title: `${formatStandalonePort(cable.destPortLabel ?? '')} → ${cable.sourcePortLabel}`,
    detail: cable.destDeviceName ?? '',
  };
}

/** The port that holds a cable after its move or rollback. Adds a source label that differs. */
export function describeLocation(cable: MappingRow): CableText {
  const { sourcePortLabel, destPortLabel } = cable;
  if (cable.state === 'rolled_back' || destPortLabel === null) {
    return { title: formatStandalonePort(sourcePortLabel), detail: cable.sourceDeviceName };
  }
  return {
    title: formatStandalonePort(destPortLabel),
    detail: joinSummary([
      cable.destDeviceName,
      sourcePortLabel !== destPortLabel && `was ${formatPortInSentence(sourcePortLabel)}`,
    ]),
  };
}
