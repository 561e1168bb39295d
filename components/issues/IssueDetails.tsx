import type { ReactElement } from 'react';

import { RecordHistory } from '@/components/history/RecordHistory';
import { PhotoStrip } from '@/components/photos/PhotoStrip';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { Column, Row } from '@/components/ui/Flex';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { ScrollBody } from '@/components/ui/ScreenBody';
import { ISSUE_TARGETS } from '@/constants/issueTargets';
import { useOpenLink } from '@/hooks/useAppNavigation';
import { formatDateTime } from '@/lib/format/dates';
import { joinSummary } from '@/lib/format/recordLabels';
import { createDetailLink } from '@/lib/rules/detailLinks';
import { getIssueTarget } from '@/lib/rules/issues';
import type { Issue } from '@/types/entities';

import { IssueSeverityBadge, IssueStatusBadge } from './IssueBadges';

function TargetCard({ issue }: { issue: Issue }): ReactElement | null {
  const openLink = useOpenLink();
  if (issue.targetType === 'none') return null;
  const target = getIssueTarget(issue);
  const { label, icon } = ISSUE_TARGETS[issue.targetType];
  return (
    <Card>
      <ListRow
        isMultiline
        title={issue.targetLabel}
        subtitle={joinSummary([`Linked ${label.toLowerCase()}`, !target && 'Deleted'])}
        isTitleMonospace={issue.targetType !== 'step'}
        leading={<IconTile icon={icon} />}
        hasChevron={target !== null}
        onPress={
          target ? () => openLink(createDetailLink(target.targetType, target.targetId)) : undefined
        }
      />
    </Card>
  );
}

/** The scrolling content of the issue screen and of the pane beside the list. */
export function IssueDetails({ issue }: { issue: Issue }): ReactElement {
  const { description, downgradedAt, resolvedAt } = issue;
  return (
    <ScrollBody isNarrow>
      <Column gap="sm">
        <Row isWrapping>
          <IssueSeverityBadge severity={issue.severity} />
          <IssueStatusBadge status={issue.status} />
        </Row>
        <AppText selectable variant="title" role="heading" aria-level={2}>
          {issue.title}
        </AppText>
        {description !== null && <AppText selectable>{description}</AppText>}
      </Column>
      <TargetCard issue={issue} />
      <PhotoStrip owner={{ ownerType: 'issue', ownerId: issue.id }} />
      <Card>
        <DetailRow label="Added" value={formatDateTime(issue.createdAt)} />
        {downgradedAt !== null && (
          <DetailRow label="Lowered from critical" value={formatDateTime(downgradedAt)} />
        )}
        {resolvedAt !== null && <DetailRow label="Resolved" value={formatDateTime(resolvedAt)} />}
      </Card>
      <RecordHistory record={{ id: issue.id, label: issue.title }} />
    </ScrollBody>
  );
}
