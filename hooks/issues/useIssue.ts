import type { UseQueryResult } from '@tanstack/react-query';

import { getIssue } from '@/lib/queries/issues';
import type { Issue } from '@/types/entities';

import { useProjectQuery } from '../useProjectQuery';

export function useIssue(issueId: string): UseQueryResult<Issue> {
  return useProjectQuery(
    ['issue', issueId],
    (database, projectId) => getIssue(database, projectId, issueId),
    { keepsPreviousData: true },
  );
}
