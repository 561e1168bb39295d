import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppLogo } from '@/components/ui/AppLogo';
import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { useLayout } from '@/components/ui/useLayout';
import { BORDER_WIDTH, HEADER_HEIGHT, SHORT_HEADER_HEIGHT, SPACING } from '@/constants/dimensions';
import { useSessionStore } from '@/hooks/sessionStore';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function DrawerHeader({ isExpanded }: { isExpanded: boolean }): ReactElement {
  const navigation = useAppNavigation();
  const sessionStore = useSessionStore();
  const { isWide, isShort } = useLayout();
  return (
    <Row>
      <Touchable
        role="link"
        aria-label="All projects"
        onPress={() => navigation.popTo('Projects')}
        style={[styles.link, isShort && styles.shortLink]}
      >
        <AppLogo />
        {isExpanded && (
          <Column isFlexible>
            <AppText variant="heading" numberOfLines={1}>
              Patchover
            </AppText>
            <AppText variant="secondary" numberOfLines={1}>
              All projects
            </AppText>
          </Column>
        )}
      </Touchable>
      {isExpanded && isWide && (
        <IconButton
          isBorderless
          label="Collapse menu"
          icon="chevron-double-left"
          tone="secondaryText"
          onPress={() => sessionStore.setState({ isDrawerExpanded: false })}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    minHeight: HEADER_HEIGHT - BORDER_WIDTH,
    paddingHorizontal: 14,
  },
  shortLink: { minHeight: SHORT_HEADER_HEIGHT - BORDER_WIDTH },
});
