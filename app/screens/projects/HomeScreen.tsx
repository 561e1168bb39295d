import type { ReactElement } from 'react';

import { AttentionCard } from '@/components/home/AttentionCard';
import { HandoverCard } from '@/components/home/HandoverCard';
import { PlanningGuide } from '@/components/home/PlanningGuide';
import { SectionTiles } from '@/components/home/SectionTiles';
import { StatusPanel } from '@/components/home/StatusPanel';
import { ProjectScreen } from '@/components/navigation/ProjectScreen';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { ScrollBody } from '@/components/ui/ScreenBody';
import { useLayout } from '@/components/ui/useLayout';
import { useNextAction } from '@/hooks/home/useNextAction';
import { useProjectOverview } from '@/hooks/home/useProjectOverview';
import { useIsReadOnly, useProject } from '@/hooks/useProject';
import { formatWindow } from '@/lib/format/dates';
import { joinSummary } from '@/lib/format/recordLabels';
import type { RouteProps } from '@/types/navigation';
import type { Action } from '@/types/ui';

export function HomeScreen({ navigation }: RouteProps<'Home'>): ReactElement {
  const project = useProject();
  const isReadOnly = useIsReadOnly();
  const { isPhone, isShort } = useLayout();
  const areTilesLast = isPhone || isShort;
  const overviewQuery = useProjectOverview();
  const nextAction = useNextAction(overviewQuery.data);
  const windowText = formatWindow(project.windowStart, project.windowEnd);
  const editAction: Action = {
    label: 'Edit project',
    description: 'Name, site, window and operator',
    icon: 'pencil-outline',
    onPress: () => navigation.navigate('ProjectEditor', { projectId: project.id }),
  };

  return (
    <ProjectScreen
      title={project.name}
      summary={isPhone ? (project.site ?? windowText) : joinSummary([project.site, windowText])}
      actions={isReadOnly ? [] : [editAction]}
      primaryAction={nextAction}
    >
      <QueryBoundary query={overviewQuery}>
        {(overview) => (
          <ScrollBody>
            <StatusPanel counts={overview.mappingCounts} />
            {project.status === 'planning' && !isReadOnly && <PlanningGuide overview={overview} />}
            {!areTilesLast && <SectionTiles overview={overview} />}
            {project.status === 'signed_off' ? (
              <HandoverCard />
            ) : (
              <AttentionCard overview={overview} />
            )}
            {areTilesLast && <SectionTiles overview={overview} />}
          </ScrollBody>
        )}
      </QueryBoundary>
    </ProjectScreen>
  );
}
