import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Flex';
import { formatStandalonePort } from '@/lib/format/recordLabels';

export interface PortNameProps {
  /** Omit where a heading already names the device. */
  deviceName?: string | null;
  portLabel: string;
}

/** A muted device name and its port label. The label is never truncated: its number comes last. */
export function PortName({ deviceName, portLabel }: PortNameProps): ReactElement {
  return (
    <Row isWrapping align="baseline" style={styles.container}>
      {Boolean(deviceName) && (
        <AppText
          variant="secondary"
          numberOfLines={1}
          ellipsizeMode="middle"
          style={styles.deviceName}
        >
          {deviceName}
        </AppText>
      )}
      <AppText variant="secondaryStrong" isMonospace style={styles.portLabel}>
        {deviceName ? portLabel : formatStandalonePort(portLabel)}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1, maxWidth: '100%', gap: 6, rowGap: 0 },
  deviceName: { flexShrink: 1 },
  portLabel: { flexShrink: 0, maxWidth: '100%' },
});
