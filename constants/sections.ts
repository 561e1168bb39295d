import type { ProjectRoutes } from '@/types/navigation';
import type { IconName } from '@/types/ui';

interface SectionDefinition {
  label: string;
  icon: IconName;
  /** The screen needs the width, so the drawer is a rail unless the user expands it. */
  prefersRail: boolean;
}

/** The screens that the drawer lists. */
export const SECTIONS = {
  Home: { label: 'Home', icon: 'view-dashboard-outline', prefersRail: false },
  Devices: { label: 'Devices', icon: 'dns-outline', prefersRail: false },
  Racks: { label: 'Racks', icon: 'view-day-outline', prefersRail: true },
  PortMap: { label: 'Port map', icon: 'ethernet', prefersRail: true },
  Comparison: { label: 'Comparison', icon: 'compare-horizontal', prefersRail: false },
  Checklist: { label: 'Checklist', icon: 'format-list-checks', prefersRail: false },
  Cutover: { label: 'Cutover', icon: 'lightning-bolt', prefersRail: true },
  Issues: { label: 'Issues', icon: 'alert-outline', prefersRail: false },
  History: { label: 'History', icon: 'history', prefersRail: false },
  SignOff: { label: 'Sign-off', icon: 'check-decagram-outline', prefersRail: false },
  Reports: { label: 'Reports', icon: 'file-document-outline', prefersRail: false },
} as const satisfies Partial<Record<keyof ProjectRoutes, SectionDefinition>>;

export type SectionName = keyof typeof SECTIONS;

export const SECTION_GROUPS: readonly { title: string; sectionNames: readonly SectionName[] }[] = [
  {
    title: 'Plan',
    sectionNames: ['Home', 'Devices', 'Racks', 'PortMap', 'Comparison', 'Checklist'],
  },
  { title: 'Work', sectionNames: ['Cutover', 'Issues'] },
  { title: 'Close out', sectionNames: ['History', 'SignOff', 'Reports'] },
];

export function isSectionName(routeName: string): routeName is SectionName {
  return Object.hasOwn(SECTIONS, routeName);
}
