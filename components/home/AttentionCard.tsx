import type { ReactElement } from 'react';

import { FindingRow } from '@/components/comparison/FindingRow';
import { IssueSeverityBadge } from '@/components/issues/IssueBadges';
import { MappingStateBadge } from '@/components/mappings/MappingStateBadge';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { ISSUE_SEVERITY_APPEARANCE, MAPPING_STATE_APPEARANCE } from '@/constants/appearance';
import { ISSUE_SEVERITY_LABELS } from '@/constants/labels';
import { useComparison } from '@/hooks/comparison/useComparison';
import { useOpenLink } from '@/hooks/useAppNavigation';
import { useNow } from '@/hooks/useNow';
import { useProjectQuery } from '@/hooks/useProjectQuery';
import { formatTimeAgo } from '@/lib/format/dates';
import { joinSummary } from '@/lib/format/recordLabels';
import { listIssues } from '@/lib/queries/issues';
import { listCableReminders } from '@/lib/rules/cableReminders';
import type { ProjectOverview } from '@/types/projectOverview';

/** Issues and findings beyond this count are reached through their tiles. */
const MAX_ROWS_PER_KIND = 3;

/** The worst open issues, the cables that need a decision, and the worst findings. */
export function AttentionCard({ overview }: { overview: ProjectOverview }): ReactElement | null {
  const openLink = useOpenLink();
  const now = useNow();
  const issuesQuery = useProjectQuery(['worstOpenIssues'], (database, projectId) =>
    listIssues(database, projectId, { status: 'open' }, { offset: 0, limit: MAX_ROWS_PER_KIND }),
  );
  const issues = issuesQuery.data ?? [];
  const reminders = listCableReminders(overview, now);
  const worstFindings = useComparison().data?.findings.slice(0, MAX_ROWS_PER_KIND) ?? [];
  const findings = worstFindings.filter((finding) => finding.severity !== 'note');
  if (issues.length + reminders.length + findings.length === 0) return null;

  return (
    <Card title="Needs attention">
      {issues.map(({ id, title, severity, targetLabel, createdAt }) => (
        <ListRow
          key={id}
          isMultiline
          hasChevron
          title={title}
          subtitle={joinSummary([targetLabel, formatTimeAgo(createdAt, now)])}
          stripeTone={ISSUE_SEVERITY_APPEARANCE[severity].tone}
          trailing={<IssueSeverityBadge severity={severity} />}
          accessibilityHint={`${ISSUE_SEVERITY_LABELS[severity]} issue`}
          onPress={() => openLink({ screen: 'IssueDetail', params: { issueId: id } })}
        />
      ))}
      {reminders.map(({ state, title, detail, link }) => (
        <ListRow
          key={state}
          isMultiline
          hasChevron
          title={title}
          subtitle={detail}
          stripeTone={MAPPING_STATE_APPEARANCE[state].tone}
          trailing={<MappingStateBadge state={state} />}
          onPress={() => openLink(link)}
        />
      ))}
      {findings.map((finding, index) => (
        <FindingRow key={index} finding={finding} />
      ))}
    </Card>
  );
}
