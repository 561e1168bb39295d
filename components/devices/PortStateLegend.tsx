import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Flex';
import { IconTile } from '@/components/ui/IconTile';
import { MAPPING_STATE_APPEARANCE } from '@/constants/appearance';
import { SPACING } from '@/constants/dimensions';
import { MAPPING_STATE_LABELS } from '@/constants/labels';
import { formatNumber } from '@/lib/format/numbers';
import { MAPPING_STATES, type MappingState } from '@/types/entities';

/** The color, icon, name and count of each of the six states. */
export function PortStateLegend({
  counts,
}: {
  counts: Record<MappingState, number>;
}): ReactElement {
  return (
    <View style={styles.legend}>
      {MAPPING_STATES.map((state) => (
        <Row key={state} gap="xs">
          <IconTile {...MAPPING_STATE_APPEARANCE[state]} size={20} />
          <AppText variant="secondary" tone={counts[state] > 0 ? 'text' : 'secondaryText'}>
            {formatNumber(counts[state])} {MAPPING_STATE_LABELS[state].toLowerCase()}
          </AppText>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 10, rowGap: SPACING.xs },
});
