import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Flex';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { FixedBody } from '@/components/ui/ScreenBody';
import { useDevicePlanAction } from '@/hooks/devices/useDevicePlanAction';
import { useDevicePorts, type DevicePorts } from '@/hooks/devices/useDevicePorts';
import { useOpenPort } from '@/hooks/devices/useOpenPort';
import { useOpenLink } from '@/hooks/useAppNavigation';
import { listDeviceSummaryLines } from '@/lib/format/deviceSummary';
import { isSinglePortEndpoint } from '@/lib/rules/devices/deviceGroups';

import { DeviceBadge } from './DeviceBadge';
import { EndpointConnection } from './EndpointConnection';
import { PortGrid } from './PortGrid';
import { PortStateSummary } from './PortStateSummary';

function DevicePaneContent({
  device,
  ports,
  memberNumber,
}: DevicePorts & { memberNumber?: number }): ReactElement {
  const openLink = useOpenLink();
  const openPort = useOpenPort(device);
  const planAction = useDevicePlanAction(device);
  const summary = listDeviceSummaryLines(device).join('\n');
  return (
    <>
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
          {summary !== '' && (
            <AppText variant="secondary" numberOfLines={3}>
              {summary}
            </AppText>
          )}
        </Column>
        {isSinglePortEndpoint(device) && ports[0] ? (
          <ScrollView>
            <Column gap="md">
              <EndpointConnection device={device} port={ports[0]} />
            </Column>
          </ScrollView>
        ) : (
          <>
            <PortStateSummary ports={ports} />
            <PortGrid
              key={`${device.id}/${memberNumber}`}
              ports={ports}
              initialMemberNumber={memberNumber}
              onPortPress={openPort}
            />
          </>
        )}
      </FixedBody>
      <BottomBar isInPane>
        <Row align="stretch">
          <Button
            isFlexible
            label="Open device"
            onPress={() => openLink({ screen: 'DeviceDetail', params: { deviceId: device.id } })}
          />
          {planAction && (
            <Button isFlexible label={planAction.label} onPress={planAction.onPress} />
          )}
        </Row>
      </BottomBar>
    </>
  );
}

/** The selected device's ports, beside the device list or the racks. */
export function DevicePane({
  deviceId,
  memberNumber,
}: {
  deviceId: string;
  memberNumber?: number;
}): ReactElement {
  const query = useDevicePorts(deviceId);
  return (
    <QueryBoundary query={query}>
      {(data) => <DevicePaneContent {...data} memberNumber={memberNumber} />}
    </QueryBoundary>
  );
}
