import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { ISSUE_SEVERITY_APPEARANCE, type Appearance } from '@/constants/appearance';
import { ISSUE_SEVERITY_LABELS, ISSUE_STATUS_LABELS } from '@/constants/labels';
import type { IssueSeverity, IssueStatus } from '@/types/entities';

const ISSUE_STATUS_APPEARANCE: Record<IssueStatus, Appearance> = {
  open: { tone: 'text', icon: 'circle-outline' },
  resolved: { tone: 'success', icon: 'check' },
};

export function IssueSeverityBadge({ severity }: { severity: IssueSeverity }): ReactElement {
  return <Badge label={ISSUE_SEVERITY_LABELS[severity]} {...ISSUE_SEVERITY_APPEARANCE[severity]} />;
}

export function IssueStatusBadge({ status }: { status: IssueStatus }): ReactElement {
  return <Badge label={ISSUE_STATUS_LABELS[status]} {...ISSUE_STATUS_APPEARANCE[status]} />;
}
