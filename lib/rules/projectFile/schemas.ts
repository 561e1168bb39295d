/** The types of a project file's values. Ranges and uniqueness are constraints of the database. */

import { z } from 'zod';

import { MAX_U_POSITION } from '@/constants/limits';
import type { Tables } from '@/lib/database/schema';
import type { AuditAction, AuditEntity } from '@/types/audit';
import {
  DEVICE_ROLES,
  DEVICE_TYPES,
  ISSUE_SEVERITIES,
  ISSUE_STATUSES,
  ISSUE_TARGET_TYPES,
  LINK_STATES,
  MAPPING_STATES,
  PHOTO_OWNER_TYPES,
  PROJECT_STATUSES,
  ROLLBACK_KINDS,
  STEP_STATES,
  VERDICTS,
} from '@/types/entities';

import {
  MAX_ARCHIVE_ENTRY_COUNT,
  PROJECT_FILE_FORMAT,
  PROJECT_TABLES,
  type ProjectFileManifest,
  type ProjectTable,
} from './format';
import { isIsoDateTime } from '../isoDateTime';
import { parseJson } from '../parseJson';
import { getPhotoPath } from '../photoPaths';
import { sanitizeText } from '../text';

function isStorableText(value: unknown): boolean {
  return typeof value === 'string' && sanitizeText(value) === value;
}

function isMemberUPositionsJson(json: string): boolean {
  return parseJson(z.record(z.string(), z.int().min(1).max(MAX_U_POSITION)), json) !== undefined;
}

/** Ids become path segments. Lowercase only, since a file system may ignore case. */
const id = z.string().regex(/^[0-9a-z-]{1,64}$/);
const text = z.custom<string>(isStorableText);
const instant = z.string().refine(isIsoDateTime);
const optionalText = text.nullable();
const optionalInstant = instant.nullable();
const keys = { id, projectId: id };

/** The fields that every format version keeps. */
export const formatHeaderSchema = z.object({
  format: z.literal(PROJECT_FILE_FORMAT),
  formatVersion: z.int().positive(),
});

export const manifestSchema: z.ZodType<ProjectFileManifest> = formatHeaderSchema.extend({
  exportedAt: instant,
  project: z.object({
    id,
    name: text,
    site: optionalText,
    windowStart: optionalInstant,
    windowEnd: optionalInstant,
    operatorName: text,
    status: z.enum(PROJECT_STATUSES),
    archived: z.boolean(),
    createdAt: instant,
    cutoverStartedAt: optionalInstant,
    signedBy: optionalText,
    signedAt: optionalInstant,
    overrideReason: optionalText,
    auditHeadSeq: z.uint32(),
    auditHeadHash: text,
  }),
  partCountByTable: z.partialRecord(
    z.enum(PROJECT_TABLES),
    z.uint32().max(MAX_ARCHIVE_ENTRY_COUNT),
  ),
  missingPhotoIds: z.array(id),
});

export const ROW_SCHEMAS: { [Table in ProjectTable]: z.ZodType<Tables[Table]> } = {
  devices: z.object({
    ...keys,
    type: z.enum(DEVICE_TYPES),
    role: z.enum(DEVICE_ROLES),
    name: text,
    nameKey: text,
    sortKey: text,
    model: optionalText,
    rack: optionalText,
    uPosition: z.int().nullable(),
    uHeight: z.int(),
    memberUPositions: z.string().refine(isMemberUPositionsJson).nullable(),
    portCount: z.int(),
    assetTag: optionalText,
  }),
  ports: z.object({
    ...keys,
    deviceId: id,
    label: text,
    labelKey: text,
    sortKey: text,
    index: z.int(),
    vlan: optionalText,
    voiceVlan: optionalText,
    allowedVlans: optionalText,
    speed: optionalText,
    description: optionalText,
    isUplink: z.boolean(),
    isPlaceholder: z.boolean(),
    isFaulty: z.boolean(),
    linkState: z.enum(LINK_STATES).nullable(),
    baselineVlan: optionalText,
    baselineSpeed: optionalText,
    macAddresses: optionalText,
  }),
  mappings: z.object({
    ...keys,
    sourcePortId: id,
    destPortId: id.nullable(),
    state: z.enum(MAPPING_STATES),
    isExcluded: z.boolean(),
    excludedAt: optionalInstant,
    movedAt: optionalInstant,
    verifiedAt: optionalInstant,
    note: optionalText,
    verdict: z.enum(VERDICTS).nullable(),
    verdictEvidence: optionalText,
    verdictAt: optionalInstant,
  }),
  cableHops: z.object({
    ...keys,
    mappingId: id,
    seq: z.int(),
    portId: id.nullable(),
    cableLabel: optionalText,
  }),
  checklistSteps: z.object({
    ...keys,
    order: z.int(),
    title: text,
    notes: optionalText,
    state: z.enum(STEP_STATES),
    reason: optionalText,
    completedAt: optionalInstant,
  }),
  stepMappings: z.object({ projectId: id, stepId: id, mappingId: id }),
  issues: z.object({
    ...keys,
    title: text,
    description: optionalText,
    severity: z.enum(ISSUE_SEVERITIES),
    status: z.enum(ISSUE_STATUSES),
    targetType: z.enum(ISSUE_TARGET_TYPES),
    targetId: id.nullable(),
    targetLabel: optionalText,
    createdAt: instant,
    resolvedAt: optionalInstant,
    downgradedAt: optionalInstant,
  }),
  rollbacks: z.object({
    ...keys,
    mappingId: id.nullable(),
    mappingLabel: text,
    kind: z.enum(ROLLBACK_KINDS),
    reason: text,
    fromState: z.enum(MAPPING_STATES),
    occupiedPortId: id.nullable(),
    operator: text,
    at: instant,
  }),
  photos: z
    .object({
      ...keys,
      ownerType: z.enum(PHOTO_OWNER_TYPES),
      ownerId: id,
      filePath: text,
      width: z.int(),
      height: z.int(),
      takenAt: instant,
    })
    .refine((photo) => photo.filePath === getPhotoPath(photo.projectId, photo.id)),
  // An altered log is carried over as it is; chain verification, not this schema, reports it.
  auditEntries: z.object({
    id: text,
    projectId: id,
    seq: z.int32(),
    at: text,
    operator: text,
    entity: z.custom<AuditEntity>(isStorableText),
    entityId: text,
    action: z.custom<AuditAction>(isStorableText),
    hash: text,
    prevHash: text,
    before: optionalText,
    after: text,
  }),
};
