import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useDialogs } from '@/components/ui/dialogs/useDialogs';
import { Column, Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { Touchable } from '@/components/ui/Touchable';
import { useLayout } from '@/components/ui/useLayout';
import { LARGE_TOUCH_TARGET_SIZE, SPACING } from '@/constants/dimensions';
import { useSession, useSessionStore } from '@/hooks/sessionStore';
import { useAppActions } from '@/hooks/useAppActions';
import { useOperatorPrompt } from '@/hooks/useOperatorPrompt';
import { useProject } from '@/hooks/useProject';
import type { Action } from '@/types/ui';

interface DrawerFooterProps {
  isExpanded: boolean;
}

export function DrawerFooter({ isExpanded }: DrawerFooterProps): ReactElement {
  const project = useProject();
  const dialogs = useDialogs();
  const sessionStore = useSessionStore();
  const { isWide } = useLayout();
  const { helpAction, preferencesAction } = useAppActions();
  const { promptForOperator } = useOperatorPrompt();
  const operator =
    useSession((state) => state.operatorByProjectId[project.id]) ?? project.operatorName;

  const operatorAction: Action = {
    label: 'Change operator',
    description: operator,
    icon: 'account-outline',
    onPress: () => void promptForOperator(project),
  };

  if (!isExpanded) {
    const actions = [operatorAction, helpAction, preferencesAction];
    return (
      <Column align="center">
        {isWide && (
          <IconButton
            isBorderless
            label="Expand menu"
            icon="chevron-double-right"
            tone="secondaryText"
            onPress={() => sessionStore.setState({ isDrawerExpanded: true })}
          />
        )}
        <IconButton
          isBorderless
          label="Operator, help and preferences"
          icon="account-cog-outline"
          tone="secondaryText"
          onPress={() => dialogs.showMenu({ title: 'Patchover', actions })}
        />
      </Column>
    );
  }

  return (
    <Row style={styles.footer}>
      <Touchable
        aria-label={`Change operator: ${operator}`}
        onPress={operatorAction.onPress}
        style={styles.operator}
      >
        <IconTile icon={operatorAction.icon} />
        <Column isFlexible>
          <AppText variant="label" numberOfLines={1}>
            Operator
          </AppText>
          <AppText variant="secondary" tone="text" numberOfLines={1}>
            {operator}
          </AppText>
        </Column>
      </Touchable>
      <IconButton {...helpAction} isBorderless tone="secondaryText" />
      <IconButton {...preferencesAction} isBorderless tone="secondaryText" />
    </Row>
  );
}

const styles = StyleSheet.create({
  footer: { gap: 0 },
  operator: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: LARGE_TOUCH_TARGET_SIZE,
    paddingLeft: SPACING.lg,
  },
});
