import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DevicePortsView } from '@/components/devices/DevicePortsView';
import { DeviceRecords } from '@/components/devices/DeviceRecords';
import { PortSelectionBar } from '@/components/devices/PortSelectionBar';
import { ProjectScreen } from '@/components/navigation/ProjectScreen';
import { SegmentedControl } from '@/components/ui/forms/ChoiceField';
import { QueryBoundary, type QueryState } from '@/components/ui/QueryBoundary';
import { QueryScreen } from '@/components/ui/QueryScreen';
import type { HeaderAction } from '@/components/ui/ScreenHeader';
import { SplitView } from '@/components/ui/SplitView';
import { useCloseScreen } from '@/components/ui/useCloseScreen';
import { useLayout } from '@/components/ui/useLayout';
import { SPACING } from '@/constants/dimensions';
import { useDeleteDevice } from '@/hooks/devices/useDeleteDevice';
import { useDevicePlanAction } from '@/hooks/devices/useDevicePlanAction';
import { useDevicePorts, type DevicePorts } from '@/hooks/devices/useDevicePorts';
import { useOpenLink } from '@/hooks/useAppNavigation';
import { useIsReadOnly } from '@/hooks/useProject';
import { useSelection } from '@/hooks/useSelection';
import { formatDeviceKind } from '@/lib/format/deviceSummary';
import { formatCount } from '@/lib/format/numbers';
import { joinSummary } from '@/lib/format/recordLabels';
import type { RouteProps } from '@/types/navigation';
import type { Action } from '@/types/ui';

const TABS = [
  { value: 'ports', label: 'Ports' },
  { value: 'details', label: 'Details and photos' },
] as const;

function DeviceDetail({
  device,
  ports,
  query,
}: DevicePorts & { query: QueryState<DevicePorts> }): ReactElement {
  const openLink = useOpenLink();
  const closeScreen = useCloseScreen();
  const { isWide, isPhone } = useLayout();
  const isReadOnly = useIsReadOnly();
  const selection = useSelection();
  const [tab, setTab] = useState(device.type === 'endpoint' ? 'details' : 'ports');
  const planAction = useDevicePlanAction(device);
  const deleteAction = useDeleteDevice(device, closeScreen);

  const editAction: Action = {
    label: 'Edit device',
    icon: 'pencil-outline',
    onPress: () => openLink({ screen: 'DeviceEditor', params: { deviceId: device.id } }),
  };
  const selectAction: HeaderAction = {
    label: 'Edit ports',
    description: 'Select ports to change or remove',
    icon: 'checkbox-multiple-marked-outline',
    display: 'labelled',
    isDisabled: ports.length === 0 || selection.isSelecting,
    onPress() {
      setTab('ports');
      selection.selectIds([]);
    },
  };
  const planActions: HeaderAction[] = planAction ? [{ ...planAction, display: 'menu' }] : [];

  return (
    <ProjectScreen
      title={device.name}
      summary={joinSummary([
        formatDeviceKind(device),
        formatCount(ports.length, 'port'),
        device.assetTag,
      ])}
      helpTopicId="devices"
      actions={
        isReadOnly
          ? planActions
          : [selectAction, ...planActions, { ...deleteAction, display: 'menu' }]
      }
      primaryAction={isReadOnly ? null : editAction}
      footer={
        selection.isSelecting ? (
          <PortSelectionBar device={device} ports={ports} selection={selection} />
        ) : null
      }
    >
      {!isWide && (
        <View style={isPhone ? styles.phoneTabs : styles.tabs}>
          <SegmentedControl label="View" options={TABS} value={tab} onChange={setTab} />
        </View>
      )}
      <QueryBoundary query={query}>
        {(data) => (
          <SplitView detail={<DeviceRecords {...data} />}>
            {isWide || tab === 'ports' ? (
              <DevicePortsView {...data} selection={selection} />
            ) : (
              <DeviceRecords {...data} />
            )}
          </SplitView>
        )}
      </QueryBoundary>
    </ProjectScreen>
  );
}

export function DeviceDetailScreen({ route }: RouteProps<'DeviceDetail'>): ReactElement {
  const query = useDevicePorts(route.params.deviceId);
  return (
    <QueryScreen title="Device" query={query}>
      {(data) => <DeviceDetail {...data} query={query} />}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  tabs: { padding: SPACING.lg, paddingBottom: 0 },
  phoneTabs: { padding: SPACING.md, paddingBottom: 0 },
});
