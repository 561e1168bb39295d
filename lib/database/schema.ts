import type { Kysely } from 'kysely';

import type { AuditEntry } from '@/types/audit';
import type {
  CableHop,
  ChecklistStep,
  Device,
  Issue,
  Mapping,
  Photo,
  Port,
  Project,
  Rollback,
  StepMapping,
} from '@/types/entities';

export interface Tables {
  projects: Project;
  devices: Device;
  ports: Port;
  mappings: Mapping;
  cableHops: CableHop;
  checklistSteps: ChecklistStep;
  stepMappings: StepMapping;
  issues: Issue;
  rollbacks: Rollback;
  photos: Photo;
  auditEntries: AuditEntry;
  /** `value` is JSON. */
  preferences: { name: string; value: string };
}

/** The database or a transaction on it. Querying the database inside a transaction deadlocks. */
export type Database = Kysely<Tables>;
