import type { ReactElement } from 'react';

import { DeviceDetailBody } from '@/components/devices/DeviceDetailBody';
import { PortSelectionBar } from '@/components/devices/PortSelectionBar';
import { ProjectScreen } from '@/components/navigation/ProjectScreen';
import { QueryBoundary, type QueryState } from '@/components/ui/QueryBoundary';
import { QueryScreen } from '@/components/ui/QueryScreen';
import type { HeaderAction } from '@/components/ui/ScreenHeader';
import { useCloseScreen } from '@/components/ui/useCloseScreen';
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

interface DeviceDetailProps extends DevicePorts {
  query: QueryState<DevicePorts>;
  memberNumber?: number;
}

function DeviceDetail({ device, ports, query, memberNumber }: DeviceDetailProps): ReactElement {
  const openLink = useOpenLink();
  const closeScreen = useCloseScreen();
  const isReadOnly = useIsReadOnly();
  const selection = useSelection();
  const planAction = useDevicePlanAction(device);
  const deleteAction = useDeleteDevice(device, closeScreen);
  const hasOnePort = ports.length === 1;
  const summary = joinSummary([
    formatDeviceKind(device),
    device.assetTag ?? formatCount(ports.length, 'port'),
  ]);

  function openPortEditor(): void {
    const portIds = ports.map((port) => port.id);
    openLink({ screen: 'PortEditor', params: { deviceId: device.id, portIds } });
  }

  const editAction: Action = {
    label: 'Edit device',
    icon: 'pencil-outline',
    onPress: () => openLink({ screen: 'DeviceEditor', params: { deviceId: device.id } }),
  };
  const editPortsAction: HeaderAction = {
    label: hasOnePort ? 'Edit port' : 'Edit ports',
    description: 'Label, VLAN, speed and description',
    icon: hasOnePort ? 'ethernet' : 'checkbox-multiple-marked-outline',
    display: 'labelled',
    isDisabled: ports.length === 0 || selection.isSelecting,
    onPress: hasOnePort ? openPortEditor : () => selection.selectIds([]),
  };
  const planActions: HeaderAction[] = planAction ? [{ ...planAction, display: 'menu' }] : [];

  return (
    <ProjectScreen
      title={device.name}
      summary={selection.isSelecting ? 'Tap ports, hold for a range' : summary}
      helpTopicId="devices"
      actions={
        isReadOnly
          ? planActions
          : [editPortsAction, ...planActions, { ...deleteAction, display: 'menu' }]
      }
      primaryAction={isReadOnly ? null : editAction}
      footer={
        selection.isSelecting ? (
          <PortSelectionBar device={device} ports={ports} selection={selection} />
        ) : null
      }
    >
      <QueryBoundary query={query}>
        {(data) => (
          <DeviceDetailBody {...data} selection={selection} initialMemberNumber={memberNumber} />
        )}
      </QueryBoundary>
    </ProjectScreen>
  );
}

export function DeviceDetailScreen({ route }: RouteProps<'DeviceDetail'>): ReactElement {
  const query = useDevicePorts(route.params.deviceId);
  return (
    <QueryScreen title="Device" query={query}>
      {(data) => <DeviceDetail {...data} query={query} memberNumber={route.params.memberNumber} />}
    </QueryScreen>
  );
}
