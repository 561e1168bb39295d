import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { MAPPING_STATE_APPEARANCE } from '@/constants/appearance';
import {
  formatBaselineSummary,
  formatCabling,
  formatMappingSummary,
} from '@/lib/format/mappingText';
import { joinSummary } from '@/lib/format/recordLabels';

import { MappingStateBadge } from '../MappingStateBadge';
import { PortName } from '../PortName';
import { CellCaption, DestinationCell } from './MappingCells';
import { MappingRowFrame, type MappingRowProps } from './MappingRowFrame';

/** A mapping on stacked lines, for widths at which the table's columns do not fit. */
export function CompactMappingRow(props: MappingRowProps): ReactElement {
  const { mapping } = props;
  return (
    <MappingRowFrame {...props} stripeTone={MAPPING_STATE_APPEARANCE[mapping.state].tone}>
      <Column isFlexible style={styles.lines}>
        <Row style={styles.ends}>
          <View style={styles.source}>
            <PortName portLabel={mapping.sourcePortLabel} />
          </View>
          {mapping.destPortId !== null && (
            <Icon name="arrow-right" size={14} tone="secondaryText" />
          )}
          <DestinationCell mapping={mapping} />
        </Row>
        <Row>
          <Column isFlexible>
            <AppText variant="secondary" numberOfLines={1}>
              {formatMappingSummary(mapping) || 'No description'}
            </AppText>
          </Column>
          <MappingStateBadge state={mapping.state} />
        </Row>
        <CellCaption text={joinSummary([formatCabling(mapping), formatBaselineSummary(mapping)])} />
      </Column>
    </MappingRowFrame>
  );
}

const styles = StyleSheet.create({
  lines: { gap: 2, paddingVertical: 3 },
  ends: { gap: 6 },
  source: { maxWidth: '55%' },
});
