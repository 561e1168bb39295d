import type { ReactElement } from 'react';

import { IssueDetails } from '@/components/issues/IssueDetails';
import { ProjectScreen } from '@/components/navigation/ProjectScreen';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { useIssue } from '@/hooks/issues/useIssue';
import { useIssueActions } from '@/hooks/issues/useIssueActions';
import { useProject } from '@/hooks/useProject';
import type { Issue } from '@/types/entities';
import type { RouteProps } from '@/types/navigation';

function LoadedIssueScreen({ issue }: { issue: Issue }): ReactElement {
  const project = useProject();
  const actions = useIssueActions(issue);
  return (
    <ProjectScreen
      title="Issue"
      summary={project.name}
      helpTopicId="issues"
      actions={actions ? [{ ...actions.editAction, display: 'pinned' }] : []}
      primaryAction={actions?.statusAction}
    >
      <IssueDetails issue={issue} />
    </ProjectScreen>
  );
}

export function IssueDetailScreen({ route }: RouteProps<'IssueDetail'>): ReactElement {
  const query = useIssue(route.params.issueId);
  return (
    <QueryScreen title="Issue" query={query}>
      {(issue) => <LoadedIssueScreen issue={issue} />}
    </QueryScreen>
  );
}
