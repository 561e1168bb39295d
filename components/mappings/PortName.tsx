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

/** A muted device name and its port label. They wrap, since names often differ only at the end. */
export function PortName({ deviceName, portLabel }: PortNameProps): ReactElement {
  return (
    <Row isWrapping align="baseline" style={styles.container}>
      {Boolean(deviceName) && (
        <AppText variant="secondary" numberOfLines={1} style={styles.deviceName}>
          {deviceName}
        </AppText>
      )}
      <AppText variant="secondaryStrong" isMonospace numberOfLines={1} style={styles.portLabel}>
        {deviceName ? portLabel : formatStandalonePort(portLabel)}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1, gap: 6, rowGap: 0 },
  deviceName: { flexShrink: 1 },
  portLabel: { flexShrink: 0, maxWidth: '100%' },
});
