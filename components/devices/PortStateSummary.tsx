import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MappingProgressBar } from '@/components/mappings/MappingProgressBar';
import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Flex';
import { IconTile } from '@/components/ui/IconTile';
import { MAPPING_STATE_APPEARANCE } from '@/constants/appearance';
import { SPACING } from '@/constants/dimensions';
import { MAPPING_STATE_LABELS } from '@/constants/labels';
import { formatNumber } from '@/lib/format/numbers';
import { sumMappingCounts } from '@/lib/rules/progress';
import { MAPPING_STATES } from '@/types/entities';
import type { PortStatus } from '@/types/portStatus';

/** The progress of a device's cables, and the legend of the states that its port grid shows. */
export function PortStateSummary({ ports }: { ports: readonly PortStatus[] }): ReactElement {
  const counts = sumMappingCounts(
    ports.map(({ state }) => ({ state, isExcluded: false, count: 1 })),
  );
  return (
    <Column gap="sm">
      {counts.withDestination > 0 && <MappingProgressBar counts={counts} includesUnmapped />}
      <View style={styles.legend}>
        {MAPPING_STATES.filter((state) => counts[state] > 0).map((state) => (
          <Row key={state} gap="xs">
            <IconTile {...MAPPING_STATE_APPEARANCE[state]} size={20} />
            <AppText variant="secondary" tone="text">
              {formatNumber(counts[state])} {MAPPING_STATE_LABELS[state].toLowerCase()}
            </AppText>
          </Row>
        ))}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 10, rowGap: SPACING.xs },
});
