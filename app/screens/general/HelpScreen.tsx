import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HelpArticle } from '@/components/help/HelpArticle';
import { HelpIndex } from '@/components/help/HelpIndex';
import { BackButton } from '@/components/ui/BackButton';
import { Column, Row } from '@/components/ui/Flex';
import { Screen } from '@/components/ui/Screen';
import { useLayout } from '@/components/ui/useLayout';
import { HELP_TOPICS } from '@/constants/help';
import { useAppNavigation, useOpenLink } from '@/hooks/useAppNavigation';
import type { HelpTopicId } from '@/types/help';
import type { RouteProps } from '@/types/navigation';

function SideBySideHelp({ topicId = 'overview' }: { topicId?: HelpTopicId }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Row isFlexible align="stretch">
      <View style={styles.index}>
        <HelpIndex
          selectedTopicId={topicId}
          onSelect={(id) => navigation.setParams({ topicId: id })}
        />
      </View>
      <Column isFlexible>
        <HelpArticle key={topicId} topic={HELP_TOPICS[topicId]} />
      </Column>
    </Row>
  );
}

function StackedHelp({ topicId }: { topicId?: HelpTopicId }): ReactElement {
  const openLink = useOpenLink();
  if (topicId) return <HelpArticle topic={HELP_TOPICS[topicId]} />;
  return <HelpIndex onSelect={(id) => openLink({ screen: 'Help', params: { topicId: id } })} />;
}

export function HelpScreen({ route }: RouteProps<'Help'>): ReactElement {
  const { isWide } = useLayout();
  const topicId = route.params?.topicId;
  return (
    <Screen
      title="Help"
      summary={topicId ? HELP_TOPICS[topicId].title : 'The Patchover manual'}
      leading={<BackButton />}
    >
      {isWide ? <SideBySideHelp topicId={topicId} /> : <StackedHelp topicId={topicId} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ index: { width: 400 } });
