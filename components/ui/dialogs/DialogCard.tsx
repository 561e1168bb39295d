import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { BORDER_WIDTH, CORNER_RADIUS, SPACING } from '@/constants/dimensions';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { Row } from '../Flex';
import { createStyleHook } from '../styling';
import { useAnnouncement } from '../useAnnouncement';
import { useLayout } from '../useLayout';

interface DialogAction {
  label: string;
  onPress: () => void;
  isDestructive?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
}

interface DialogCardProps {
  title: string;
  message?: string;
  cancelLabel?: string;
  onCancel: () => void;
  confirmAction?: DialogAction;
  /** Padded content that scrolls with the message. */
  children?: ReactNode;
  /** Full-width content that does its own scrolling. */
  list?: ReactElement;
  isWide?: boolean;
}

export function DialogCard(props: DialogCardProps): ReactElement {
  const { title, message, cancelLabel = 'Cancel', onCancel, confirmAction, list } = props;
  const styles = useStyles();
  const { isPhone } = useLayout();
  useAnnouncement(title);
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onCancel}
      style={[styles.card, props.isWide && styles.wideCard]}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={list && styles.listHeader}
        contentContainerStyle={styles.content}
      >
        <AppText variant="heading" role="heading" aria-level={2} numberOfLines={3}>
          {title}
        </AppText>
        {message !== undefined && <AppText tone="secondaryText">{message}</AppText>}
        {props.children}
      </ScrollView>
      {list}
      <Row justify="flex-end" isWrapping style={styles.buttons}>
        <Button label={cancelLabel} onPress={onCancel} isFlexible={isPhone} />
        {confirmAction && (
          <Button
            {...confirmAction}
            variant="filled"
            tone={confirmAction.isDestructive ? 'danger' : 'accent'}
            isFlexible={isPhone}
          />
        )}
      </Row>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  card: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 460,
    maxHeight: 720,
    overflow: 'hidden',
    borderWidth: BORDER_WIDTH,
    borderColor: palette.separator,
    borderRadius: CORNER_RADIUS.dialog,
    backgroundColor: palette.card,
    boxShadow: `0 8px 32px ${palette.shadow}`,
  },
  wideCard: { maxWidth: 760 },
  listHeader: { flexGrow: 0, flexShrink: 0 },
  content: { gap: SPACING.md, padding: SPACING.lg, paddingBottom: SPACING.sm },
  buttons: { padding: SPACING.lg, paddingTop: SPACING.md },
}));
