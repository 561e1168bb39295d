import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { IconTile } from '@/components/ui/IconTile';
import { ScrollBody } from '@/components/ui/ScreenBody';
import { SPACING } from '@/constants/dimensions';
import type { HelpTopic } from '@/types/help';

export function HelpArticle({ topic }: { topic: HelpTopic }): ReactElement {
  return (
    <ScrollBody isNarrow>
      <Card>
        <Row gap="md" style={styles.entry}>
          <IconTile icon={topic.icon} tone="accent" size={48} />
          <Column isFlexible>
            <AppText variant="title" role="heading" aria-level={2}>
              {topic.title}
            </AppText>
            <AppText variant="secondary">{topic.summary}</AppText>
          </Column>
        </Row>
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
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  entry: { padding: SPACING.lg },
  text: { lineHeight: 22 },
});
