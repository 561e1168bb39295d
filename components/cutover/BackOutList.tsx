import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Divider';
import { Column, Row } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { FixedBody } from '@/components/ui/ScreenBody';
import { VirtualList } from '@/components/ui/VirtualList';
import { SPACING } from '@/constants/dimensions';
import { useBackOutEstimate } from '@/hooks/cutover/useBackOutEstimate';
import { useCableCommands } from '@/hooks/cutover/useCableCommands';
import { useLoadCables } from '@/hooks/cutover/useLoadCables';
import { useOpenLink } from '@/hooks/useAppNavigation';
import { useProjectQuery } from '@/hooks/useProjectQuery';
import { formatRowNumber } from '@/lib/format/numbers';
import { getLocatedCable } from '@/lib/queries/cutoverCables';
import { STATES_AT_DESTINATION } from '@/lib/rules/mappingTransitions';
import type { CableReference } from '@/types/cutover';
import type { MappingRow } from '@/types/mappingRow';

import { CableEnds } from './CableEnds';
import { CableFacts } from './CableFacts';
import { CableRow } from './CableRow';
import { InlineResult } from './InlineResult';

interface BackOutListProps {
  nextCableId: string;
  followingCables: MappingRow[];
  onEndReached: () => void;
}

function EstimateNotice(): ReactElement | null {
  const estimate = useBackOutEstimate();
  return (
    estimate && (
      <Notice
        tone={estimate.isOverrun ? 'warning' : 'info'}
        icon="timer-outline"
        message={estimate.message}
      />
    )
  );
}

/** The cables to move back. The reason is asked once, and each further cable takes one tap. */
export function BackOutList({
  nextCableId,
  followingCables,
  onEndReached,
}: BackOutListProps): ReactElement {
  const openLink = useOpenLink();
  const commands = useCableCommands();
  const loadCables = useLoadCables();
  const [reason, setReason] = useState<string>();
  const cableQuery = useProjectQuery(
    ['locatedCable', nextCableId],
    (database, projectId) => getLocatedCable(database, projectId, nextCableId),
    { keepsPreviousData: true },
  );
  const nextCable = cableQuery.data;
  const isLoadingNextCable =
    cableQuery.isFetching || !nextCable || nextCable.state === 'rolled_back';

  async function promptForReason(cables: CableReference[]): Promise<void> {
    const enteredReason = await commands.promptRollBack(cables, reason);
    if (enteredReason !== null) setReason(enteredReason);
  }

  function rollBackNextCable(): void {
    if (!nextCable) return;
    if (reason === undefined) void promptForReason([nextCable]);
    else commands.rollBack(nextCable, reason);
  }

  const header = (
    <>
      <QueryBoundary query={cableQuery}>
        {(cable) => (
          <Column gap="md" style={styles.nextCable}>
            <CableEnds isReversed cable={cable} />
            <CableFacts cable={cable} />
          </Column>
        )}
      </QueryBoundary>
      <Divider />
    </>
  );
  return (
    <FixedBody>
      <EstimateNotice />
      <Column isFlexible>
        <VirtualList
          title={reason === undefined ? 'Next cable to move back' : `Reason: ${reason}`}
          ListHeaderComponent={header}
          data={followingCables}
          keyExtractor={(cable) => cable.id}
          onEndReached={onEndReached}
          renderItem={({ item, index }) => (
            <CableRow
              isReversed
              cable={item}
              leading={<AppText variant="secondary">{formatRowNumber(index + 2)}</AppText>}
              onPress={(mappingId) => openLink({ screen: 'MappingDetail', params: { mappingId } })}
            />
          )}
        />
        <InlineResult />
        <Row>
          <Button
            isLarge
            label="Roll back all"
            tone="danger"
            onPress={() => loadCables(STATES_AT_DESTINATION, promptForReason)}
          />
          <Button
            isLarge
            isFlexible
            variant="filled"
            label="Moved back"
            icon="undo"
            isDisabled={commands.isGuarded || isLoadingNextCable}
            onPress={rollBackNextCable}
          />
        </Row>
      </Column>
    </FixedBody>
  );
}

const styles = StyleSheet.create({ nextCable: { padding: SPACING.lg } });
