import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Faceplate } from '@/components/devices/Faceplate';
import { Column } from '@/components/ui/Flex';
import { InversePanel } from '@/components/ui/InversePanel';
import type { MappingDetail } from '@/lib/queries/mappingDetail';
import type { PortStatus } from '@/types/portStatus';

interface MappingFaceplatesProps {
  /** While it loads, the faceplates' height is reserved so that the content below does not shift. */
  detail: MappingDetail | undefined;
  /** Fades every port but the cable's two ends. */
  isDimmed?: boolean;
  onPortPress: (port: PortStatus) => void;
}

/** Both switches of a mapping, with the cable's two ends marked. */
export function MappingFaceplates({
  detail,
  isDimmed,
  onPortPress,
}: MappingFaceplatesProps): ReactElement {
  if (!detail) return <InversePanel aria-busy style={styles.placeholder} />;
  const { mapping, targetDeviceId } = detail;
  return (
    <Column gap="sm">
      <Faceplate
        deviceId={mapping.sourceDeviceId}
        markedPortId={mapping.sourcePortId}
        isDimmed={isDimmed}
        onPortPress={onPortPress}
      />
      {targetDeviceId !== null && (
        <Faceplate
          deviceId={targetDeviceId}
          markedPortId={mapping.destPortId}
          isDimmed={isDimmed}
          onPortPress={onPortPress}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ placeholder: { height: 200 } });
