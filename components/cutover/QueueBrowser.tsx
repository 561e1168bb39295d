import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { useDialogs } from '@/components/ui/dialogs/useDialogs';
import { Column } from '@/components/ui/Flex';
import { LoadingState } from '@/components/ui/LoadingState';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { FixedBody } from '@/components/ui/ScreenBody';
import { SplitView } from '@/components/ui/SplitView';
import { useLayout } from '@/components/ui/useLayout';
import { VirtualList } from '@/components/ui/VirtualList';
import { useCableCommands } from '@/hooks/cutover/useCableCommands';
import { useIsCutoverActive } from '@/hooks/cutover/useIsCutoverActive';
import { useLoadCables } from '@/hooks/cutover/useLoadCables';
import { usePagedProjectQuery } from '@/hooks/useProjectQuery';
import { formatCount } from '@/lib/format/numbers';
import { listCablesToVerify, listQueuedCables } from '@/lib/queries/cutoverLists';
import type { CableReference, QueueState } from '@/types/cutover';
import type { MappingRow } from '@/types/mappingRow';

import { EmptyQueue } from './EmptyQueue';
import { InlineResult } from './InlineResult';
import { QueueDetail } from './QueueDetail';
import { QueueRow } from './QueueRow';

interface QueueBrowserProps {
  state: QueueState;
  /** The control that chooses `state`. */
  header: ReactElement;
}

/** Every cable in `state`, each with its next action, beside the port of the selected one. */
export function QueueBrowser({ state, header }: QueueBrowserProps): ReactElement {
  const { isWide } = useLayout();
  const dialogs = useDialogs();
  const commands = useCableCommands();
  const loadCables = useLoadCables();
  const isCutoverActive = useIsCutoverActive();
  const [selectedId, setSelectedId] = useState<string>();
  const query = usePagedProjectQuery(['queuedCables', state], (database, projectId, page) =>
    listQueuedCables(database, projectId, state, page),
  );
  const selectedCable = query.data?.find(({ id }) => id === selectedId) ?? query.data?.[0];
  const canPassAll = isCutoverActive && selectedCable?.state === 'moved';

  async function confirmAndPass(cables: CableReference[]): Promise<void> {
    const cableCount = formatCount(cables.length, 'cable');
    const isConfirmed = await dialogs.confirm({
      title: `Pass ${cableCount}?`,
      message: 'This records that you have checked each of them. Fail any bad link first.',
      confirmLabel: `Pass ${cableCount}`,
    });
    if (isConfirmed) commands.passCheck(cables);
  }

  function renderCables(cables: MappingRow[]): ReactElement {
    if (cables.length === 0) {
      return query.isPlaceholderData ? <LoadingState /> : <EmptyQueue state={state} />;
    }
    return (
      <VirtualList
        key={state}
        data={cables}
        keyExtractor={(cable) => cable.id}
        onEndReached={query.loadNextPage}
        renderItem={({ item }) => (
          <QueueRow
            cable={item}
            commands={isCutoverActive ? commands : null}
            isSelected={isWide && item === selectedCable}
            onPress={isWide ? setSelectedId : undefined}
          />
        )}
      />
    );
  }

  return (
    <SplitView detail={selectedCable ? <QueueDetail mappingId={selectedCable.id} /> : null}>
      <FixedBody>
        {header}
        <Column isFlexible>
          <QueryBoundary query={query}>{renderCables}</QueryBoundary>
          <InlineResult />
          {canPassAll && (
            <Button
              isLarge
              variant="filled"
              label="Pass all"
              icon="check-all"
              isDisabled={commands.isGuarded || query.isPlaceholderData}
              onPress={() => loadCables(listCablesToVerify, confirmAndPass)}
            />
          )}
        </Column>
      </FixedBody>
    </SplitView>
  );
}
