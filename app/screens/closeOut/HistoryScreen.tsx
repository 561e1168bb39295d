import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement } from 'react';

import { ChainStatusPanel } from '@/components/history/ChainStatusPanel';
import { EntryDetail } from '@/components/history/EntryDetail';
import { HistoryFilterBar } from '@/components/history/HistoryFilterBar';
import { HistoryList } from '@/components/history/HistoryList';
import { ProjectScreen } from '@/components/navigation/ProjectScreen';
import { AppText } from '@/components/ui/AppText';
import { EmptyState, NoResultsState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Flex';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { FixedBody } from '@/components/ui/ScreenBody';
import { SplitView } from '@/components/ui/SplitView';
import { useLayout } from '@/components/ui/useLayout';
import { useChainStatus } from '@/hooks/history/useChainStatus';
import { useHistoryFilter } from '@/hooks/history/useHistoryFilter';
import { useHistoryItems } from '@/hooks/history/useHistoryItems';
import { useOpenLink } from '@/hooks/useAppNavigation';
import { formatChainStatus } from '@/lib/format/auditText';
import type { HistoryItem } from '@/lib/format/historyList';
import { joinSummary } from '@/lib/format/recordLabels';
import type { HistoryFilter } from '@/types/history';
import type { ProjectRoutes, RouteProps } from '@/types/navigation';

function NoEntryPlaceholder({ isListLoaded }: { isListLoaded: boolean }): ReactElement {
  return (
    <Column isFlexible align="center" justify="center">
      {isListLoaded && <AppText tone="secondaryText">No entry to show</AppText>}
    </Column>
  );
}

export function HistoryScreen({ route }: RouteProps<'History'>): ReactElement {
  const record = route.params?.record;
  const openLink = useOpenLink();
  const { isWide, isShort } = useLayout();
  const { filter, isFiltered, setFilter, clearFilter } = useHistoryFilter(record !== undefined);
  const itemsQuery = useHistoryItems(filter, record?.id);
  const chainQuery = useChainStatus();
  const listRef = useRef<FlashListRef<HistoryItem>>(null);
  const [pressedSeq, setPressedSeq] = useState<number>();
  const selectedSeq = isWide ? (pressedSeq ?? itemsQuery.newestSeq) : undefined;
  const brokenAtSeq = chainQuery.data?.brokenAtSeq ?? null;
  // A short window has room for the panel only as a warning.
  const showsChainPanel = !isShort || brokenAtSeq !== null;

  function getEntryParams(seq: number): ProjectRoutes['HistoryEntry'] {
    const { searchWords } = itemsQuery;
    return { seq, recordId: record?.id, searchWords, isBroken: seq === brokenAtSeq };
  }

  function showEntry(seq: number): void {
    setPressedSeq(seq);
    if (!isWide) openLink({ screen: 'HistoryEntry', params: getEntryParams(seq) });
  }

  function changeFilter(nextFilter: HistoryFilter): void {
    setFilter(nextFilter);
    setPressedSeq(undefined);
    listRef.current?.scrollToTop();
  }

  const emptyState = isFiltered ? (
    <NoResultsState onClear={clearFilter} />
  ) : (
    <EmptyState
      icon="history"
      title="No entries"
      message="Each change you make is recorded here with its time and operator."
    />
  );

  // The pane stays without an entry, so that the search field keeps its width during typing.
  const detail =
    selectedSeq === undefined ? (
      <NoEntryPlaceholder isListLoaded={itemsQuery.data !== undefined} />
    ) : (
      <EntryDetail {...getEntryParams(selectedSeq)} />
    );

  return (
    <ProjectScreen
      title="History"
      summary={joinSummary([
        !showsChainPanel && chainQuery.data && formatChainStatus(chainQuery.data),
        record?.label ?? 'Every change, newest first',
      ])}
      helpTopicId="history"
    >
      <SplitView detail={detail}>
        <FixedBody>
          {showsChainPanel && <ChainStatusPanel query={chainQuery} onShowEntry={showEntry} />}
          <HistoryFilterBar filter={filter} onChange={changeFilter} />
          <QueryBoundary query={itemsQuery}>
            {(items) =>
              items.length === 0 ? (
                emptyState
              ) : (
                <HistoryList
                  query={itemsQuery}
                  listRef={listRef}
                  selectedSeq={selectedSeq}
                  brokenAtSeq={brokenAtSeq}
                  onEntryPress={showEntry}
                />
              )
            }
          </QueryBoundary>
        </FixedBody>
      </SplitView>
    </ProjectScreen>
  );
}
