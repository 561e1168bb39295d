import type { PdfKind, ReportSection } from '@/types/report';

export const REPORT_SECTION_LABELS: Record<ReportSection, string> = {
  summary: 'Summary',
  comparison: 'Comparison',
  portMap: 'Port map',
  checklist: 'Checklist',
  issues: 'Issues',
  rollbacks: 'Rollbacks',
  photos: 'Photos',
  audit: 'Audit log',
};

export const PDF_KIND_LABELS: Record<PdfKind, string> = {
  report: 'Report',
  cutSheet: 'Cut sheet',
  cableLabels: 'Cable labels',
  deviceLabels: 'Device labels',
};
