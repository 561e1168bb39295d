import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { createStyleHook } from '@/components/ui/styling';
import { VirtualList } from '@/components/ui/VirtualList';
import { SPACING } from '@/constants/dimensions';
import type { DeviceSelection } from '@/hooks/devices/useDeviceSelection';
import { insertGroupTitles } from '@/lib/rules/devices/deviceGroups';
import type { Device } from '@/types/entities';

import { DeviceRow } from './DeviceRow';

interface DeviceListProps {
  devices: readonly Device[];
  selection: DeviceSelection;
  onEndReached: () => void;
}

export function DeviceList({ devices, selection, onEndReached }: DeviceListProps): ReactElement {
  const styles = useStyles();
  return (
    <VirtualList
      data={insertGroupTitles(devices)}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
      getItemType={(item) => typeof item}
      onEndReached={onEndReached}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <AppText variant="label" role="heading" aria-level={2} style={styles.groupTitle}>
            {item}
          </AppText>
        ) : (
          <DeviceRow device={item} selection={selection} />
        )
      }
    />
  );
}

const useStyles = createStyleHook((palette) => ({
  groupTitle: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    backgroundColor: palette.page,
  },
}));
