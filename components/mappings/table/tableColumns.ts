import type { ViewStyle } from 'react-native';

import type { PortMapRow } from '@/lib/queries/portMap';

export const COLUMN_NAMES = [
  'source',
  'destination',
  'description',
  'vlan',
  'speed',
  'state',
] as const;

export type ColumnStyles = Record<(typeof COLUMN_NAMES)[number], ViewStyle>;

interface TableColumns {
  columnStyles: ColumnStyles;
  /** In a narrower table a port label would wrap. */
  minTableWidth: number;
}

const MONOSPACE_CHARACTER_WIDTH = 8;
const MIN_SOURCE_WIDTH = 88;
/** Fits "P-0162 · PP-C #06" under the port label. */
const MIN_PATCHED_SOURCE_WIDTH = 124;
const MIN_DESTINATION_WIDTH = 124;
/** The other four columns at their narrowest, with the gaps and the padding. */
const OTHER_COLUMNS_WIDTH = 400;

function getLabelWidth(portLabel: string | null): number {
  return (portLabel?.length ?? 0) * MONOSPACE_CHARACTER_WIDTH;
}

/** Sizes the port columns for the longest labels of `mappings`. */
export function calculateTableColumns(
  mappings: readonly PortMapRow[],
  fontScale: number,
): TableColumns {
  const hasPanels = mappings.some((mapping) => mapping.panelName !== null);
  let sourceWidth = hasPanels ? MIN_PATCHED_SOURCE_WIDTH : MIN_SOURCE_WIDTH;
  let destinationWidth = MIN_DESTINATION_WIDTH;
  for (const { sourcePortLabel, destPortLabel } of mappings) {
    sourceWidth = Math.max(sourceWidth, getLabelWidth(sourcePortLabel));
    destinationWidth = Math.max(destinationWidth, getLabelWidth(destPortLabel));
  }
  return {
    minTableWidth: (sourceWidth + destinationWidth + OTHER_COLUMNS_WIDTH) * fontScale,
    columnStyles: {
      source: { width: sourceWidth * fontScale },
      destination: { flex: 1, minWidth: destinationWidth * fontScale },
      description: { flex: 1.1, minWidth: 0 },
      vlan: { width: 48 * fontScale },
      speed: { width: 52 * fontScale },
      state: { width: 116 * fontScale, alignItems: 'flex-start' },
    },
  };
}
