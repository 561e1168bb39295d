import type { ReactElement } from 'react';

import { CablePathHeading } from '@/components/mappings/CablePathHeading';
import { CableTraceView } from '@/components/mappings/detail/CableTraceView';
import { MappingStateBadge } from '@/components/mappings/MappingStateBadge';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { MAPPING_STATE_LABELS } from '@/constants/labels';
import { useConnectPort } from '@/hooks/devices/useConnectPort';
import { useMappingDetail } from '@/hooks/mappings/useMappingDetail';
import { useOpenLink } from '@/hooks/useAppNavigation';
import { useIsReadOnly } from '@/hooks/useProject';
import type { Device } from '@/types/entities';
import type { PortStatus } from '@/types/portStatus';

interface EndpointConnectionProps {
  device: Device;
  port: PortStatus;
}

function RecordedPath({ mappingId }: { mappingId: string }): ReactElement {
  const openLink = useOpenLink();
  const query = useMappingDetail(mappingId);
  return (
    <QueryBoundary query={query}>
      {(detail) => (
        <>
          <Card layout="padded">
            <CableTraceView detail={detail} />
          </Card>
          <Card>
            <ListRow
              isMultiline
              hasChevron
              title="Open mapping"
              accessibilityLabel={`Open mapping, ${MAPPING_STATE_LABELS[detail.mapping.state]}`}
              trailing={<MappingStateBadge state={detail.mapping.state} />}
              onPress={() => openLink({ screen: 'MappingDetail', params: { mappingId } })}
            />
          </Card>
        </>
      )}
    </QueryBoundary>
  );
}

function MissingPath({ device, port }: EndpointConnectionProps): ReactElement {
  const isReadOnly = useIsReadOnly();
  const connectPort = useConnectPort(device);
  return (
    <Card layout="padded">
      <CablePathHeading status="not_recorded" />
      <AppText tone="secondaryText">No switch port leads to this endpoint yet.</AppText>
      {!isReadOnly && (
        <Button
          label="Connect to a switch port"
          icon="ethernet-cable"
          onPress={() => connectPort(port)}
        />
      )}
    </Card>
  );
}

/** The cable path of an endpoint with one port, which says more than a grid of one cell. */
export function EndpointConnection({ device, port }: EndpointConnectionProps): ReactElement {
  return port.mappingId === null ? (
    <MissingPath device={device} port={port} />
  ) : (
    <RecordedPath mappingId={port.mappingId} />
  );
}
