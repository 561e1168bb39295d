import type { FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';

import { Button } from '@/components/ui/Button';
import { GroupHeading } from '@/components/ui/GroupHeading';
import { useLayout } from '@/components/ui/useLayout';
import { VirtualList } from '@/components/ui/VirtualList';
import type { HistoryItemsQuery } from '@/hooks/history/useHistoryItems';
import type { HistoryItem } from '@/lib/format/historyList';
import { createExcerpt } from '@/lib/format/searchMatches';

import { EntryRow } from './EntryRow';
import { RecordRow } from './RecordRow';

interface HistoryListProps {
  query: HistoryItemsQuery;
  listRef: Ref<FlashListRef<HistoryItem>>;
  selectedSeq: number | undefined;
  brokenAtSeq: number | null;
  onEntryPress: (seq: number) => void;
}

export function HistoryList({
  query,
  listRef,
  selectedSeq,
  brokenAtSeq,
  onEntryPress,
}: HistoryListProps): ReactElement {
  const { isPhone } = useLayout();
  const { searchWords } = query;

  function renderItem({ item }: { item: HistoryItem }): ReactElement {
    switch (item.type) {
      case 'heading':
        return <GroupHeading title={item.title} />;
      case 'note':
        return (
          <RecordRow
            record={item.match}
            description={item.match.text && createExcerpt(item.match.text, searchWords)}
            searchWords={searchWords}
          />
        );
      case 'more_notes':
        return (
          <Button variant="text" label="More notes and issues" onPress={query.showMoreNotes} />
        );
      case 'entry':
        return (
          <EntryRow
            entry={item.entry}
            searchWords={searchWords}
            isCompact={isPhone}
            isSelected={item.entry.seq === selectedSeq}
            isBroken={item.entry.seq === brokenAtSeq}
            onPress={() => onEntryPress(item.entry.seq)}
          />
        );
    }
  }

  return (
    <VirtualList
      listRef={listRef}
      data={query.data}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      onEndReached={query.loadNextPage}
    />
  );
}
