import { ISSUE_SEVERITY_LABELS, ISSUE_STATUS_LABELS } from '@/constants/labels';
import type { Issue } from '@/types/entities';

import { createCsvDocument, type CsvColumnDefinition, type CsvDocument } from './csvDocument';

const COLUMNS: readonly CsvColumnDefinition<Issue>[] = [
  ['Title', (issue) => issue.title],
  ['Severity', (issue) => ISSUE_SEVERITY_LABELS[issue.severity]],
  ['Status', (issue) => ISSUE_STATUS_LABELS[issue.status]],
  ['Linked to', (issue) => issue.targetLabel],
  ['Description', (issue) => issue.description],
  ['Created at', (issue) => issue.createdAt],
  ['Resolved at', (issue) => issue.resolvedAt],
];

export function createIssuesCsv(issues: readonly Issue[]): CsvDocument {
  return createCsvDocument('Issues', COLUMNS, issues);
}
