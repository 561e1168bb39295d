import { useRef, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { NoResultsState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Flex';
import { SearchField } from '@/components/ui/forms/SearchField';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { FixedBody } from '@/components/ui/ScreenBody';
import { SplitView } from '@/components/ui/SplitView';
import { useLayout } from '@/components/ui/useLayout';
import { BORDER_WIDTH, SPACING } from '@/constants/dimensions';
import { useActiveMapping } from '@/hooks/mappings/useActiveMapping';
import { useOpenLink } from '@/hooks/useAppNavigation';
import { usePagedProjectQuery } from '@/hooks/useProjectQuery';
import type { Selection } from '@/hooks/useSelection';
import { listPortMapRows, type PortMapRow } from '@/lib/queries/portMap';
import { EMPTY_MAPPING_FILTER, type MappingFilter } from '@/lib/rules/mappingSearch';
import type { MappingCounts } from '@/lib/rules/progress';
import type { PortStatus } from '@/types/portStatus';

import { MappingDetailPane } from '../detail/MappingDetailPane';
import { MappingFaceplates } from '../MappingFaceplates';
import type { MappingListHandle } from './MappingList';
import { PortMapFilters } from './PortMapFilters';
import { PortMapTable } from './PortMapTable';

/** In a shorter window the faceplates would leave the table only a few rows. */
const FACEPLATES_MIN_WINDOW_HEIGHT = 700;

interface PortMapBrowserProps {
  counts: MappingCounts | undefined;
  filter: MappingFilter;
  onFilterChange: (filter: MappingFilter) => void;
  /** The search field replaces the faceplates, so that results stay above the keyboard. */
  isSearching: boolean;
  selection: Selection;
}

/** The faceplates, filters and table of the port map, beside the detail pane where it fits. */
export function PortMapBrowser({
  counts,
  filter,
  onFilterChange,
  isSearching,
  selection,
}: PortMapBrowserProps): ReactElement {
  const openLink = useOpenLink();
  const { isPhone, isWide, isShort } = useLayout();
  const { height } = useWindowDimensions();
  const listRef = useRef<MappingListHandle>(null);
  const rowsQuery = usePagedProjectQuery(['portMapRows', filter], (database, projectId, page) =>
    listPortMapRows(database, projectId, filter, page),
  );
  const hasLoaded = counts !== undefined || rowsQuery.data !== undefined;
  const isTablet = !isPhone && !isShort;
  const hasFaceplates = isTablet && !isSearching && height >= FACEPLATES_MIN_WINDOW_HEIGHT;
  const { activeMappingId, setActiveMappingId, detailQuery } = useActiveMapping(
    rowsQuery,
    filter,
    isTablet,
  );

  function changeFilter(nextFilter: MappingFilter): void {
    onFilterChange(nextFilter);
    listRef.current?.scrollToTop();
  }

  function openMapping({ id: mappingId }: PortMapRow): void {
    setActiveMappingId(mappingId);
    if (!isWide) openLink({ screen: 'MappingDetail', params: { mappingId } });
  }

  function revealPort({ mappingId }: PortStatus): void {
    if (mappingId === null) return;
    setActiveMappingId(mappingId);
    listRef.current?.scrollToMapping(mappingId);
  }

  const detailPane = (
    <QueryBoundary query={detailQuery}>
      {(detail) => <MappingDetailPane detail={detail} hasActions={!selection.isSelecting} />}
    </QueryBoundary>
  );

  return (
    <SplitView detail={activeMappingId === null ? null : detailPane}>
      <FixedBody>
        {isSearching && (
          <SearchField
            label="Search ports"
            placeholder="Port, description, cable or MAC"
            value={filter.searchText}
            autoFocus={filter.searchText === ''}
            onChangeText={(searchText) => changeFilter({ ...filter, searchText })}
          />
        )}
        {hasFaceplates && activeMappingId !== null && !detailQuery.error && (
          <MappingFaceplates detail={detailQuery.data} onPortPress={revealPort} />
        )}
        {hasLoaded && <PortMapFilters counts={counts} filter={filter} onChange={changeFilter} />}
        <Column isFlexible style={isPhone && styles.edgeToEdge}>
          <QueryBoundary query={rowsQuery}>
            {(mappings) =>
              mappings.length === 0 ? (
                <NoResultsState onClear={() => onFilterChange(EMPTY_MAPPING_FILTER)} />
              ) : (
                <PortMapTable
                  mappings={mappings}
                  handleRef={listRef}
                  onEndReached={rowsQuery.loadNextPage}
                  activeMappingId={isTablet ? activeMappingId : null}
                  selection={selection}
                  onOpen={openMapping}
                />
              )
            }
          </QueryBoundary>
        </Column>
      </FixedBody>
    </SplitView>
  );
}

const EDGE_OFFSET = -(SPACING.md + BORDER_WIDTH);

const styles = StyleSheet.create({
  edgeToEdge: { marginHorizontal: EDGE_OFFSET, marginBottom: EDGE_OFFSET },
});
