import type { ScreenComponents } from '@/types/navigation';
import type { IssueRoutes } from '@/types/routes/issues';

export const ISSUE_SCREENS: ScreenComponents<IssueRoutes> = {};
