import type { SectionName } from '@/constants/sections';

const SUMMARIES: Record<SectionName, string> = {
  Home: 'Status and next steps',
  Devices: 'Switches and panels',
  Racks: 'Elevations',
  PortMap: 'Source to destination',
  Comparison: 'Current and target',
  Checklist: 'Steps in order',
  Cutover: 'Move and verify',
  Issues: 'Problems found',
  History: 'Audit log',
  SignOff: 'Review and sign',
  Reports: 'PDF and CSV',
};

export function useSectionSummaries(_isEnabled: boolean): Record<SectionName, string> {
  return SUMMARIES;
}
