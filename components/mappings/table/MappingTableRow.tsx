import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Flex';
import { SPACING } from '@/constants/dimensions';
import { formatBaselineSummary, formatCabling } from '@/lib/format/mappingText';
import { formatSpeed } from '@/lib/rules/speeds';
import { formatVlan } from '@/lib/rules/vlans';

import { MappingStateBadge } from '../MappingStateBadge';
import { PortName } from '../PortName';
import { CellCaption, DestinationCell } from './MappingCells';
import { MappingRowFrame, type MappingRowProps } from './MappingRowFrame';
import { COLUMN_NAMES, type ColumnStyles } from './tableColumns';

const CHECKBOX_WIDTH = 24;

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
        <MappingStateBadge state={mapping.state} isExcluded={mapping.isExcluded} />
      </View>
    </MappingRowFrame>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 36, paddingHorizontal: SPACING.md },
  checkbox: { width: CHECKBOX_WIDTH },
});
