import type { ReactElement } from 'react';

import { NoResultsState } from '@/components/ui/EmptyState';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { FixedBody } from '@/components/ui/ScreenBody';
import { SplitView } from '@/components/ui/SplitView';
import { useLayout } from '@/components/ui/useLayout';
import { VirtualList } from '@/components/ui/VirtualList';
import { useActiveRow } from '@/hooks/useActiveRow';
import { useOpenLink } from '@/hooks/useAppNavigation';
import { usePagedProjectQuery } from '@/hooks/useProjectQuery';
import { useSessionFilter } from '@/hooks/useSessionFilter';
import { listIssues, type IssueCounts, type IssueFilter } from '@/lib/queries/issues';
import type { Issue } from '@/types/entities';

import { IssueFilters } from './IssueFilters';
import { IssuePane } from './IssuePane';
import { IssueRow } from './IssueRow';

const EMPTY_FILTER: IssueFilter = {};

/** The filters and the list, with the selected issue beside them in a wide layout. */
export function IssueList({ counts }: { counts: IssueCounts }): ReactElement {
  const openLink = useOpenLink();
  const { isWide } = useLayout();
  const [filter, setFilter] = useSessionFilter('issues', EMPTY_FILTER);
  const query = usePagedProjectQuery(['issues', filter], (database, projectId, page) =>
    listIssues(database, projectId, filter, page),
  );
  const [selectedId, setSelectedId] = useActiveRow(query, filter);

  function openIssue(issueId: string): void {
    setSelectedId(issueId);
    if (!isWide) openLink({ screen: 'IssueDetail', params: { issueId } });
  }

  function renderIssues(issues: Issue[]): ReactElement {
    if (issues.length === 0) return <NoResultsState onClear={() => setFilter(EMPTY_FILTER)} />;
    return (
      <VirtualList
        data={issues}
        keyExtractor={(issue) => issue.id}
        onEndReached={query.loadNextPage}
        renderItem={({ item: issue }) => (
          <IssueRow
            issue={issue}
            isSelected={isWide && issue.id === selectedId}
            onPress={() => openIssue(issue.id)}
          />
        )}
      />
    );
  }

  return (
    <SplitView detail={selectedId === null ? null : <IssuePane issueId={selectedId} />}>
      <FixedBody>
        <IssueFilters filter={filter} counts={counts} onChange={setFilter} />
        <QueryBoundary query={query}>{renderIssues}</QueryBoundary>
      </FixedBody>
    </SplitView>
  );
}
