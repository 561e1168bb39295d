import { formatTimeAgo } from '@/lib/format/dates';
import { formatCount } from '@/lib/format/numbers';
import type { MappingState } from '@/types/entities';
import type { ScreenLink } from '@/types/navigation';
import type { ProjectOverview } from '@/types/projectOverview';

export interface CableReminder {
  state: MappingState;
  title: string;
  detail: string;
  link: ScreenLink;
}

/** Lists the groups of cables that were touched but are not yet verified, worst first. */
export function listCableReminders(
  { mappingCounts, oldestMovedAt }: ProjectOverview,
  now: Date,
): CableReminder[] {
  const reminders: CableReminder[] = [
    {
      state: 'failed',
      title: `${formatCount(mappingCounts.failed, 'cable')} failed verification`,
      detail: 'Retest, use another port or roll back',
      link: { screen: 'PortMap', params: { stateFilter: 'failed' } },
    },
    {
      state: 'rolled_back',
      title: `${formatCount(mappingCounts.rolled_back, 'cable is', 'cables are')} back on the old switch`,
      detail: 'Try again, or explain it at sign-off',
      link: { screen: 'PortMap', params: { stateFilter: 'rolled_back' } },
    },
    {
      state: 'moved',
      title: `${formatCount(mappingCounts.moved, 'cable waits', 'cables wait')} to be verified`,
      detail: oldestMovedAt ? `Oldest moved ${formatTimeAgo(oldestMovedAt, now)}` : '',
      link: { screen: 'VerificationQueue' },
    },
  ];
  return reminders.filter(({ state }) => mappingCounts[state] > 0);
}
