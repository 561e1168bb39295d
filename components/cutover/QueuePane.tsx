import { Fragment, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { useCableCommands } from '@/hooks/cutover/useCableCommands';
import { useOpenLink } from '@/hooks/useAppNavigation';
import { useMappingCounts } from '@/hooks/useMappingCounts';
import { useProjectQuery } from '@/hooks/useProjectQuery';
import { formatNumber } from '@/lib/format/numbers';
import { joinSummary } from '@/lib/format/recordLabels';
import { listQueueExcerpt } from '@/lib/queries/cutoverLists';
import type { MappingCounts } from '@/lib/rules/progress';
import { QUEUE_STATES } from '@/types/cutover';

import { PaneBoundary } from './PaneBoundary';
import { PaneMessage } from './PaneMessage';
import { QueueRow } from './QueueRow';

const MAX_TITLE_PART_COUNT = 2;

function formatTitle(counts: MappingCounts | undefined): string {
  if (!counts) return 'To verify';
  const parts = [
    counts.moved > 0 && `${formatNumber(counts.moved)} to verify`,
    counts.failed > 0 && `${formatNumber(counts.failed)} failed`,
    counts.rolled_back > 0 && `${formatNumber(counts.rolled_back)} rolled back`,
  ];
  return joinSummary(parts.filter(Boolean).slice(0, MAX_TITLE_PART_COUNT)) || 'To verify';
}

/** The first cables to verify, followed by those that failed or were rolled back. */
export function QueuePane({
  onCablePress,
}: {
  onCablePress: (mappingId: string) => void;
}): ReactElement {
  const openLink = useOpenLink();
  const commands = useCableCommands();
  const counts = useMappingCounts().data;
  const query = useProjectQuery(['queueExcerpt'], listQueueExcerpt);
  const queuedCount = counts ? counts.moved + counts.failed + counts.rolled_back : 0;
  const firstQueuedState = QUEUE_STATES.find((state) => counts?.[state]) ?? 'moved';
  const showAllLink = {
    label: 'Show all',
    onPress: () => openLink({ screen: 'VerificationQueue', params: { state: firstQueuedState } }),
  };

  return (
    <Card title={formatTitle(counts)} link={showAllLink} style={styles.card}>
      <PaneBoundary query={query}>
        {(cables) =>
          cables.length === 0 ? (
            <PaneMessage
              icon="check-all"
              message="Nothing to verify. A cable waits here once it is moved."
            />
          ) : (
            <ScrollView>
              {cables.map((cable) => (
                <Fragment key={cable.id}>
                  <QueueRow cable={cable} commands={commands} onPress={onCablePress} />
                  <Divider />
                </Fragment>
              ))}
              {queuedCount > cables.length && (
                <Button
                  variant="text"
                  label={`${formatNumber(queuedCount - cables.length)} more`}
                  onPress={showAllLink.onPress}
                />
              )}
            </ScrollView>
          )
        }
      </PaneBoundary>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flex: 1 } });
