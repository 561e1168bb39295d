import type { ReactElement } from 'react';

import { BORDER_WIDTH, HEADER_HEIGHT, SHORT_HEADER_HEIGHT, SPACING } from '@/constants/dimensions';
import type { Action } from '@/types/ui';

import { AppText } from './AppText';
import { Button } from './Button';
import { useDialogs } from './dialogs/useDialogs';
import { Column, Row } from './Flex';
import { IconButton } from './IconButton';
import { createStyleHook } from './styling';
import { useLayout } from './useLayout';

/** A longer title is set smaller, to fit between a phone's header buttons. */
const MAX_PHONE_TITLE_LENGTH = 16;

export interface HeaderAction extends Action {
  /**
   * An icon button (the default), a labelled button, or a row of the More menu.
   * In a narrow window every action but a `pinned` icon goes into that menu.
   */
  display?: 'icon' | 'pinned' | 'labelled' | 'menu';
}

export interface ScreenHeaderProps {
  title: string;
  summary?: string | null;
  leading?: ReactElement | null;
  actions?: readonly HeaderAction[];
  /** In the header on a tablet; `Screen` puts it at the bottom on a phone. */
  primaryAction?: Action | null;
}

function listMenuActions(actions: readonly HeaderAction[], isNarrow: boolean): HeaderAction[] {
  return actions.filter(({ display }) => (isNarrow ? display !== 'pinned' : display === 'menu'));
}

export function ScreenHeader({
  title,
  summary,
  leading,
  actions = [],
  primaryAction,
}: ScreenHeaderProps): ReactElement {
  const styles = useStyles();
  const dialogs = useDialogs();
  const { isPhone, isNarrow, isShort } = useLayout();
  const menuCandidates = listMenuActions(actions, isNarrow);
  // A menu of one row would cost a tap and save no space.
  const menuActions = menuCandidates.length > 1 ? menuCandidates : [];
  const labelledActions = isNarrow ? [] : actions.filter(({ display }) => display === 'labelled');
  const iconActions = actions.filter(
    (action) => !menuActions.includes(action) && !labelledActions.includes(action),
  );

  return (
    <Row
      gap="md"
      style={[styles.header, isPhone && styles.phoneHeader, isShort && styles.shortHeader]}
    >
      {leading}
      <Column isFlexible>
        <AppText
          variant={isPhone && title.length > MAX_PHONE_TITLE_LENGTH ? 'heading' : 'title'}
          role="heading"
          numberOfLines={1}
        >
          {title}
        </AppText>
        {Boolean(summary) && (
          <AppText variant="secondary" numberOfLines={1}>
            {summary}
          </AppText>
        )}
      </Column>
      <Row>
        {iconActions.map((action) => (
          <IconButton key={action.label} {...action} />
        ))}
        {menuActions.length > 0 && (
          <IconButton
            label="More actions"
            icon="dots-vertical"
            onPress={() => dialogs.showMenu({ title, actions: menuActions })}
          />
        )}
        {labelledActions.map((action) => (
          <Button key={action.label} {...action} />
        ))}
        {primaryAction && !isPhone && <Button {...primaryAction} variant="filled" />}
      </Row>
    </Row>
  );
}

const useStyles = createStyleHook((palette) => ({
  header: {
    minHeight: HEADER_HEIGHT,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderBottomWidth: BORDER_WIDTH,
    borderBottomColor: palette.separator,
  },
  phoneHeader: { minHeight: 64, paddingHorizontal: SPACING.md },
  shortHeader: { minHeight: SHORT_HEADER_HEIGHT },
}));
