import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { IconTile } from '@/components/ui/IconTile';
import { InversePanel } from '@/components/ui/InversePanel';
import { ScrollBody } from '@/components/ui/ScreenBody';
import { FORM_MAX_WIDTH, SPACING } from '@/constants/dimensions';
import { HELP_TOPICS } from '@/constants/help';
import { HELP_TOPIC_IDS, type HelpTopicId } from '@/types/help';

import { HelpTopicRow } from './HelpTopicRow';

interface HelpArticleProps {
  topicId: HelpTopicId;
  onSelect: (topicId: HelpTopicId) => void;
}

export function HelpArticle({ topicId, onSelect }: HelpArticleProps): ReactElement {
  const topic = HELP_TOPICS[topicId];
  const nextTopicId = HELP_TOPIC_IDS[HELP_TOPIC_IDS.indexOf(topicId) + 1];
  return (
    <ScrollBody>
      <InversePanel>
        <Row gap="md">
          <IconTile icon={topic.icon} tone="accent" size={48} />
          <Column isFlexible>
            <AppText variant="title" role="heading" aria-level={2}>
              {topic.title}
            </AppText>
            <AppText variant="secondary">{topic.summary}</AppText>
          </Column>
        </Row>
      </InversePanel>
      <Card>
        {topic.entries.map(({ heading, text }) => (
          <Column key={heading} gap="xs" style={styles.entry}>
            <AppText variant="heading" role="heading" aria-level={3}>
              {heading}
            </AppText>
            <AppText tone="secondaryText" style={styles.text}>
              {text}
            </AppText>
          </Column>
        ))}
      </Card>
      {nextTopicId && (
        <Card title="Next topic">
          <HelpTopicRow topicId={nextTopicId} onSelect={onSelect} />
        </Card>
      )}
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  entry: { padding: SPACING.lg },
  text: { maxWidth: FORM_MAX_WIDTH, lineHeight: 22 },
});
