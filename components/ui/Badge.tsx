import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BORDER_WIDTH, CORNER_RADIUS, SPACING } from '@/constants/dimensions';
import { applyOpacity, TINT_OPACITY, type Tone } from '@/constants/palette';
import type { IconName } from '@/types/ui';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { usePalette } from './styling';

interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function Badge({ label, tone, icon }: BadgeProps): ReactElement {
  const color = usePalette()[tone];
  const colors = {
    borderColor: applyOpacity(color, 0.6),
    backgroundColor: applyOpacity(color, TINT_OPACITY),
  };
  return (
    <View style={[styles.badge, colors]}>
      {icon && <Icon name={icon} size={13} tone={tone} />}
      <AppText variant="label" tone={tone} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderWidth: BORDER_WIDTH,
    borderRadius: CORNER_RADIUS.badge,
  },
  label: { letterSpacing: 0.4 },
});
