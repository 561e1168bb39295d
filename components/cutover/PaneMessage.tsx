import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Flex';
import { IconTile } from '@/components/ui/IconTile';
import { SPACING } from '@/constants/dimensions';
import type { IconName } from '@/types/ui';

interface PaneMessageProps {
  icon: IconName;
  message: string;
  children?: ReactNode;
}

/** The empty state of a side pane, which must not compete with the next cable. */
export function PaneMessage({ icon, message, children }: PaneMessageProps): ReactElement {
  return (
    <Column isFlexible gap="md" align="center" justify="center" style={styles.pane}>
      <IconTile icon={icon} />
      <AppText variant="secondary" style={styles.message}>
        {message}
      </AppText>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  pane: { padding: SPACING.lg },
  message: { maxWidth: 260, textAlign: 'center' },
});
