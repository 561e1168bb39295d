import { ReportsScreen } from '@/app/screens/reports/ReportsScreen';
import type { ScreenComponents } from '@/types/navigation';
import type { ReportRoutes } from '@/types/routes/reports';

export const REPORT_SCREENS: ScreenComponents<ReportRoutes> = { Reports: ReportsScreen };
