import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Divider';
import { Row } from '@/components/ui/Flex';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { SPACING } from '@/constants/dimensions';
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
        <>
          <Divider />
          <Row style={styles.actions}>
            <Button {...actions.editAction} isLarge />
            <Button {...actions.statusAction} variant="filled" isLarge isFlexible />
          </Row>
        </>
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

const styles = StyleSheet.create({ actions: { padding: SPACING.lg } });
