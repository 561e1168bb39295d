import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { ScrollBody } from '@/components/ui/ScreenBody';
import { HELP_TOPICS } from '@/constants/help';
import { HELP_TOPIC_IDS, type HelpTopicId } from '@/types/help';

interface HelpIndexProps {
  selectedTopicId?: HelpTopicId;
  onSelect: (topicId: HelpTopicId) => void;
}

export function HelpIndex({ selectedTopicId, onSelect }: HelpIndexProps): ReactElement {
  return (
    <ScrollBody isNarrow>
      <Card>
        {HELP_TOPIC_IDS.map((topicId) => {
          const { title, summary, icon } = HELP_TOPICS[topicId];
          const isSelected = topicId === selectedTopicId;
          return (
            <ListRow
              key={topicId}
              hasChevron
              title={title}
              subtitle={summary}
              leading={<IconTile icon={icon} tone={isSelected ? 'accent' : undefined} />}
              isSelected={isSelected}
              onPress={() => onSelect(topicId)}
            />
          );
        })}
      </Card>
    </ScrollBody>
  );
}
