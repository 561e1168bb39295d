import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { MAPPING_STATE_APPEARANCE } from '@/constants/appearance';
import {
  formatBaselineSummary,
  formatCabling,
  formatMappingSummary,
} from '@/lib/format/mappingText';

import { MappingStateBadge } from '../MappingStateBadge';
import { PortName } from '../PortName';
import { CellCaption, DestinationCell } from './MappingCells';
import { MappingRowFrame, type MappingRowProps } from './MappingRowFrame';

/**
 * A mapping on two lines, for widths at which the table's columns do not fit. A port that is
 * neither mapped nor excluded adds its baseline, from which the planner decides between the two.
 */
export function CompactMappingRow(props: MappingRowProps): ReactElement {
  const { mapping } = props;
  const { state, isExcluded } = mapping;
  return (
    <MappingRowFrame {...props} stripeTone={MAPPING_STATE_APPEARANCE[state].tone}>
      <Column isFlexible style={styles.lines}>
        <Row isWrapping justify="space-between" style={styles.line}>
          <Row isWrapping style={styles.line}>
            <PortName portLabel={mapping.sourcePortLabel} />
            {state !== 'unmapped' && <Icon name="arrow-right" size={14} tone="secondaryText" />}
            {!isExcluded && <DestinationCell mapping={mapping} />}
          </Row>
          <CellCaption text={formatCabling(mapping)} />
        </Row>
        <Row>
          <AppText variant="secondary" numberOfLines={1} style={styles.summary}>
            {formatMappingSummary(mapping) || 'No description'}
          </AppText>
          <MappingStateBadge state={state} isExcluded={isExcluded} />
        </Row>
        {state === 'unmapped' && !isExcluded && (
          <CellCaption text={formatBaselineSummary(mapping)} />
        )}
      </Column>
    </MappingRowFrame>
  );
}

const styles = StyleSheet.create({
  lines: { gap: 2, paddingVertical: 3 },
  line: { maxWidth: '100%', columnGap: 6, rowGap: 0 },
  summary: { flex: 1 },
});
