import type { Device, LinkState, Mapping, Verdict } from './entities';
import type { MappingEnds } from './mappingRow';
import type { SwitchOutput } from './switchOutput';

/** A mapping with what is known of its source before the move. Port keys are normalized labels. */
export interface PlannedMapping
  extends
    MappingEnds,
    Pick<Mapping, 'id' | 'destPortId' | 'state' | 'verdict' | 'verdictEvidence'> {
  sourcePortKey: string;
  destDeviceId: string | null;
  destPortKey: string | null;
  /** The endpoint of the cable path, else the source port's description. */
  endpointName: string | null;
  /** The destination's planned VLAN, else the source's baseline VLAN, else its recorded VLAN. */
  expectedVlan: string | null;
  baselineLinkState: LinkState | null;
  baselineSpeed: string | null;
  baselineMacAddresses: string[];
}

/** Everything that switch output is compared with. */
export interface VerificationPlan {
  switches: Pick<Device, 'id' | 'name' | 'role'>[];
  targetUplinks: { deviceId: string; labelKey: string }[];
  /** Includes unmapped ports, whose endpoints can turn up on a target switch too. */
  mappings: PlannedMapping[];
}

/** Switch output and the target switch that it came from. */
export interface TargetOutput {
  deviceId: string;
  deviceName: string;
  output: SwitchOutput;
}

/** Why a mapping is a `port_mismatch`. A port on another switch is named with that switch. */
export type Miswiring =
  | { kind: 'on_other_port'; otherPort: string }
  | { kind: 'swapped'; otherPort: string; otherEndpoint: string }
  /** `otherPort` is where the other endpoint belongs; null when it is not planned to move. */
  | { kind: 'destination_taken'; otherPort: string | null; otherEndpoint: string };

/** The values that a verdict compared. Stored as JSON in `Mapping.verdictEvidence`. */
export interface VerdictEvidence {
  endpoint: string;
  portLabel: string;
  baselineLinkState: LinkState | null;
  /** Null when the output has no status line for the destination. */
  linkState: LinkState | null;
  expectedVlan: string | null;
  vlan: string | null;
  /** Null unless the source was up at a known speed. */
  baselineSpeedMbps: number | null;
  speedMbps: number | null;
  baselineMacCount: number;
  /** Baseline addresses on the destination; null when the output has no MAC table. */
  matchedMacCount: number | null;
  /** The first of the matched addresses, or the address that revealed the miswiring. */
  macAddress: string | null;
  miswiring: Miswiring | null;
}

export interface VerdictResult {
  mapping: PlannedMapping;
  verdict: Verdict;
  evidence: VerdictEvidence;
}

/** Worst first. `accepted` is an undecided verdict on a mapping that a person has passed. */
export const VERDICT_OUTCOMES = ['fault', 'undecided', 'not_moved', 'accepted', 'passed'] as const;
export type VerdictOutcome = (typeof VERDICT_OUTCOMES)[number];
export type ResultsByOutcome = Record<VerdictOutcome, VerdictResult[]>;

export interface VerdictEffectCounts {
  verifiedCount: number;
  failedCount: number;
  /** Mappings that keep their state and get new evidence. */
  recordedCount: number;
}

/** A terminal log that was accepted for checking. */
export interface SwitchCheck {
  targetOutputs: TargetOutput[];
  /** Why other outputs of the same log are left out. */
  warnings: string[];
  readAt: Date;
}
