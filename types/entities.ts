/** The stored records. Each interface is one row of its table. */

/** A UTC instant as returned by `Date.prototype.toISOString`. */
export type IsoDateTime = string;

export const PROJECT_STATUSES = ['planning', 'in_cutover', 'signed_off'] as const;
export type ProjectStatus = (typeof PROJECT_STATUSES)[number];

export interface Project {
  id: string;
  name: string;
  site: string | null;
  windowStart: IsoDateTime | null;
  windowEnd: IsoDateTime | null;
  operatorName: string;
  status: ProjectStatus;
  archived: boolean;
  createdAt: IsoDateTime;
  cutoverStartedAt: IsoDateTime | null;
  signedBy: string | null;
  signedAt: IsoDateTime | null;
  overrideReason: string | null;
  auditHeadSeq: number;
  auditHeadHash: string;
}

/** A project without its audit head, which changes on every write. */
export type ProjectDetails = Omit<Project, 'auditHeadSeq' | 'auditHeadHash'>;

export const DEVICE_TYPES = ['switch', 'patch_panel', 'endpoint'] as const;
export type DeviceType = (typeof DEVICE_TYPES)[number];

export const DEVICE_ROLES = ['current', 'target', 'none'] as const;
export type DeviceRole = (typeof DEVICE_ROLES)[number];

export interface Device {
  id: string;
  projectId: string;
  type: DeviceType;
  /** `none` for every type but `switch`. */
  role: DeviceRole;
  name: string;
  /** Case-folded `name`; unique in the project. */
  nameKey: string;
  sortKey: string;
  model: string | null;
  rack: string | null;
  /** The lowest U that the device occupies. */
  uPosition: number | null;
  /** The height of the whole device; for a stack, of all its members. */
  uHeight: number;
  /** JSON object from stack member number to U position; null when members are consecutive. */
  memberUPositions: string | null;
  portCount: number;
  assetTag: string | null;
}

export const LINK_STATES = ['up', 'down', 'disabled'] as const;
export type LinkState = (typeof LINK_STATES)[number];

export interface Port {
  id: string;
  projectId: string;
  deviceId: string;
  /** The first spelling entered. */
  label: string;
  /** `normalizePortLabel(label)`; unique on the device. */
  labelKey: string;
  sortKey: string;
  /** 1-based creation order on the device. Display order is `sortKey`. */
  index: number;
  /** Normalized by `parseVlanCell`: `110`, `10,20,80-101`, `trunk` or `routed`. */
  vlan: string | null;
  voiceVlan: string | null;
  allowedVlans: string | null;
  /** Normalized by `normalizeSpeed`: Mb/s as digits, `auto`, or unrecognized text. */
  speed: string | null;
  description: string | null;
  isUplink: boolean;
  /** True for a port created from a port count alone, which an import may rename. */
  isPlaceholder: boolean;
  /** True for a target port that is excluded from free capacity. */
  isFaulty: boolean;
  linkState: LinkState | null;
  baselineVlan: string | null;
  baselineSpeed: string | null;
  /** Baseline MAC addresses, lowercase with colons, separated by single spaces. */
  macAddresses: string | null;
}

export const MAPPING_STATES = [
  'unmapped',
  'mapped',
  'moved',
  'verified',
  'failed',
  'rolled_back',
] as const;
export type MappingState = (typeof MAPPING_STATES)[number];

/** In order of precedence: a mapping gets the first verdict that applies. */
export const VERDICTS = [
  'not_in_output',
  'port_mismatch',
  'baseline_link_down',
  'link_down',
  'vlan_mismatch',
  'speed_downgrade',
  'mac_not_learned',
  'link_only',
  'passed',
] as const;
export type Verdict = (typeof VERDICTS)[number];

export const FAILING_VERDICTS: readonly Verdict[] = [
  'port_mismatch',
  'link_down',
  'vlan_mismatch',
  'speed_downgrade',
];

export interface Mapping {
  id: string;
  projectId: string;
  sourcePortId: string;
  /** Null exactly when `state` is `unmapped`. */
  destPortId: string | null;
  state: MappingState;
  /** "Not moving"; only an unmapped port can be excluded. */
  isExcluded: boolean;
  excludedAt: IsoDateTime | null;
  /** Set while the cable is in the destination port. */
  movedAt: IsoDateTime | null;
  verifiedAt: IsoDateTime | null;
  note: string | null;
  /** The last applied verdict from switch output. */
  verdict: Verdict | null;
  /** JSON of the values that `verdict` compared. */
  verdictEvidence: string | null;
  verdictAt: IsoDateTime | null;
}

export interface CableHop {
  id: string;
  projectId: string;
  mappingId: string;
  /** 1-based position in the path. The source port is a hop too. */
  seq: number;
  /** Null after the port was deleted. */
  portId: string | null;
  /** The label of the cable to the next hop. */
  cableLabel: string | null;
}

export const STEP_STATES = ['pending', 'in_progress', 'done', 'skipped', 'failed'] as const;
export type StepState = (typeof STEP_STATES)[number];

export interface ChecklistStep {
  id: string;
  projectId: string;
  /** 1-based and contiguous. */
  order: number;
  title: string;
  notes: string | null;
  state: StepState;
  reason: string | null;
  completedAt: IsoDateTime | null;
}

export interface StepMapping {
  projectId: string;
  stepId: string;
  mappingId: string;
}

export const ISSUE_SEVERITIES = ['low', 'medium', 'high', 'critical'] as const;
export type IssueSeverity = (typeof ISSUE_SEVERITIES)[number];

export const ISSUE_STATUSES = ['open', 'resolved'] as const;
export type IssueStatus = (typeof ISSUE_STATUSES)[number];

export const ISSUE_TARGET_TYPES = ['mapping', 'device', 'step', 'none'] as const;
type IssueTargetType = (typeof ISSUE_TARGET_TYPES)[number];

export interface IssueTarget {
  targetType: Exclude<IssueTargetType, 'none'>;
  targetId: string;
}

export interface Issue {
  id: string;
  projectId: string;
  title: string;
  description: string | null;
  severity: IssueSeverity;
  status: IssueStatus;
  targetType: IssueTargetType;
  /** Null without a target, or after the target was deleted. */
  targetId: string | null;
  /** The target's label when it was linked; survives its deletion. */
  targetLabel: string | null;
  createdAt: IsoDateTime;
  resolvedAt: IsoDateTime | null;
  /** When the severity was last lowered from critical. */
  downgradedAt: IsoDateTime | null;
}

export const ROLLBACK_KINDS = ['physical', 'correction'] as const;
export type RollbackKind = (typeof ROLLBACK_KINDS)[number];

export interface Rollback {
  id: string;
  projectId: string;
  /** Null after the mapping was deleted. */
  mappingId: string | null;
  /** Both ends of the mapping at the time of the rollback. */
  mappingLabel: string;
  kind: RollbackKind;
  reason: string;
  fromState: MappingState;
  /** Set by "Use another port": the previous destination, which the cable has not left yet. */
  occupiedPortId?: string | null;
  operator: string;
  at: IsoDateTime;
}

export const PHOTO_OWNER_TYPES = ['device', 'mapping', 'issue', 'step'] as const;
export type PhotoOwnerType = (typeof PHOTO_OWNER_TYPES)[number];

export interface PhotoOwner {
  ownerType: PhotoOwnerType;
  ownerId: string;
}

export interface Photo extends PhotoOwner {
  id: string;
  projectId: string;
  /** Relative to the document directory, whose absolute path changes between iOS updates. */
  filePath: string;
  width: number;
  height: number;
  takenAt: IsoDateTime;
}
