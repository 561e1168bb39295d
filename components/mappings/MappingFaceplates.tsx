import type { ReactElement } from 'react';

import { Faceplate } from '@/components/devices/Faceplate';
import { Column } from '@/components/ui/Flex';
import type { MappingDetail } from '@/lib/queries/mappingDetail';
import type { PortStatus } from '@/types/portStatus';

interface MappingFaceplatesProps {
  detail: MappingDetail;
  onPortPress?: (port: PortStatus) => void;
}

/** Both switches of a mapping, with the cable's two ends marked. */
export function MappingFaceplates({
  detail: { mapping, targetDeviceId },
  onPortPress,
}: MappingFaceplatesProps): ReactElement {
  return (
    <Column gap="sm">
      <Faceplate
        deviceId={mapping.sourceDeviceId}
        markedPortId={mapping.sourcePortId}
        onPortPress={onPortPress}
      />
      {targetDeviceId !== null && (
        <Faceplate
          deviceId={targetDeviceId}
          markedPortId={mapping.destPortId}
          onPortPress={onPortPress}
        />
      )}
    </Column>
  );
}
