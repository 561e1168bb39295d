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
