import type { ReactElement } from 'react';

import { ElapsedFigure } from '@/components/cutover/ElapsedFigure';
import { FinishFigure } from '@/components/cutover/FinishFigure';
import { MappingProgressBar } from '@/components/mappings/MappingProgressBar';
import { Figure } from '@/components/ui/Figure';
import { Row } from '@/components/ui/Flex';
import { InversePanel } from '@/components/ui/InversePanel';
import { useNow } from '@/hooks/useNow';
import { useProject } from '@/hooks/useProject';
import { formatDay, formatDuration, formatTime } from '@/lib/format/dates';
import { formatNumber } from '@/lib/format/numbers';
import { calculateProgressPercent, type MappingCounts } from '@/lib/rules/progress';

import { StatusTrack } from './StatusTrack';

const CLOCK_INTERVAL_MS = 30_000;

function WindowFigure(): ReactElement {
  const { windowStart } = useProject();
  const now = useNow(CLOCK_INTERVAL_MS);
  if (windowStart === null) return <Figure label="Window" value="–" caption="not set" />;

  const remainingMs = Date.parse(windowStart) - now.getTime();
  const caption = remainingMs > 0 ? `in ${formatDuration(remainingMs)}` : formatDay(windowStart);
  return <Figure label="Window" value={formatTime(windowStart)} caption={caption} />;
}

export function StatusPanel({ counts }: { counts: MappingCounts }): ReactElement {
  const { status, signedAt } = useProject();
  return (
    <InversePanel>
      <StatusTrack status={status} />
      <Row>
        <Figure
          label="Verified"
          value={`${calculateProgressPercent(counts)}%`}
          caption={`${formatNumber(counts.verified)} of ${formatNumber(counts.withDestination)}`}
        />
        {status === 'in_cutover' ? (
          <>
            <ElapsedFigure />
            <FinishFigure />
          </>
        ) : (
          <>
            <Figure
              label="Mapped"
              value={formatNumber(counts.withDestination)}
              caption={`of ${formatNumber(counts.total)}`}
            />
            {signedAt ? (
              <Figure label="Signed" value={formatTime(signedAt)} caption={formatDay(signedAt)} />
            ) : (
              <WindowFigure />
            )}
          </>
        )}
      </Row>
      <MappingProgressBar counts={counts} hasLegend />
    </InversePanel>
  );
}
