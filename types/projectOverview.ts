import type { MappingCounts } from '@/lib/rules/progress';

import type { IsoDateTime } from './entities';

/** The counts that Home and the drawer show. */
export interface ProjectOverview {
  mappingCounts: MappingCounts;
  deviceCount: number;
  currentSwitchCount: number;
  targetSwitchCount: number;
  switchCount: number;
  panelCount: number;
  rackCount: number;
  stepCount: number;
  doneStepCount: number;
  openIssueCount: number;
  openCriticalIssueCount: number;
  auditEntryCount: number;
  /** When the longest-waiting unverified cable was moved. */
  oldestMovedAt: IsoDateTime | null;
}
