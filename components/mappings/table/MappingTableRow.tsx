import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Flex';
import { SPACING } from '@/constants/dimensions';
import { formatBaselineSummary, formatCabling } from '@/lib/format/mappingText';
import type { PortMapRow } from '@/lib/queries/portMap';
import { formatSpeed } from '@/lib/rules/speeds';
import { formatVlan } from '@/lib/rules/vlans';

import { MappingStateBadge } from '../MappingStateBadge';
import { PortName } from '../PortName';
import { CellCaption, DestinationCell } from './MappingCells';
import { MappingRowFrame, type MappingRowProps } from './MappingRowFrame';

const COLUMN_NAMES = ['source', 'destination', 'description', 'vlan', 'speed', 'state'] as const;
const MONOSPACE_CHARACTER_WIDTH = 8;
const MIN_SOURCE_WIDTH = 88;
const CABLING_WIDTH = 116;
const MAX_SOURCE_WIDTH = 176;
const CHECKBOX_WIDTH = 24;

export type ColumnStyles = Record<(typeof COLUMN_NAMES)[number], ViewStyle>;

function getSourceWidth(mapping: PortMapRow): number {
  const labelWidth = mapping.sourcePortLabel.length * MONOSPACE_CHARACTER_WIDTH;
  return mapping.panelName === null ? labelWidth : Math.max(labelWidth, CABLING_WIDTH);
}

/** Sizes the source column for the widest source of `mappings`. */
export function createColumnStyles(
  mappings: readonly PortMapRow[],
  fontScale: number,
): ColumnStyles {
  const sourceWidth = mappings.reduce(
    (maxWidth, mapping) => Math.max(maxWidth, getSourceWidth(mapping)),
    MIN_SOURCE_WIDTH,
  );
  return {
    source: { width: Math.min(sourceWidth, MAX_SOURCE_WIDTH) * fontScale },
    destination: { flex: 1, minWidth: 0 },
    description: { flex: 1.1, minWidth: 0 },
    vlan: { width: 48 * fontScale },
    speed: { width: 46 * fontScale },
    state: { width: 116 * fontScale, alignItems: 'flex-start' },
  };
}

interface MappingTableHeaderProps {
  columnStyles: ColumnStyles;
  hasCheckboxes: boolean;
}

export function MappingTableHeader({
  columnStyles,
  hasCheckboxes,
}: MappingTableHeaderProps): ReactElement {
  return (
    <Row aria-hidden style={styles.header}>
      {hasCheckboxes && <View style={styles.checkbox} />}
      {COLUMN_NAMES.map((columnName) => (
        <View key={columnName} style={columnStyles[columnName]}>
          <AppText variant="label" numberOfLines={1}>
            {columnName}
          </AppText>
        </View>
      ))}
    </Row>
  );
}

function CellText({ text }: { text: string | null }): ReactElement {
  return (
    <AppText variant="secondary" tone={text === null ? 'neutral' : 'text'} numberOfLines={1}>
      {text ?? '–'}
    </AppText>
  );
}

export function MappingTableRow({
  columnStyles,
  ...rowProps
}: MappingRowProps & { columnStyles: ColumnStyles }): ReactElement {
  const { mapping } = rowProps;
  const description = mapping.description ?? mapping.endpointName;
  return (
    <MappingRowFrame {...rowProps} stripeTone={rowProps.isActive ? 'accent' : null}>
      <View style={columnStyles.source}>
        <PortName portLabel={mapping.sourcePortLabel} />
        <CellCaption text={formatCabling(mapping)} />
      </View>
      <View style={columnStyles.destination}>
        <DestinationCell mapping={mapping} />
      </View>
      <View style={columnStyles.description}>
        {description !== null && <CellText text={description} />}
        <CellCaption text={formatBaselineSummary(mapping)} />
      </View>
      <View style={columnStyles.vlan}>
        <CellText text={mapping.vlan && formatVlan(mapping.vlan)} />
      </View>
      <View style={columnStyles.speed}>
        <CellText text={mapping.speed && formatSpeed(mapping.speed)} />
      </View>
      <View style={columnStyles.state}>
        <MappingStateBadge state={mapping.state} />
      </View>
    </MappingRowFrame>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 36, paddingHorizontal: SPACING.md },
  checkbox: { width: CHECKBOX_WIDTH },
});
