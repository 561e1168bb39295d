import type { Verdict } from '@/types/entities';
import type { VerdictOutcome } from '@/types/verification';

import type { Appearance } from './appearance';
import type { Tone } from './palette';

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

export const OUTCOME_APPEARANCE: Record<VerdictOutcome, { label: string; tone: Tone }> = {
  fault: { label: 'Faults', tone: 'danger' },
  undecided: { label: 'Undecided', tone: 'warning' },
  not_moved: { label: 'Not moved', tone: 'info' },
  accepted: { label: 'Already verified', tone: 'accent' },
  passed: { label: 'Passed', tone: 'success' },
};

/** What a person can do about a verdict that leaves the decision to them. */
export const UNDECIDED_VERDICT_ADVICE: Partial<Record<Verdict, string>> = {
  not_in_output: 'Copy the whole status table and check again.',
  baseline_link_down: 'Pass it if the cable is seated. The device may be switched off.',
  mac_not_learned: 'Wake or ping the device, then check again.',
  link_only: 'Pass it if the cable label matches the plan.',
  passed: 'Passing it also marks it moved.',
};
