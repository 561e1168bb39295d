import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { SPACING } from '@/constants/dimensions';
import { useOpenLink } from '@/hooks/useAppNavigation';
import { useIsReadOnly } from '@/hooks/useProject';
import { useProjectQuery } from '@/hooks/useProjectQuery';
import { listIssues } from '@/lib/queries/issues';
import type { Issue, IssueTarget } from '@/types/entities';

import { IssueRow } from './IssueRow';

function LinkedIssueRows({ issues }: { issues: readonly Issue[] }): ReactElement {
  const openLink = useOpenLink();
  if (issues.length === 0) {
    return (
      <AppText variant="secondary" style={styles.emptyText}>
        No issues.
      </AppText>
    );
  }
  return (
    <>
      {issues.map((issue, index) => (
        <Fragment key={issue.id}>
          {index > 0 && <Divider />}
          <IssueRow
            isTargetHidden
            issue={issue}
            onPress={() => openLink({ screen: 'IssueDetail', params: { issueId: issue.id } })}
          />
        </Fragment>
      ))}
    </>
  );
}

/** A card with the issues of a mapping, device or step. */
export function LinkedIssues({ target }: { target: IssueTarget }): ReactElement {
  const openLink = useOpenLink();
  const isReadOnly = useIsReadOnly();
  const query = useProjectQuery(['linkedIssues', target.targetId], (database, projectId) =>
    listIssues(database, projectId, { targetId: target.targetId }),
  );
  const addLink = {
    label: 'Add issue',
    onPress: () => openLink({ screen: 'IssueEditor', params: { target } }),
  };
  return (
    <Card title="Issues" link={isReadOnly ? undefined : addLink}>
      <QueryBoundary query={query}>{(issues) => <LinkedIssueRows issues={issues} />}</QueryBoundary>
    </Card>
  );
}

const styles = StyleSheet.create({
  emptyText: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
