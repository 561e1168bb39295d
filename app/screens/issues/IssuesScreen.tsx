import type { ReactElement } from 'react';

import { IssueList } from '@/components/issues/IssueList';
import { ProjectScreen } from '@/components/navigation/ProjectScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { useIsReadOnly } from '@/hooks/useProject';
import { useProjectQuery } from '@/hooks/useProjectQuery';
import { formatNumber } from '@/lib/format/numbers';
import { joinSummary } from '@/lib/format/recordLabels';
import { getIssueCounts, type IssueCounts } from '@/lib/queries/issues';
import type { RouteProps } from '@/types/navigation';
import type { Action } from '@/types/ui';

function formatIssueSummary(counts: IssueCounts): string {
  if (counts.open === 0) return 'None open';
  return joinSummary([
    `${formatNumber(counts.open)} open`,
    counts.openCritical > 0 && `${formatNumber(counts.openCritical)} critical`,
  ]);
}

export function IssuesScreen({ navigation }: RouteProps<'Issues'>): ReactElement {
  const isReadOnly = useIsReadOnly();
  const query = useProjectQuery(['issueCounts'], getIssueCounts);
  const hasIssues = query.data !== undefined && query.data.open + query.data.resolved > 0;
  const addAction: Action = {
    label: 'Add issue',
    icon: 'plus',
    onPress: () => navigation.navigate('IssueEditor', {}),
  };

  const emptyState = (
    <EmptyState
      icon="alert-outline"
      title="No issues"
      message={
        isReadOnly
          ? 'No issue was recorded in this project.'
          : 'Record a damaged cable, a dead port or anything else that needs attention, with photos.'
      }
      actions={isReadOnly ? [] : [addAction]}
    />
  );

  return (
    <ProjectScreen
      title="Issues"
      summary={query.data ? formatIssueSummary(query.data) : 'What needs attention'}
      helpTopicId="issues"
      primaryAction={hasIssues && !isReadOnly ? addAction : null}
    >
      <QueryBoundary query={query}>
        {(counts) => (hasIssues ? <IssueList counts={counts} /> : emptyState)}
      </QueryBoundary>
    </ProjectScreen>
  );
}
