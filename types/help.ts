import type { IconName } from './ui';

/** In reading order. */
export const HELP_TOPIC_IDS = [
  'overview',
  'devices',
  'import',
  'portMap',
  'cablePaths',
  'comparison',
  'checklist',
  'cutover',
  'switchOutput',
  'issues',
  'scanning',
  'history',
  'signOff',
  'reports',
  'projectFile',
] as const;
export type HelpTopicId = (typeof HELP_TOPIC_IDS)[number];

export interface HelpTopic {
  title: string;
  summary: string;
  icon: IconName;
  entries: readonly { heading: string; text: string }[];
}
