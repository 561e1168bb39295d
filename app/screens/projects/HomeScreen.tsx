import type { ReactElement } from 'react';

import { MappingProgressBar } from '@/components/mappings/MappingProgressBar';
import { ProjectScreen } from '@/components/navigation/ProjectScreen';
import { Figure } from '@/components/ui/Figure';
import { Row } from '@/components/ui/Flex';
import { InversePanel } from '@/components/ui/InversePanel';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { ScrollBody } from '@/components/ui/ScreenBody';
import { useMappingCounts } from '@/hooks/useMappingCounts';
import { useProject } from '@/hooks/useProject';
import { formatWindow } from '@/lib/format/dates';
import { joinSummary } from '@/lib/format/recordLabels';
import { calculateProgressPercent } from '@/lib/rules/progress';

export function HomeScreen(): ReactElement {
  const project = useProject();
  const countsQuery = useMappingCounts();
  return (
    <ProjectScreen
      title={project.name}
      summary={joinSummary([project.site, formatWindow(project.windowStart, project.windowEnd)])}
    >
      <QueryBoundary query={countsQuery}>
        {(counts) => (
          <ScrollBody>
            <InversePanel>
              <Row>
                <Figure
                  label="Verified"
                  value={`${calculateProgressPercent(counts)}%`}
                  caption={`${counts.verified} of ${counts.withDestination}`}
                />
              </Row>
              <MappingProgressBar counts={counts} hasLegend />
            </InversePanel>
          </ScrollBody>
        )}
      </QueryBoundary>
    </ProjectScreen>
  );
}
