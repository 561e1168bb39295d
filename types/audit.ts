import type { IsoDateTime } from './entities';

export const AUDIT_ENTITIES = [
  'project',
  'device',
  'port',
  'mapping',
  'step',
  'issue',
  'photo',
] as const;
export type AuditEntity = (typeof AUDIT_ENTITIES)[number];

export const AUDIT_ACTIONS = [
  'create',
  'update',
  'delete',
  'import',
  'map',
  'auto_map',
  'unmap',
  'swap',
  'exclude',
  'include',
  'connect',
  'start_cutover',
  'mark_moved',
  'verify_pass',
  'verify_fail',
  'apply_verdicts',
  'roll_back',
  'retry',
  'undo',
  'retest',
  'change_destination',
  'reorder',
  'start',
  'complete',
  'skip',
  'fail',
  'resolve',
  'reopen',
  'sign_off',
  'archive',
  'restore',
] as const;
export type AuditAction = (typeof AUDIT_ACTIONS)[number];

/** Field values keyed by camelCase field name. History shows them, so they hold labels, never ids. */
export type AuditValues = Record<string, string | number | boolean | null>;

/** A record that a command changed. Its label keeps the entry readable after a deletion. */
export interface AuditRecord {
  entity: AuditEntity;
  id: string;
  label: string;
  /** Values particular to this record in a bulk command. */
  before?: AuditValues;
  after?: AuditValues;
}

/** What a command reports about itself. */
export interface AuditChange {
  entity: AuditEntity;
  /** The changed record's id, or the project's id for a command on several records. */
  entityId: string;
  action: AuditAction;
  /** A past-tense sentence without a final period: "Marked idf3-old Gi1/0/5 as moved". */
  summary: string;
  records: AuditRecord[];
  /** Values common to all `records`. */
  before?: AuditValues;
  after?: AuditValues;
}

/**
 * The parsed `after` column. It repeats the columns that the hash formula omits. The order of the
 * fields is part of the format, since queries read substrings of the JSON text.
 */
export interface AuditPayload {
  /** The distinct case-folded words of the entry's readable text, separated by spaces. */
  searchText: string;
  id: string;
  projectId: string;
  operator: string;
  entity: AuditEntity;
  entityId: string;
  before: AuditValues | null;
  summary: string;
  values: AuditValues | null;
  recordCount: number;
  records: AuditRecord[];
}

/** The readable fields of a payload whose size does not depend on the number of records. */
export type AuditOverview = Pick<AuditPayload, 'before' | 'summary' | 'values' | 'recordCount'>;

export interface AuditEntry {
  id: string;
  projectId: string;
  seq: number;
  at: IsoDateTime;
  operator: string;
  entity: AuditEntity;
  entityId: string;
  action: AuditAction;
  /** JSON of `AuditValues`. */
  before: string | null;
  /** JSON of `AuditPayload`. */
  after: string;
  hash: string;
  prevHash: string;
}

/** An entry as lists show it. In an altered log, `entity` and `action` can be any text. */
export interface AuditEntryRow
  extends AuditOverview, Pick<AuditEntry, 'seq' | 'operator' | 'entity' | 'action' | 'hash'> {
  /** Null when the column was altered to something that is not a time. */
  at: IsoDateTime | null;
}

export interface AuditChainStatus {
  /** The first expected `seq` that is missing or altered; null for an intact chain. */
  brokenAtSeq: number | null;
  entryCount: number;
  headHash: string;
}
