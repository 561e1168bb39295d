import type { ReactElement } from 'react';

import { Figure } from '@/components/ui/Figure';
import { Row } from '@/components/ui/Flex';
import { useNow } from '@/hooks/useNow';
import { formatDay, formatDuration, formatTime } from '@/lib/format/dates';
import { formatNumber } from '@/lib/format/numbers';
import { calculateProgressPercent, type MappingCounts } from '@/lib/rules/progress';
import type { ProjectDetails } from '@/types/entities';

export function VerifiedFigure({ counts }: { counts: MappingCounts }): ReactElement {
  const { verified, withDestination } = counts;
  const caption = `${formatNumber(verified)} of ${formatNumber(withDestination)}`;
  return (
    <Figure label="Verified" value={`${calculateProgressPercent(counts)}%`} caption={caption} />
  );
}

function WindowFigure({ windowStart }: Pick<ProjectDetails, 'windowStart'>): ReactElement {
  const now = useNow();
  if (windowStart === null) return <Figure label="Window" value="–" caption="not set" />;

  const remainingMs = Date.parse(windowStart) - now.getTime();
  const caption = remainingMs > 0 ? `in ${formatDuration(remainingMs)}` : formatDay(windowStart);
  return <Figure label="Window" value={formatTime(windowStart)} caption={caption} />;
}

interface ProjectFiguresProps {
  project: ProjectDetails;
  counts: MappingCounts;
}

/** The verified and mapped counts, and the time of the sign-off or else of the window. */
export function ProjectFigures({ project, counts }: ProjectFiguresProps): ReactElement {
  const { signedAt, windowStart } = project;
  return (
    <Row>
      <VerifiedFigure counts={counts} />
      <Figure
        label="Mapped"
        value={formatNumber(counts.withDestination)}
        caption={`of ${formatNumber(counts.total)}`}
      />
      {signedAt ? (
        <Figure label="Signed" value={formatTime(signedAt)} caption={formatDay(signedAt)} />
      ) : (
        <WindowFigure windowStart={windowStart} />
      )}
    </Row>
  );
}
