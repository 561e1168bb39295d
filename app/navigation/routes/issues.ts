import type { ScreenComponents } from '@/types/navigation';
import type { IssueRoutes } from '@/types/routes/issues';

import { IssueDetailScreen } from '../../screens/issues/IssueDetailScreen';
import { IssueEditorScreen } from '../../screens/issues/IssueEditorScreen';
import { IssuesScreen } from '../../screens/issues/IssuesScreen';
import { ScanScreen } from '../../screens/scan/ScanScreen';

export const ISSUE_SCREENS: ScreenComponents<IssueRoutes> = {
  Issues: IssuesScreen,
  IssueDetail: IssueDetailScreen,
  IssueEditor: IssueEditorScreen,
  Scan: ScanScreen,
};
