import type { PaperSize } from '@/lib/rules/preferences';

/** The sections that the user can choose, in the order of the report. */
export const REPORT_SECTIONS = [
  'summary',
  'comparison',
  'portMap',
  'checklist',
  'issues',
  'rollbacks',
  'photos',
  'audit',
] as const;
export type ReportSection = (typeof REPORT_SECTIONS)[number];

export type ReportSectionCounts = Record<ReportSection, number>;

export type PdfKind = 'report' | 'cutSheet' | 'cableLabels' | 'deviceLabels';

export type PdfContent =
  { kind: 'report'; sections: readonly ReportSection[] } | { kind: Exclude<PdfKind, 'report'> };

export type PdfRequest = PdfContent & { paperSize: PaperSize };

export type PdfProgress =
  | { stage: 'reading' }
  | { stage: 'photos'; photoNumber: number; photoCount: number }
  | { stage: 'layout'; pageCount: number }
  | { stage: 'printing'; pageCount: number };
