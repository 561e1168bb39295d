import type { ReactElement } from 'react';

import { BackOutList } from '@/components/cutover/BackOutList';
import { InlineResultProvider } from '@/components/cutover/InlineResult';
import { ProjectScreen } from '@/components/navigation/ProjectScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { useCutoverLinks } from '@/hooks/cutover/useCutoverLinks';
import { useMappingCounts } from '@/hooks/useMappingCounts';
import { usePagedProjectQuery } from '@/hooks/useProjectQuery';
import { formatCount } from '@/lib/format/numbers';
import { listBackOutCables } from '@/lib/queries/cutoverLists';
import { countCablesAtDestination } from '@/lib/rules/mappingTransitions';

export function BackOutScreen(): ReactElement {
  const { rollbacksAction } = useCutoverLinks();
  const counts = useMappingCounts().data;
  const query = usePagedProjectQuery(['backOutCables'], listBackOutCables);
  return (
    <ProjectScreen
      title="Back out"
      summary={
        counts && `${formatCount(countCablesAtDestination(counts), 'cable')}, last moved first`
      }
      helpTopicId="cutover"
    >
      <InlineResultProvider>
        <QueryBoundary query={query}>
          {([nextCable, ...followingCables]) =>
            nextCable ? (
              <BackOutList
                nextCableId={nextCable.id}
                followingCables={followingCables}
                onEndReached={query.loadNextPage}
              />
            ) : (
              <EmptyState
                icon="undo-variant"
                title="Nothing to move back"
                message="Every cable is in its port on the current switch."
                actions={[rollbacksAction]}
              />
            )
          }
        </QueryBoundary>
      </InlineResultProvider>
    </ProjectScreen>
  );
}
