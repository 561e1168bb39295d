import type { ReactElement } from 'react';

import { IssueForm } from '@/components/issues/IssueForm';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { useProjectQuery } from '@/hooks/useProjectQuery';
import { getIssue } from '@/lib/queries/issues';
import { getIssueTarget, type IssueDraft } from '@/lib/rules/issues';
import type { Issue } from '@/types/entities';
import type { RouteProps } from '@/types/navigation';

const NEW_ISSUE_VALUES: IssueDraft = {
  title: '',
  description: '',
  severity: 'medium',
  target: null,
  photoUris: [],
};

function getFormValues(issue: Issue): IssueDraft {
  return {
    title: issue.title,
    description: issue.description ?? '',
    severity: issue.severity,
    target: getIssueTarget(issue),
    photoUris: [],
  };
}

interface ExistingIssueEditorProps {
  issueId: string;
  draft: IssueDraft | undefined;
}

function ExistingIssueEditor({ issueId, draft }: ExistingIssueEditorProps): ReactElement {
  const query = useProjectQuery(['issueEditor', issueId], (database, projectId) =>
    getIssue(database, projectId, issueId),
  );
  return (
    <QueryScreen title="Edit issue" query={query}>
      {(issue) => (
        <IssueForm issueId={issueId} initialValues={getFormValues(issue)} restoredDraft={draft} />
      )}
    </QueryScreen>
  );
}

export function IssueEditorScreen({ route }: RouteProps<'IssueEditor'>): ReactElement {
  const { issueId, target = null, draft } = route.params;
  return issueId ? (
    <ExistingIssueEditor issueId={issueId} draft={draft} />
  ) : (
    <IssueForm initialValues={{ ...NEW_ISSUE_VALUES, target }} restoredDraft={draft} />
  );
}
