import type { ReactElement } from 'react';

import { MappingDetailActions } from '@/components/mappings/detail/MappingDetailActions';
import { MappingOverview } from '@/components/mappings/detail/MappingOverview';
import { MappingRecords } from '@/components/mappings/detail/MappingRecords';
import { MappingFaceplates } from '@/components/mappings/MappingFaceplates';
import { ProjectScreen } from '@/components/navigation/ProjectScreen';
import { Card } from '@/components/ui/Card';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { ScrollBody } from '@/components/ui/ScreenBody';
import { useLayout } from '@/components/ui/useLayout';
import { useMappingDetail } from '@/hooks/mappings/useMappingDetail';
import { formatStandalonePort } from '@/lib/format/recordLabels';
import type { MappingDetail } from '@/lib/queries/mappingDetail';
import type { RouteProps } from '@/types/navigation';
import type { PortStatus } from '@/types/portStatus';

export function MappingDetailScreen({
  route,
  navigation,
}: RouteProps<'MappingDetail'>): ReactElement {
  const { isShort } = useLayout();
  const query = useMappingDetail(route.params.mappingId);
  const loadedDetail = query.error ? undefined : query.data;
  const mapping = loadedDetail?.mapping;

  function showPortMapping({ mappingId }: PortStatus): void {
    if (mappingId !== null) navigation.setParams({ mappingId });
  }

  function renderDetail(detail: MappingDetail): ReactElement {
    const faceplates = <MappingFaceplates isDimmed detail={detail} onPortPress={showPortMapping} />;
    return (
      <ScrollBody isNarrow>
        {!isShort && faceplates}
        <Card layout="padded">
          <MappingOverview detail={detail} />
        </Card>
        {isShort && faceplates}
        <MappingRecords key={detail.mapping.id} mapping={detail.mapping} />
      </ScrollBody>
    );
  }

  return (
    <ProjectScreen
      title={mapping ? formatStandalonePort(mapping.sourcePortLabel) : 'Mapping'}
      summary={mapping?.sourceDeviceName}
      helpTopicId="cablePaths"
      footer={loadedDetail && <MappingDetailActions detail={loadedDetail} />}
    >
      <QueryBoundary query={query}>{renderDetail}</QueryBoundary>
    </ProjectScreen>
  );
}
