import type { ReactElement } from 'react';

import { FindingRow } from '@/components/comparison/FindingRow';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useLayout } from '@/components/ui/useLayout';
import {
  ISSUE_SEVERITY_APPEARANCE,
  MAPPING_STATE_APPEARANCE,
  type Appearance,
} from '@/constants/appearance';
import { ISSUE_SEVERITY_LABELS, MAPPING_STATE_LABELS } from '@/constants/labels';
import { useComparison } from '@/hooks/comparison/useComparison';
import { useOpenLink } from '@/hooks/useAppNavigation';
import { useNow } from '@/hooks/useNow';
import { useProjectQuery } from '@/hooks/useProjectQuery';
import { formatTimeAgo } from '@/lib/format/dates';
import { joinSummary } from '@/lib/format/recordLabels';
import { listIssues } from '@/lib/queries/issues';
import { listCableReminders } from '@/lib/rules/cableReminders';
import type { ScreenLink } from '@/types/navigation';
import type { ProjectOverview } from '@/types/projectOverview';

/** Issues and findings beyond this count are reached through their tiles. */
const MAX_ROWS_PER_KIND = 3;

interface AttentionRowProps {
  title: string;
  detail: string;
  /** A phone shows only its icon. */
  badge: Appearance & { label: string };
  link: ScreenLink;
}

function AttentionRow({ title, detail, badge, link }: AttentionRowProps): ReactElement {
  const openLink = useOpenLink();
  const { isPhone } = useLayout();
  return (
    <ListRow
      isMultiline
      hasChevron
      title={title}
      subtitle={detail}
      accessibilityHint={badge.label}
      stripeTone={badge.tone}
      leading={isPhone && <Icon name={badge.icon} tone={badge.tone} />}
      trailing={!isPhone && <Badge {...badge} />}
      onPress={() => openLink(link)}
    />
  );
}

/** The worst open issues, the cables that need a decision, and the worst findings. */
export function AttentionCard({ overview }: { overview: ProjectOverview }): ReactElement | null {
  const { isPhone } = useLayout();
  const now = useNow();
  const issuesQuery = useProjectQuery(['worstOpenIssues'], (database, projectId) =>
    listIssues(database, projectId, { status: 'open' }, { offset: 0, limit: MAX_ROWS_PER_KIND }),
  );
  const comparisonQuery = useComparison();
  const error = issuesQuery.error ?? comparisonQuery.error;
  if (error) {
    return (
      <ErrorNotice
        error={error}
        onRetry={() => Promise.all([issuesQuery.refetch(), comparisonQuery.refetch()])}
      />
    );
  }

  const issues = issuesQuery.data ?? [];
  const reminders = listCableReminders(overview, now);
  const worstFindings = comparisonQuery.data?.findings.slice(0, MAX_ROWS_PER_KIND) ?? [];
  const findings = worstFindings.filter((finding) => finding.severity !== 'note');
  if (issues.length + reminders.length + findings.length === 0) return null;

  return (
    <Card title="Needs attention">
      {issues.map(({ id, title, severity, targetLabel, createdAt }) => (
        <AttentionRow
          key={id}
          title={title}
          detail={joinSummary([
            isPhone && ISSUE_SEVERITY_LABELS[severity],
            targetLabel,
            formatTimeAgo(createdAt, now),
          ])}
          badge={{ label: ISSUE_SEVERITY_LABELS[severity], ...ISSUE_SEVERITY_APPEARANCE[severity] }}
          link={{ screen: 'IssueDetail', params: { issueId: id } }}
        />
      ))}
      {reminders.map(({ state, ...reminder }) => (
        <AttentionRow
          key={state}
          {...reminder}
          badge={{ label: MAPPING_STATE_LABELS[state], ...MAPPING_STATE_APPEARANCE[state] }}
        />
      ))}
      {findings.map((finding, index) => (
        <FindingRow key={index} finding={finding} />
      ))}
    </Card>
  );
}
