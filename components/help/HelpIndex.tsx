import { useState, type ReactElement } from 'react';

import { GroupHeading } from '@/components/ui/GroupHeading';
import { VirtualList } from '@/components/ui/VirtualList';
import { HELP_TOPIC_GROUPS, type HelpTopicId } from '@/types/help';

import { HelpTopicRow } from './HelpTopicRow';

type IndexItem = { groupTitle: string } | HelpTopicId;

const INDEX_ITEMS = HELP_TOPIC_GROUPS.flatMap(({ title, topicIds }): IndexItem[] => [
  { groupTitle: title },
  ...topicIds,
]);
/** The list opens with this many items above the selected topic. */
const LEADING_ITEM_COUNT = 3;

interface HelpIndexProps {
  selectedTopicId?: HelpTopicId;
  onSelect: (topicId: HelpTopicId) => void;
}

export function HelpIndex({ selectedTopicId, onSelect }: HelpIndexProps): ReactElement {
  const selectedIndex = INDEX_ITEMS.findIndex((item) => item === selectedTopicId);
  const [initialScrollIndex] = useState(Math.max(selectedIndex - LEADING_ITEM_COUNT, 0));
  return (
    <VirtualList
      data={INDEX_ITEMS}
      initialScrollIndex={initialScrollIndex}
      getItemType={(item) => typeof item}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <HelpTopicRow topicId={item} isSelected={item === selectedTopicId} onSelect={onSelect} />
        ) : (
          <GroupHeading title={item.groupTitle} />
        )
      }
    />
  );
}
