import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '@/constants/dimensions';
import type { Tone } from '@/constants/palette';
import type { Action, IconName } from '@/types/ui';

import { AppText } from './AppText';
import { Button } from './Button';
import { Column, Row } from './Flex';
import { IconTile } from './IconTile';
import { useLayout } from './useLayout';

interface EmptyStateProps {
  icon: IconName;
  /** Replaces the icon, except in a short window. */
  illustration?: ReactElement;
  title: string;
  /** One sentence that says what to do next. */
  message: string;
  /** The first action is the main one. */
  actions?: readonly Action[];
  tone?: Tone;
}

export function EmptyState({
  icon,
  illustration,
  title,
  message,
  actions = [],
  tone = 'accent',
}: EmptyStateProps): ReactElement {
  const { isPhone, isShort } = useLayout();
  const buttons = actions.map((action, index) => (
    <Button key={action.label} {...action} variant={index === 0 ? 'filled' : 'outlined'} />
  ));
  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      {illustration && !isShort ? illustration : <IconTile icon={icon} tone={tone} size={64} />}
      <AppText variant="heading" role="heading" aria-level={2} style={styles.title}>
        {title}
      </AppText>
      <AppText tone="secondaryText" style={styles.message}>
        {message}
      </AppText>
      {isPhone ? (
        <Column gap="sm" style={styles.actions}>
          {buttons}
        </Column>
      ) : (
        <Row isWrapping justify="center" style={styles.actions}>
          {buttons}
        </Row>
      )}
    </ScrollView>
  );
}

export function NoResultsState({ onClear }: { onClear: () => void }): ReactElement {
  return (
    <EmptyState
      icon="magnify"
      tone="neutral"
      title="No matches"
      message="Nothing matches this search and these filters."
      actions={[{ label: 'Clear filters', icon: 'filter-remove-outline', onPress: onClear }]}
    />
  );
}

/** For a list that has a search field and no filters. */
export function NoSearchResultsState({ onClear }: { onClear: () => void }): ReactElement {
  return (
    <EmptyState
      icon="magnify"
      tone="neutral"
      title="No matches"
      message="Nothing matches this search."
      actions={[{ label: 'Show all', icon: 'magnify-close', onPress: onClear }]}
    />
  );
}

interface ErrorStateProps {
  title: string;
  message: string;
  onRetry: () => void;
}

export function ErrorState({ title, message, onRetry }: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={title}
      message={message}
      actions={[{ label: 'Retry', icon: 'refresh', onPress: onRetry }]}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
  },
  title: { marginTop: SPACING.lg, textAlign: 'center' },
  message: { maxWidth: 380, marginTop: SPACING.xs, textAlign: 'center' },
  actions: { minWidth: 220, maxWidth: '100%', marginTop: SPACING.xl },
});
