/** Parses stored payloads. An altered payload gives a placeholder, so its entry stays visible. */

import { z } from 'zod';

import { AUDIT_ENTITIES, type AuditOverview, type AuditRecord } from '@/types/audit';

import { parseJson } from './parseJson';

/** The text on either side of `searchText`. A JSON string cannot contain an unescaped quote. */
export const SEARCH_TEXT_START = ',"searchText":"';
export const SEARCH_TEXT_END = '","records":[';

const UNREADABLE_OVERVIEW: AuditOverview = {
  before: null,
  summary: 'This entry cannot be read',
  values: null,
  recordCount: 0,
};

const valuesSchema = z.record(z.string(), z.union([z.string(), z.number(), z.boolean(), z.null()]));

const overviewSchema = z.object({
  before: valuesSchema.nullable(),
  summary: z.string(),
  values: valuesSchema.nullable(),
  recordCount: z.int(),
});

const recordsSchema = z.object({
  records: z.array(
    z.object({
      entity: z.enum(AUDIT_ENTITIES),
      id: z.string(),
      label: z.string(),
      before: valuesSchema.optional(),
      after: valuesSchema.optional(),
    }),
  ),
});

/** `payloadPrefix` is the payload's text up to `SEARCH_TEXT_START`. */
export function parseAuditOverview(payloadPrefix: string): AuditOverview {
  return parseJson(overviewSchema, `${payloadPrefix}}`) ?? UNREADABLE_OVERVIEW;
}

export function parseAuditRecords(payloadText: string): AuditRecord[] {
  return parseJson(recordsSchema, payloadText)?.records ?? [];
}
