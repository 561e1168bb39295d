import type { ReactElement } from 'react';

import { ElapsedFigure } from '@/components/cutover/ElapsedFigure';
import { FinishFigure } from '@/components/cutover/FinishFigure';
import { MappingProgressBar } from '@/components/mappings/MappingProgressBar';
import { ProjectFigures, VerifiedFigure } from '@/components/projects/ProjectFigures';
import { Row } from '@/components/ui/Flex';
import { InversePanel } from '@/components/ui/InversePanel';
import { useProject } from '@/hooks/useProject';
import type { MappingCounts } from '@/lib/rules/progress';

import { StatusTrack } from './StatusTrack';

export function StatusPanel({ counts }: { counts: MappingCounts }): ReactElement {
  const project = useProject();
  return (
    <InversePanel>
      <StatusTrack status={project.status} />
      {project.status === 'in_cutover' ? (
        <Row>
          <VerifiedFigure counts={counts} />
          <ElapsedFigure />
          <FinishFigure />
        </Row>
      ) : (
        <ProjectFigures project={project} counts={counts} />
      )}
      <MappingProgressBar counts={counts} hasLegend />
    </InversePanel>
  );
}
