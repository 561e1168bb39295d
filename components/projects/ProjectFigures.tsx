import type { ReactElement } from 'react';

import { Figure } from '@/components/ui/Figure';
import { Row } from '@/components/ui/Flex';
import { useLayout } from '@/components/ui/useLayout';
import { useNow } from '@/hooks/useNow';
import { formatDay, formatDuration, formatTime } from '@/lib/format/dates';
import { formatNumber } from '@/lib/format/numbers';
import {
  calculateProgressPercent,
  countPortsToMap,
  type MappingCounts,
} from '@/lib/rules/progress';
import type { ProjectDetails } from '@/types/entities';

export function VerifiedFigure({ counts }: { counts: MappingCounts }): ReactElement {
  const { verified, withDestination } = counts;
  const caption = `${formatNumber(verified)} of ${formatNumber(withDestination)}`;
  return (
    <Figure
      label="Verified"
      value={`${calculateProgressPercent(counts)}%`}
      caption={verified < withDestination ? caption : undefined}
    />
  );
}

function WindowFigure({ windowStart }: Pick<ProjectDetails, 'windowStart'>): ReactElement {
  const now = useNow();
  const { isPhone } = useLayout();
  if (windowStart === null) return <Figure label="Window" value="Not set" tone="secondaryText" />;

  const remainingMs = Date.parse(windowStart) - now.getTime();
  const label = remainingMs > 0 && !isPhone ? `Window in ${formatDuration(remainingMs)}` : 'Window';
  return <Figure label={label} value={formatDay(windowStart)} caption={formatTime(windowStart)} />;
}

interface ProjectFiguresProps {
  project: ProjectDetails;
  counts: MappingCounts;
}

/** The verified and mapped counts, and the start of the window. */
export function ProjectFigures({ project, counts }: ProjectFiguresProps): ReactElement {
  const portCount = countPortsToMap(counts);
  return (
    <Row>
      <VerifiedFigure counts={counts} />
      <Figure
        label="Mapped"
        value={formatNumber(counts.withDestination)}
        caption={portCount > 0 ? `of ${formatNumber(portCount)}` : 'ports'}
      />
      <WindowFigure windowStart={project.windowStart} />
    </Row>
  );
}
