import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ActionRow } from '@/components/ui/ActionRow';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Flex';
import { IconTile } from '@/components/ui/IconTile';
import { ScrollBody } from '@/components/ui/ScreenBody';
import { useIsReadOnly } from '@/hooks/useProject';
import type { Action } from '@/types/ui';

export function EmptyChecklist({ actions }: { actions: readonly Action[] }): ReactElement {
  const isReadOnly = useIsReadOnly();
  if (isReadOnly) {
    return (
      <EmptyState
        icon="format-list-checks"
        tone="neutral"
        title="No steps"
        message="This project has no checklist."
      />
    );
  }
  return (
    <ScrollBody isNarrow>
      <Column gap="xl" justify="center" style={styles.content}>
        <Column gap="sm" align="center">
          <IconTile icon="format-list-checks" tone="accent" size={64} />
          <AppText variant="heading" role="heading" aria-level={2}>
            No steps yet
          </AppText>
          <AppText tone="secondaryText" style={styles.message}>
            Steps set the order of the work and of the cables.
          </AppText>
        </Column>
        <Card>
          {actions.map((action) => (
            <ActionRow key={action.label} {...action} />
          ))}
        </Card>
      </Column>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 }, message: { textAlign: 'center' } });
