import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Flex';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { FixedBody } from '@/components/ui/ScreenBody';
import { useDevicePlanAction } from '@/hooks/devices/useDevicePlanAction';
import { useDevicePorts, type DevicePorts } from '@/hooks/devices/useDevicePorts';
import { useOpenPort } from '@/hooks/devices/useOpenPort';
import { useOpenLink } from '@/hooks/useAppNavigation';
import { listDeviceSummaryLines } from '@/lib/format/deviceSummary';

import { DeviceBadge } from './DeviceBadge';
import { PortGrid } from './PortGrid';
import { PortStateSummary } from './PortStateSummary';

function DevicePaneContent({ device, ports }: DevicePorts): ReactElement {
  const openLink = useOpenLink();
  const openPort = useOpenPort();
  const planAction = useDevicePlanAction(device);
  return (
    <FixedBody>
      <Column>
        <Row>
          <Column isFlexible>
            <AppText variant="title" role="heading" aria-level={2} numberOfLines={2}>
              {device.name}
            </AppText>
          </Column>
          <DeviceBadge device={device} />
        </Row>
        <AppText variant="secondary" numberOfLines={3}>
          {listDeviceSummaryLines(device).join('\n')}
        </AppText>
      </Column>
      <PortStateSummary ports={ports} />
      <PortGrid key={device.id} ports={ports} onPortPress={openPort} />
      <Row align="stretch">
        <Button
          isFlexible
          label="Open device"
          onPress={() => openLink({ screen: 'DeviceDetail', params: { deviceId: device.id } })}
        />
        {planAction && <Button isFlexible label={planAction.label} onPress={planAction.onPress} />}
      </Row>
    </FixedBody>
  );
}

/** The selected device's port grid, beside the device list or the racks. */
export function DevicePane({ deviceId }: { deviceId: string }): ReactElement {
  const query = useDevicePorts(deviceId);
  return <QueryBoundary query={query}>{(data) => <DevicePaneContent {...data} />}</QueryBoundary>;
}
