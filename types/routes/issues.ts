import type { IssueDraft } from '@/lib/rules/issues';

import type { IssueTarget } from '../entities';

export type IssueRoutes = {
  Issues: undefined;
  IssueDetail: { issueId: string };
  /** Without `issueId`, creates an issue linked to `target`. `draft` restores an unsaved form. */
  IssueEditor: { issueId?: string; target?: IssueTarget; draft?: IssueDraft };
  Scan: undefined;
};
