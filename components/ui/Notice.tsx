import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BORDER_WIDTH, CORNER_RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/dimensions';
import { applyOpacity, TINT_OPACITY } from '@/constants/palette';
import type { Action, IconName } from '@/types/ui';

import { AppText } from './AppText';
import { Button } from './Button';
import { Column, Row } from './Flex';
import { Icon } from './Icon';
import { usePalette } from './styling';
import { useAnnouncement } from './useAnnouncement';

const ICON_BY_TONE = {
  neutral: 'lock-outline',
  info: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
} as const satisfies Record<string, IconName>;

interface NoticeProps {
  tone: keyof typeof ICON_BY_TONE;
  message: string;
  title?: string;
  icon?: IconName;
  action?: Pick<Action, 'label' | 'onPress'>;
}

/** An inline message. The `neutral` tone explains why something is locked. */
export function Notice({ tone, message, title, icon, action }: NoticeProps): ReactElement {
  useAnnouncement(tone === 'danger' ? message : null);
  const palette = usePalette();
  // The tint lies on the card color, because blue turns grey on the warmer page color.
  const colors = { borderColor: applyOpacity(palette[tone], 0.5), backgroundColor: palette.card };
  const tint = { backgroundColor: applyOpacity(palette[tone], TINT_OPACITY) };
  return (
    <Row gap="md" style={[styles.notice, colors, action && styles.withAction]}>
      <View pointerEvents="none" style={[StyleSheet.absoluteFill, tint]} />
      <Icon name={icon ?? ICON_BY_TONE[tone]} tone={tone} />
      <Column
        isFlexible
        accessible
        role={tone === 'danger' ? 'alert' : undefined}
        style={styles.text}
      >
        {title !== undefined && (
          <AppText variant="bodyStrong" tone={tone}>
            {title}
          </AppText>
        )}
        <AppText variant="secondary" tone="text">
          {message}
        </AppText>
      </Column>
      {action && <Button variant="text" label={action.label} onPress={action.onPress} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    overflow: 'hidden',
    minHeight: TOUCH_TARGET_SIZE,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.md,
    borderWidth: BORDER_WIDTH,
    borderRadius: CORNER_RADIUS.control,
  },
  withAction: { paddingRight: 0 },
  text: { gap: 2, paddingVertical: 10 },
});
