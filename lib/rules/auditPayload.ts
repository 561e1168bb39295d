/** Parses stored payloads. An altered payload gives a placeholder, so its entry stays visible. */

import { z } from 'zod';

import { AUDIT_ENTITIES, type AuditOverview, type AuditRecord } from '@/types/audit';

import { parseJson } from './parseJson';

// Delimiters in a payload's text. No value can imitate them, since JSON escapes its quotes.
export const SEARCH_TEXT_START = '{"searchText":"';
export const SEARCH_TEXT_END = '","id":';
export const RECORDS_START = ',"records":[';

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

/** `fieldsText` is the payload's text from `SEARCH_TEXT_END` up to `RECORDS_START`. */
export function parseAuditOverview(fieldsText: string): AuditOverview {
  return parseJson(overviewSchema, `${SEARCH_TEXT_START}${fieldsText}}`) ?? UNREADABLE_OVERVIEW;
}

export function parseAuditRecords(payloadText: string): AuditRecord[] {
  return parseJson(recordsSchema, payloadText)?.records ?? [];
}
