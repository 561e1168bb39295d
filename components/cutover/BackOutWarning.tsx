import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useBackOutEstimate } from '@/hooks/cutover/useBackOutEstimate';
import { useCutoverLinks } from '@/hooks/cutover/useCutoverLinks';
import { useMappingCounts } from '@/hooks/useMappingCounts';

/** Warns, while work remains, that the window no longer has time to move the cables back. */
export function BackOutWarning(): ReactElement | null {
  const { backOutAction } = useCutoverLinks();
  const counts = useMappingCounts().data;
  const estimate = useBackOutEstimate();
  if (!estimate?.isOverrun || counts?.verified === counts?.withDestination) return null;
  return (
    <Notice
      tone="warning"
      icon="timer-alert-outline"
      message={estimate.message}
      action={backOutAction}
    />
  );
}
