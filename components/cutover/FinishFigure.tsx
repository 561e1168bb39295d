import type { ReactElement } from 'react';

import { Figure } from '@/components/ui/Figure';
import { useLayout } from '@/components/ui/useLayout';
import { useMovePace } from '@/hooks/cutover/useMovePace';
import { useMappingCounts } from '@/hooks/useMappingCounts';
import { useNow } from '@/hooks/useNow';
import { useProject } from '@/hooks/useProject';
import { formatDuration, formatTime } from '@/lib/format/dates';
import { roundUpToMinute } from '@/lib/format/timers';
import { estimateMoves } from '@/lib/rules/cutoverPace';

const TICK_INTERVAL_MS = 10_000;

function formatSpareTime(spareMs: number): string {
  return spareMs < 0
    ? `${formatDuration(roundUpToMinute(-spareMs))} late`
    : `${formatDuration(spareMs)} spare`;
}

/** When the last cable will be moved at the measured pace, or when it was. */
export function FinishFigure(): ReactElement {
  const { archived, signedAt, windowEnd } = useProject();
  const { isPhone } = useLayout();
  const now = useNow(TICK_INTERVAL_MS);
  const counts = useMappingCounts().data;
  const pace = useMovePace();
  const label = isPhone ? 'Finish' : 'Finish at this pace';

  if (signedAt !== null) return <Figure label="Finished" value={formatTime(signedAt)} />;
  if (archived) return <Figure label="Finished" value="–" tone="secondaryText" />;
  if (!counts || !pace) return <Figure label={label} value="–" tone="secondaryText" />;
  if (counts.mapped === 0 && pace.lastMovedAt !== null) {
    return <Figure label="Last move" value={formatTime(pace.lastMovedAt)} />;
  }
  if (pace.msPerCable === null) {
    const caption = isPhone ? undefined : 'after a few cables';
    return <Figure label={label} value="–" caption={caption} tone="secondaryText" />;
  }

  const { finishAt, spareMs } = estimateMoves(counts.mapped, pace.msPerCable, now, windowEnd);
  if (spareMs === null) return <Figure label={label} value={formatTime(finishAt)} />;
  const isLate = spareMs < 0;
  const shortCaption = isLate ? 'late' : undefined;
  return (
    <Figure
      label={label}
      value={formatTime(finishAt)}
      caption={isPhone ? shortCaption : formatSpareTime(spareMs)}
      tone={isLate ? 'danger' : 'success'}
    />
  );
}
