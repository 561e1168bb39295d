import { useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Column, Row } from '@/components/ui/Flex';
import { InversePanel } from '@/components/ui/InversePanel';
import { LoadingState } from '@/components/ui/LoadingState';
import { Notice } from '@/components/ui/Notice';
import { SPACING } from '@/constants/dimensions';
import type { DeviceSelection } from '@/hooks/devices/useDeviceSelection';
import { useProjectQuery } from '@/hooks/useProjectQuery';
import { listPortStatuses } from '@/lib/queries/portStatuses';
import { describeRackOverlaps, listRackRows } from '@/lib/rules/devices/rackRows';
import {
  buildRackElevation,
  getTopU,
  listElevationOverlaps,
  type RackDevices,
} from '@/lib/rules/rackGeometry';
import type { DeviceRole } from '@/types/entities';

import { RackDevice } from './RackDevice';
import { RACK_ROW_HEIGHT, RackSlot, U_NUMBER_WIDTH } from './RackSlot';

interface RackCardProps {
  rack: RackDevices;
  hiddenRole: DeviceRole | null;
  selection: DeviceSelection;
}

/** One rack's elevation. It loads its own ports, so only the racks on screen are read. */
export function RackCard({ rack, hiddenRole, selection }: RackCardProps): ReactElement {
  const deviceIds = rack.devices.map((device) => device.id);
  const {
    data: ports,
    error,
    refetch,
  } = useProjectQuery(['rackPorts', deviceIds], (database, projectId) =>
    listPortStatuses(database, projectId, deviceIds),
  );
  // A full rack is taller than the window, so the rows below it follow the first paint.
  const windowRowCount = Math.floor(useWindowDimensions().height / RACK_ROW_HEIGHT);
  const areAllRowsMounted = useDeferredValue(ports !== undefined);

  const devices = rack.devices.filter((device) => device.role !== hiddenRole);
  const elevation = buildRackElevation({ name: rack.name, devices }, ports ?? []);
  const rows = listRackRows(elevation);
  const overlaps = ports ? listElevationOverlaps(elevation) : [];
  const height = rows.length * RACK_ROW_HEIGHT;
  const mountedRows = areAllRowsMounted ? rows : rows.slice(0, windowRowCount);
  const mountedPlacements = elevation.placements.filter((placement) =>
    mountedRows.some((row) => row.topU === getTopU(placement)),
  );

  return (
    <InversePanel style={styles.card}>
      <Column gap="sm" style={styles.header}>
        <Row>
          <AppText
            variant="bodyStrong"
            role="heading"
            aria-level={2}
            numberOfLines={1}
            style={styles.name}
          >
            {rack.name}
          </AppText>
          {ports && (
            <AppText variant="secondary">
              {elevation.uCount}U · {elevation.usedUCount} used
            </AppText>
          )}
        </Row>
        {overlaps.length > 0 && <Notice tone="warning" message={describeRackOverlaps(overlaps)} />}
        {error && <ErrorNotice error={error} onRetry={refetch} />}
      </Column>
      {/* The ports name the stack members, so positions are not final until they are loaded. */}
      {ports ? (
        <View style={{ height }}>
          {mountedRows.map((row) => (
            <RackSlot key={row.topU} row={row} />
          ))}
          <View style={styles.devices}>
            {mountedPlacements.map((placement) => (
              <RackDevice
                key={`${placement.device.id}/${placement.member?.number}`}
                placement={placement}
                rowIndex={rows.findIndex((row) => row.topU === getTopU(placement))}
                isSelected={placement.device.id === selection.selectedDeviceId}
                isOverlapping={overlaps.some((overlap) =>
                  overlap.devices.includes(placement.device),
                )}
                onPress={() =>
                  selection.selectDevice(placement.device.id, placement.member?.number)
                }
              />
            ))}
          </View>
        </View>
      ) : (
        <View style={{ height }}>{!error && <LoadingState />}</View>
      )}
    </InversePanel>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, padding: SPACING.sm, paddingTop: SPACING.md, paddingLeft: 0 },
  header: { paddingLeft: SPACING.md, paddingRight: SPACING.xs },
  name: { flex: 1 },
  devices: { position: 'absolute', top: 0, right: 0, bottom: 0, left: U_NUMBER_WIDTH },
});
