import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import type { Action } from '@/types/ui';

import { Icon } from '../Icon';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { DialogCard } from './DialogCard';
import type { CloseDialog } from './dialogStore';

export interface MenuAction extends Action {
  /** Marks the current choice in a menu of options. */
  isSelected?: boolean;
}

export interface MenuOptions {
  title: string;
  message?: string;
  actions: readonly MenuAction[];
}

export function MenuDialog({
  title,
  message,
  actions,
  close,
}: MenuOptions & { close: CloseDialog<never> }): ReactElement {
  const list = (
    <FlatList
      data={actions}
      initialNumToRender={16}
      renderItem={({ item: action }) => (
        <ListRow
          isMultiline
          title={action.label}
          subtitle={action.description}
          accessibilityLabel={action.label}
          accessibilityHint={action.description}
          leading={
            <IconTile icon={action.icon} tone={action.isDestructive ? 'danger' : undefined} />
          }
          trailing={action.isSelected && <Icon name="check" tone="accent" />}
          isSelected={action.isSelected}
          isDisabled={action.isDisabled}
          onPress={() => {
            close(null);
            action.onPress();
          }}
        />
      )}
    />
  );
  return <DialogCard title={title} message={message} list={list} onCancel={() => close(null)} />;
}
