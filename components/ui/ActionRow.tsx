import type { ReactElement } from 'react';

import type { Action } from '@/types/ui';

import { IconTile } from './IconTile';
import { ListRow } from './ListRow';

/** An action with its description, as a row of a `Card`. */
export function ActionRow({
  isPrimary,
  ...action
}: Action & { isPrimary?: boolean }): ReactElement {
  return (
    <ListRow
      isMultiline
      hasChevron
      title={action.label}
      subtitle={action.description}
      accessibilityLabel={action.label}
      accessibilityHint={action.description}
      leading={<IconTile icon={action.icon} tone={isPrimary ? 'accent' : undefined} />}
      isDisabled={action.isDisabled || action.isLoading}
      onPress={action.onPress}
    />
  );
}
