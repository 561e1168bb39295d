import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HelpArticle } from '@/components/help/HelpArticle';
import { HelpIndex } from '@/components/help/HelpIndex';
import { BackButton } from '@/components/ui/BackButton';
import { Column, Row } from '@/components/ui/Flex';
import { Screen } from '@/components/ui/Screen';
import { FixedBody } from '@/components/ui/ScreenBody';
import { useLayout } from '@/components/ui/useLayout';
import { SPACING } from '@/constants/dimensions';
import { useOpenLink } from '@/hooks/useAppNavigation';
import type { HelpTopicId } from '@/types/help';
import type { RouteProps } from '@/types/navigation';

/** Shows the index beside a topic. A phone shows one of the two. */
export function HelpScreen({ route, navigation }: RouteProps<'Help'>): ReactElement {
  const openLink = useOpenLink();
  const { isPhone } = useLayout();
  const topicId = route.params?.topicId ?? 'overview';
  const showsOnlyIndex = isPhone && !route.params;

  function replaceTopic(nextTopicId: HelpTopicId): void {
    navigation.setParams({ topicId: nextTopicId });
  }

  function pushTopic(nextTopicId: HelpTopicId): void {
    openLink({ screen: 'Help', params: { topicId: nextTopicId } });
  }

  return (
    <Screen title="Help" summary="The Patchover manual" leading={<BackButton />}>
      {showsOnlyIndex ? (
        <FixedBody>
          <HelpIndex onSelect={pushTopic} />
        </FixedBody>
      ) : (
        <Row isFlexible align="stretch" style={styles.columns}>
          {!isPhone && (
            <View style={styles.index}>
              <HelpIndex selectedTopicId={topicId} onSelect={replaceTopic} />
            </View>
          )}
          <Column isFlexible>
            <HelpArticle key={topicId} topicId={topicId} onSelect={replaceTopic} />
          </Column>
        </Row>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { gap: 0 },
  index: { width: '42%', maxWidth: 420, padding: SPACING.lg, paddingRight: 0 },
});
