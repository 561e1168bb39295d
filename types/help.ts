import type { IconName } from './ui';

/** In reading order. */
export const HELP_TOPIC_GROUPS = [
  { title: 'Start here', topicIds: ['overview'] },
  {
    title: 'Plan',
    topicIds: ['devices', 'import', 'portMap', 'cablePaths', 'comparison', 'checklist'],
  },
  { title: 'Work', topicIds: ['cutover', 'switchOutput', 'issues', 'scanning'] },
  { title: 'Close out', topicIds: ['history', 'signOff', 'reports', 'projectFile'] },
] as const;

export const HELP_TOPIC_IDS = HELP_TOPIC_GROUPS.flatMap((group) => group.topicIds);

export type HelpTopicId = (typeof HELP_TOPIC_IDS)[number];

export interface HelpTopic {
  title: string;
  summary: string;
  icon: IconName;
  entries: readonly { heading: string; text: string }[];
}
