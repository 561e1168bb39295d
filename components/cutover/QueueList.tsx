import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { useDialogs } from '@/components/ui/dialogs/useDialogs';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Flex';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { VirtualList } from '@/components/ui/VirtualList';
import { useCableCommands } from '@/hooks/cutover/useCableCommands';
import { useCutoverLinks } from '@/hooks/cutover/useCutoverLinks';
import { useIsCutoverActive } from '@/hooks/cutover/useIsCutoverActive';
import { useLoadCables } from '@/hooks/cutover/useLoadCables';
import { usePagedProjectQuery } from '@/hooks/useProjectQuery';
import { formatCount } from '@/lib/format/numbers';
import { listCablesToVerify, listQueuedCables } from '@/lib/queries/cutoverLists';
import type { CableReference, QueueState } from '@/types/cutover';

import { InlineResult } from './InlineResult';
import { QueueRow } from './QueueRow';

const EMPTY_TEXTS: Record<QueueState, { title: string; message: string }> = {
  moved: { title: 'Nothing to verify', message: 'A cable waits here once it is moved.' },
  failed: {
    title: 'No failed cables',
    message: 'A cable that fails its check waits here for a retest.',
  },
  rolled_back: {
    title: 'No cables are rolled back',
    message: 'A cable that is moved back waits here for another attempt.',
  },
};

/** Every cable in `state`, each with its next action. */
export function QueueList({ state }: { state: QueueState }): ReactElement {
  const dialogs = useDialogs();
  const commands = useCableCommands();
  const loadCables = useLoadCables();
  const { cutoverAction } = useCutoverLinks();
  const isCutoverActive = useIsCutoverActive();
  const query = usePagedProjectQuery(['queuedCables', state], (database, projectId, page) =>
    listQueuedCables(database, projectId, state, page),
  );
  const canPassAll = isCutoverActive && state === 'moved' && Boolean(query.data?.length);

  async function confirmAndPass(cables: CableReference[]): Promise<void> {
    const cableCount = formatCount(cables.length, 'cable');
    const isConfirmed = await dialogs.confirm({
      title: `Pass ${cableCount}?`,
      message: 'This records that you have checked each of them. Fail any bad link first.',
      confirmLabel: `Pass ${cableCount}`,
    });
    if (isConfirmed) commands.passCheck(cables);
  }

  return (
    <Column isFlexible>
      <QueryBoundary query={query}>
        {(cables) =>
          cables.length === 0 ? (
            <EmptyState icon="check-all" {...EMPTY_TEXTS[state]} actions={[cutoverAction]} />
          ) : (
            <VirtualList
              data={cables}
              keyExtractor={(cable) => cable.id}
              onEndReached={query.loadNextPage}
              renderItem={({ item }) => (
                <QueueRow cable={item} commands={isCutoverActive ? commands : null} />
              )}
            />
          )
        }
      </QueryBoundary>
      <InlineResult />
      {canPassAll && (
        <Button
          isLarge
          variant="filled"
          label="Pass all"
          icon="check-all"
          isDisabled={commands.isGuarded}
          onPress={() => loadCables(listCablesToVerify, confirmAndPass)}
        />
      )}
    </Column>
  );
}
