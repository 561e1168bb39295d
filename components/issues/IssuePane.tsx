import type { ReactElement } from 'react';

import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Flex';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { useIssue } from '@/hooks/issues/useIssue';
import { useIssueActions } from '@/hooks/issues/useIssueActions';
import type { Issue } from '@/types/entities';

import { IssueDetails } from './IssueDetails';

function LoadedIssuePane({ issue }: { issue: Issue }): ReactElement {
  const actions = useIssueActions(issue);
  return (
    <>
      <IssueDetails key={issue.id} issue={issue} />
      {actions && (
        <BottomBar isInPane>
          <Row>
            <Button {...actions.editAction} isLarge />
            <Button {...actions.statusAction} variant="filled" isLarge isFlexible />
          </Row>
        </BottomBar>
      )}
    </>
  );
}

export function IssuePane({ issueId }: { issueId: string }): ReactElement {
  const query = useIssue(issueId);
  return (
    <QueryBoundary query={query}>{(issue) => <LoadedIssuePane issue={issue} />}</QueryBoundary>
  );
}
