import type { HelpTopic, HelpTopicId } from '@/types/help';

import { CLOSE_OUT_TOPICS } from './closeOutTopics';
import { CUTOVER_TOPICS } from './cutoverTopics';
import { PLANNING_TOPICS } from './planningTopics';

export const HELP_TOPICS: Record<HelpTopicId, HelpTopic> = {
  ...PLANNING_TOPICS,
  ...CUTOVER_TOPICS,
  ...CLOSE_OUT_TOPICS,
};
