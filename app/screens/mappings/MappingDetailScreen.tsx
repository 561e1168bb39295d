import type { ReactElement } from 'react';

import { MappingDetailActions } from '@/components/mappings/detail/MappingDetailActions';
import { MappingOverview } from '@/components/mappings/detail/MappingOverview';
import { MappingRecords } from '@/components/mappings/detail/MappingRecords';
import { MappingFaceplates } from '@/components/mappings/MappingFaceplates';
import { ProjectScreen } from '@/components/navigation/ProjectScreen';
import { Card } from '@/components/ui/Card';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { ScrollBody } from '@/components/ui/ScreenBody';
import { useMappingDetail } from '@/hooks/mappings/useMappingDetail';
import { formatStandalonePort } from '@/lib/format/recordLabels';
import type { RouteProps } from '@/types/navigation';

export function MappingDetailScreen({ route }: RouteProps<'MappingDetail'>): ReactElement {
  const query = useMappingDetail(route.params.mappingId);
  const mapping = query.error ? undefined : query.data?.mapping;
  return (
    <ProjectScreen
      title={mapping ? formatStandalonePort(mapping.sourcePortLabel) : 'Mapping'}
      summary={mapping?.sourceDeviceName}
      helpTopicId="cablePaths"
      footer={mapping && <MappingDetailActions mapping={mapping} />}
    >
      <QueryBoundary query={query}>
        {(detail) => (
          <ScrollBody isNarrow>
            <Card layout="padded">
              <MappingOverview detail={detail} />
            </Card>
            <MappingFaceplates detail={detail} />
            <MappingRecords mapping={detail.mapping} />
          </ScrollBody>
        )}
      </QueryBoundary>
    </ProjectScreen>
  );
}
