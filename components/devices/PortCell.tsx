import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { usePalette } from '@/components/ui/styling';
import { Touchable } from '@/components/ui/Touchable';
import { MAPPING_STATE_APPEARANCE } from '@/constants/appearance';
import { BORDER_WIDTH, CORNER_RADIUS } from '@/constants/dimensions';
import { MAPPING_STATE_LABELS } from '@/constants/labels';
import { applyOpacity } from '@/constants/palette';
import { getShortPortLabel } from '@/lib/rules/portLayout';
import type { PortStatus } from '@/types/portStatus';

interface PortCellProps {
  port: PortStatus;
  isSelected?: boolean;
  onPress: (port: PortStatus) => void;
  onLongPress?: (port: PortStatus) => void;
}

function describePort({ label, state, isUplink, isFaulty }: PortStatus): string {
  return [label, MAPPING_STATE_LABELS[state], isUplink && 'uplink', isFaulty && 'faulty']
    .filter(Boolean)
    .join(', ');
}

export function PortCell({ port, isSelected, onPress, onLongPress }: PortCellProps): ReactElement {
  const palette = usePalette();
  const { tone, icon } = MAPPING_STATE_APPEARANCE[port.state];
  const isUnmapped = port.state === 'unmapped';
  const numberTone = isUnmapped ? 'secondaryText' : 'text';
  const colors = isSelected
    ? { borderColor: palette.text, backgroundColor: palette.text }
    : {
        borderColor: port.isFaulty ? palette.danger : applyOpacity(palette[tone], 0.6),
        backgroundColor: applyOpacity(palette[tone], isUnmapped ? 0.04 : 0.18),
      };

  return (
    <Touchable
      aria-label={describePort(port)}
      aria-selected={isSelected}
      onPress={() => onPress(port)}
      onLongPress={onLongPress && (() => onLongPress(port))}
      style={[styles.cell, colors, port.isFaulty && styles.faulty]}
    >
      <AppText
        variant="bodyStrong"
        tone={isSelected ? 'onAccent' : numberTone}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {getShortPortLabel(port.label)}
      </AppText>
      <View style={styles.icons}>
        <Icon name={icon} size={15} tone={isSelected ? 'onAccent' : tone} />
        {port.isUplink && (
          <Icon name="arrow-up-bold" size={13} tone={isSelected ? 'onAccent' : 'secondaryText'} />
        )}
        {port.isFaulty && <Icon name="alert" size={13} tone={isSelected ? 'onAccent' : 'danger'} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 50,
    borderWidth: BORDER_WIDTH,
    borderRadius: CORNER_RADIUS.control,
  },
  faulty: { borderStyle: 'dashed' },
  icons: { flexDirection: 'row', alignItems: 'center' },
});
