import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { useMeasuredWidth } from '@/components/ui/useMeasuredWidth';
import { SPACING } from '@/constants/dimensions';
import type { DeviceSelection } from '@/hooks/devices/useDeviceSelection';
import type { ListedDevice } from '@/lib/queries/deviceList';
import type { RackDevices } from '@/lib/rules/rackGeometry';
import type { DeviceRole } from '@/types/entities';

import { RackCard } from './RackCard';
import { UnplacedDeviceRow } from './UnplacedDeviceRow';

const MIN_RACK_WIDTH = 340;
const DRAW_DISTANCE = 250;
const CELL_PADDING = SPACING.md / 2;

type RackListItem =
  | { kind: 'rack'; key: string; rack: RackDevices }
  | { kind: 'heading'; key: string }
  | { kind: 'device'; key: string; device: ListedDevice };

interface RackListProps {
  racks: readonly RackDevices[];
  unplacedDevices: readonly ListedDevice[];
  hiddenRole: DeviceRole | null;
  selection: DeviceSelection;
  onEndReached: () => void;
}

/** The racks in as many columns as fit, and under them the devices without a position. */
export function RackList({
  racks,
  unplacedDevices,
  hiddenRole,
  selection,
  onEndReached,
}: RackListProps): ReactElement {
  const [width, measureWidth] = useMeasuredWidth();
  const columnCount = Math.max(
    1,
    Math.min(Math.floor((width ?? 0) / MIN_RACK_WIDTH), racks.length),
  );
  const items: RackListItem[] = [
    ...racks.map((rack) => ({ kind: 'rack' as const, key: `rack/${rack.name}`, rack })),
    ...(unplacedDevices.length > 0 ? [{ kind: 'heading' as const, key: 'unplaced' }] : []),
    ...unplacedDevices.map((device) => ({ kind: 'device' as const, key: device.id, device })),
  ];

  function renderListItem(item: RackListItem): ReactElement {
    switch (item.kind) {
      case 'rack':
        return (
          <View style={styles.rack}>
            <RackCard rack={item.rack} hiddenRole={hiddenRole} selection={selection} />
          </View>
        );
      case 'heading':
        return (
          <View style={styles.heading}>
            <AppText variant="label" role="heading" aria-level={2}>
              Not placed
            </AppText>
            <AppText variant="secondary">
              A device is drawn in its rack once it has a U position.
            </AppText>
          </View>
        );
      case 'device':
        return (
          <Card style={styles.device}>
            <UnplacedDeviceRow device={item.device} selection={selection} />
          </Card>
        );
    }
  }

  return (
    <View onLayout={measureWidth} style={styles.list}>
      <FlashList
        data={items}
        drawDistance={DRAW_DISTANCE}
        numColumns={columnCount}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.kind}
        overrideItemLayout={(layout, item) => {
          layout.span = item.kind === 'rack' ? 1 : columnCount;
        }}
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={onEndReached}
        renderItem={({ item }) => renderListItem(item)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, margin: -CELL_PADDING },
  rack: { flexGrow: 1, padding: CELL_PADDING },
  heading: { padding: CELL_PADDING, paddingTop: SPACING.md },
  device: { marginHorizontal: CELL_PADDING, marginVertical: 3 },
});
