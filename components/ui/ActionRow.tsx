import type { ReactElement } from 'react';

import type { Action } from '@/types/ui';

import { IconTile } from './IconTile';
import { ListRow } from './ListRow';

interface ActionRowProps extends Action {
  /** Replaces the chevron. */
  trailing?: ReactElement;
}

/** An action with its description, as a row of a `Card`. */
export function ActionRow({ trailing, ...action }: ActionRowProps): ReactElement {
  return (
    <ListRow
      isMultiline
      hasChevron={!trailing}
      title={action.label}
      subtitle={action.description}
      accessibilityLabel={action.label}
      accessibilityHint={action.description}
      leading={<IconTile icon={action.icon} />}
      trailing={trailing}
      isDisabled={action.isDisabled || action.isLoading}
      onPress={action.onPress}
    />
  );
}
