import type { IssueTarget } from '../entities';

export type IssueRoutes = {
  Issues: undefined;
  IssueDetail: { issueId: string };
  /** Without `issueId`, creates an issue linked to `target`. */
  IssueEditor: { issueId?: string; target?: IssueTarget };
  Scan: undefined;
};
