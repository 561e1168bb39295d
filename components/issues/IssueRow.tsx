import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/Flex';
import { ListRow } from '@/components/ui/ListRow';
import { ISSUE_SEVERITY_APPEARANCE } from '@/constants/appearance';
import { SPACING } from '@/constants/dimensions';
import { ISSUE_SEVERITY_LABELS, ISSUE_STATUS_LABELS } from '@/constants/labels';
import { formatDateTime } from '@/lib/format/dates';
import { joinSummary } from '@/lib/format/recordLabels';
import type { Issue } from '@/types/entities';

import { IssueSeverityBadge, IssueStatusBadge } from './IssueBadges';

interface IssueRowProps {
  issue: Issue;
  /** For a list on the target's own screen. */
  isTargetHidden?: boolean;
  isSelected?: boolean;
  onPress: () => void;
}

export function IssueRow({
  issue,
  isTargetHidden,
  isSelected,
  onPress,
}: IssueRowProps): ReactElement {
  const { title, severity, status } = issue;
  const isResolved = status === 'resolved';
  return (
    <ListRow
      isMultiline
      title={title}
      subtitle={joinSummary([
        !isTargetHidden && issue.targetLabel,
        formatDateTime(issue.createdAt),
      ])}
      accessibilityLabel={`${title}, ${ISSUE_SEVERITY_LABELS[severity]}, ${ISSUE_STATUS_LABELS[status]}`}
      stripeTone={isResolved ? 'success' : ISSUE_SEVERITY_APPEARANCE[severity].tone}
      trailing={
        <Column gap="xs" align="flex-end" style={styles.badges}>
          <IssueSeverityBadge severity={severity} />
          <IssueStatusBadge status={status} />
        </Column>
      }
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ badges: { paddingVertical: SPACING.sm } });
