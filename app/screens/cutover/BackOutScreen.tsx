import type { ReactElement } from 'react';

import { BackOutList } from '@/components/cutover/BackOutList';
import { InlineResultProvider } from '@/components/cutover/InlineResult';
import { ReassignedCableList } from '@/components/cutover/ReassignedCableList';
import { ProjectScreen } from '@/components/navigation/ProjectScreen';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { useMappingCounts } from '@/hooks/useMappingCounts';
import { usePagedProjectQuery, useProjectQuery } from '@/hooks/useProjectQuery';
import { formatCount } from '@/lib/format/numbers';
import { listBackOutCables } from '@/lib/queries/cutoverLists';
import { listReassignedCables } from '@/lib/queries/occupiedPort';
import { countCablesAtDestination } from '@/lib/rules/mappingTransitions';

export function BackOutScreen(): ReactElement {
  const counts = useMappingCounts().data;
  const query = usePagedProjectQuery(['backOutCables'], listBackOutCables);
  const reassignedQuery = useProjectQuery(['reassignedCables'], listReassignedCables);
  const reassignedCount = reassignedQuery.data?.length ?? 0;
  return (
    <ProjectScreen
      title="Back out"
      summary={
        counts &&
        `${formatCount(countCablesAtDestination(counts) + reassignedCount, 'cable')}, last moved first`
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
              <ReassignedCableList query={reassignedQuery} />
            )
          }
        </QueryBoundary>
      </InlineResultProvider>
    </ProjectScreen>
  );
}
