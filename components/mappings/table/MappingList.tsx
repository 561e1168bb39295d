import type { FlashListRef } from '@shopify/flash-list';
import { useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';

import { VirtualList } from '@/components/ui/VirtualList';
import type { PortMapRow, SwitchGroup } from '@/lib/queries/portMap';

import { SwitchGroupHeader } from './SwitchGroupHeader';

type ListItem =
  | { type: 'header'; key: string; group: SwitchGroup }
  | { type: 'row'; key: string; mapping: PortMapRow };

export interface MappingListHandle {
  scrollToTop: () => void;
  /** Does nothing for a mapping that is filtered out or not loaded. */
  scrollToMapping: (mappingId: string) => void;
}

export interface MappingListProps {
  mappings: readonly PortMapRow[];
  onEndReached: () => void;
  handleRef?: Ref<MappingListHandle>;
}

interface RowLayoutProps {
  renderRow: (mapping: PortMapRow) => ReactElement;
  fixedHeader?: ReactElement | null;
}

function createListItems(mappings: readonly PortMapRow[]): ListItem[] {
  return mappings.flatMap((mapping, index): ListItem[] => {
    const row: ListItem = { type: 'row', key: mapping.id, mapping };
    if (mapping.sourceDeviceId === mappings[index - 1]?.sourceDeviceId) return [row];
    return [{ type: 'header', key: mapping.sourceDeviceId, group: mapping.group }, row];
  });
}

/** A virtualized list of mappings under a sticky heading for each current switch. */
export function MappingList({
  mappings,
  handleRef,
  renderRow,
  ...listProps
}: MappingListProps & RowLayoutProps): ReactElement {
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const items = createListItems(mappings);

  useImperativeHandle(handleRef, () => ({
    scrollToTop: () => listRef.current?.scrollToOffset({ offset: 0, animated: false }),
    scrollToMapping(mappingId) {
      const index = items.findIndex((item) => item.key === mappingId);
      if (index >= 0) void listRef.current?.scrollToIndex({ index, viewPosition: 0.5 });
    },
  }));

  return (
    <VirtualList
      {...listProps}
      listRef={listRef}
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      stickyHeaderIndices={items.flatMap((item, index) => (item.type === 'header' ? [index] : []))}
      renderItem={({ item }) =>
        item.type === 'header' ? <SwitchGroupHeader group={item.group} /> : renderRow(item.mapping)
      }
    />
  );
}
