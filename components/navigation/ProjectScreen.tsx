import { DrawerActions, useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { BackButton } from '@/components/ui/BackButton';
import { IconButton } from '@/components/ui/IconButton';
import { Screen, type ScreenProps } from '@/components/ui/Screen';
import type { HeaderAction } from '@/components/ui/ScreenHeader';
import { useLayout } from '@/components/ui/useLayout';
import { isSectionName } from '@/constants/sections';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { HelpTopicId } from '@/types/help';

import { ReadOnlyBar } from './ReadOnlyBar';

interface ProjectScreenProps extends ScreenProps {
  helpTopicId?: HelpTopicId;
}

/** Back on a pushed screen; on a drawer section, the menu button of a phone. */
function LeadingButton(): ReactElement | null {
  const navigation = useAppNavigation();
  const route = useRoute();
  const { isPhone } = useLayout();
  const stackIndex = useNavigationState((state) =>
    state.routes.findIndex(({ key }) => key === route.key),
  );

  if (stackIndex > 1 || !isSectionName(route.name)) return <BackButton />;
  if (!isPhone) return null;
  return (
    <IconButton
      label="Open menu"
      icon="menu"
      onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
    />
  );
}

/** A `Screen` inside a project. Adds the menu or back button, Scan, Help and the read-only bar. */
export function ProjectScreen({
  helpTopicId,
  actions = [],
  children,
  ...screenProps
}: ProjectScreenProps): ReactElement {
  const navigation = useAppNavigation();
  const scanAction: HeaderAction = {
    label: 'Scan',
    icon: 'qrcode-scan',
    display: 'pinned',
    onPress: () => navigation.navigate('Scan'),
  };
  const helpActions: HeaderAction[] = helpTopicId
    ? [
        {
          label: 'Help for this screen',
          icon: 'help-circle-outline',
          display: 'menu',
          onPress: () => navigation.navigate('Help', { topicId: helpTopicId }),
        },
      ]
    : [];

  return (
    <Screen
      leading={<LeadingButton />}
      {...screenProps}
      actions={[scanAction, ...actions, ...helpActions]}
    >
      <ReadOnlyBar />
      {children}
    </Screen>
  );
}
