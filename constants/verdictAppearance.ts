import type { Verdict } from '@/types/entities';

import type { Appearance } from './appearance';

export const VERDICT_APPEARANCE: Record<Verdict, Appearance> = {
  not_in_output: { tone: 'warning', icon: 'text-search' },
  port_mismatch: { tone: 'danger', icon: 'shuffle-variant' },
  baseline_link_down: { tone: 'warning', icon: 'sleep' },
  link_down: { tone: 'danger', icon: 'lan-disconnect' },
  vlan_mismatch: { tone: 'danger', icon: 'tag-off-outline' },
  speed_downgrade: { tone: 'danger', icon: 'speedometer-slow' },
  mac_not_learned: { tone: 'warning', icon: 'eye-off-outline' },
  link_only: { tone: 'warning', icon: 'help-network-outline' },
  passed: { tone: 'success', icon: 'check' },
};
