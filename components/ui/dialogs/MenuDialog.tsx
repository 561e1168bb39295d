import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import type { Action } from '@/types/ui';

import { Icon } from '../Icon';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { useLayout } from '../useLayout';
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
  const { isShort } = useLayout();
  const columnCount = isShort ? 2 : 1;
  const list = (
    <FlatList
      key={columnCount}
      numColumns={columnCount}
      data={actions}
      initialNumToRender={16}
      renderItem={({ item: action }) => (
        <View style={isShort && styles.halfWidth}>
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
        </View>
      )}
    />
  );
  return (
    <DialogCard
      title={title}
      message={message}
      list={list}
      isWide={isShort}
      onCancel={() => close(null)}
    />
  );
}

const styles = StyleSheet.create({ halfWidth: { width: '50%' } });
