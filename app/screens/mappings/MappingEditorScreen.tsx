import type { ReactElement } from 'react';

import { MappingForm } from '@/components/mappings/editor/MappingForm';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { useProjectQuery } from '@/hooks/useProjectQuery';
import { getMappingDetail } from '@/lib/queries/mappingDetail';
import type { RouteProps } from '@/types/navigation';

export function MappingEditorScreen({ route }: RouteProps<'MappingEditor'>): ReactElement {
  const { mappingId, addedPort } = route.params;
  const query = useProjectQuery(['mappingEditor', mappingId], (database, projectId) =>
    getMappingDetail(database, projectId, mappingId),
  );
  return (
    <QueryScreen title="Edit mapping" query={query}>
      {(detail) => <MappingForm detail={detail} addedPort={addedPort} />}
    </QueryScreen>
  );
}
