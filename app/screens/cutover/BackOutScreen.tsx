import type { ReactElement } from 'react';

import { BackOutList } from '@/components/cutover/BackOutList';
import { BackOutPane } from '@/components/cutover/BackOutPane';
import { BackOutWorkspace } from '@/components/cutover/BackOutWorkspace';
import { CablePane } from '@/components/cutover/CablePane';
import { InlineResultProvider } from '@/components/cutover/InlineResult';
import { ProjectScreen } from '@/components/navigation/ProjectScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { FixedBody } from '@/components/ui/ScreenBody';
import { useBackOutCableCount } from '@/hooks/cutover/useBackOutCableCount';
import { useBackOutCables } from '@/hooks/cutover/useBackOutCables';
import { useBackOutCommands } from '@/hooks/cutover/useBackOutCommands';
import { useCutoverLinks } from '@/hooks/cutover/useCutoverLinks';
import { formatCount } from '@/lib/format/numbers';
import type { MappingRow } from '@/types/mappingRow';

interface BackOutBodyProps {
  cables: MappingRow[];
  onEndReached: () => void;
}

function BackOutBody({ cables, onEndReached }: BackOutBodyProps): ReactElement {
  const { rollbacksAction, cutoverAction } = useCutoverLinks();
  const commands = useBackOutCommands();
  const [nextCable] = cables;
  if (!nextCable) {
    return (
      <CablePane buttons={null}>
        <EmptyState
          icon="undo-variant"
          title="Nothing to move back"
          message="Every cable is in its port on the current switch."
          actions={[cutoverAction, rollbacksAction]}
        />
      </CablePane>
    );
  }
  return (
    <BackOutWorkspace
      cablePane={<BackOutPane mappingId={nextCable.id} commands={commands} />}
      listPane={<BackOutList cables={cables} onEndReached={onEndReached} />}
    />
  );
}

export function BackOutScreen(): ReactElement {
  const query = useBackOutCables();
  const cableCount = useBackOutCableCount();
  return (
    <ProjectScreen
      title="Back out"
      summary={cableCount === undefined ? null : `${formatCount(cableCount, 'cable')} to move back`}
      helpTopicId="cutover"
    >
      <InlineResultProvider>
        <FixedBody>
          <QueryBoundary query={query}>
            {(cables) => <BackOutBody cables={cables} onEndReached={query.loadNextPage} />}
          </QueryBoundary>
        </FixedBody>
      </InlineResultProvider>
    </ProjectScreen>
  );
}
