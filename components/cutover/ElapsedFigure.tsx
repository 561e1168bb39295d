import type { ReactElement } from 'react';

import { Figure } from '@/components/ui/Figure';
import { useLayout } from '@/components/ui/useLayout';
import { useNow } from '@/hooks/useNow';
import { useProject } from '@/hooks/useProject';
import { formatDuration } from '@/lib/format/dates';
import { formatTimer, roundUpToMinute } from '@/lib/format/timers';

const TICK_INTERVAL_MS = 1000;

/** The time since the cutover started, against the time that the window left for it. */
export function ElapsedFigure(): ReactElement {
  const { archived, cutoverStartedAt, signedAt, windowEnd } = useProject();
  const { isPhone } = useLayout();
  const now = useNow(TICK_INTERVAL_MS);
  const isAbandoned = archived && signedAt === null;
  if (cutoverStartedAt === null || isAbandoned) {
    return <Figure label="Elapsed" value="–" tone="secondaryText" />;
  }

  const startMs = Date.parse(cutoverStartedAt);
  const elapsedMs = (signedAt === null ? now.getTime() : Date.parse(signedAt)) - startMs;
  const value = formatTimer(elapsedMs, { hasSeconds: !isPhone });
  if (windowEnd === null) return <Figure label="Elapsed" value={value} />;

  const availableMs = Date.parse(windowEnd) - startMs;
  const isOverrun = elapsedMs > availableMs;
  const caption = isOverrun
    ? `${formatDuration(roundUpToMinute(elapsedMs - availableMs))} over`
    : `of ${formatTimer(roundUpToMinute(availableMs))}`;
  return (
    <Figure label="Elapsed" value={value} caption={caption} tone={isOverrun ? 'danger' : 'text'} />
  );
}
