import type { ReactElement } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { HELP_TOPICS } from '@/constants/help';
import type { HelpTopicId } from '@/types/help';

interface HelpTopicRowProps {
  topicId: HelpTopicId;
  isSelected?: boolean;
  onSelect: (topicId: HelpTopicId) => void;
}

export function HelpTopicRow({ topicId, isSelected, onSelect }: HelpTopicRowProps): ReactElement {
  const { title, summary, icon } = HELP_TOPICS[topicId];
  return (
    <ListRow
      isMultiline
      hasChevron
      title={title}
      subtitle={summary}
      leading={<IconTile icon={icon} tone={isSelected ? 'accent' : undefined} />}
      isSelected={isSelected}
      onPress={() => onSelect(topicId)}
    />
  );
}
