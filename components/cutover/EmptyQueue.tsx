import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { useCutoverLinks } from '@/hooks/cutover/useCutoverLinks';
import { useMappingCounts } from '@/hooks/useMappingCounts';
import type { QueueState } from '@/types/cutover';

import { NoCableState } from './NoCableState';

const EMPTY_TEXTS: Record<QueueState, { title: string; message: string }> = {
  moved: { title: 'Nothing to verify', message: 'A cable waits here once it is moved.' },
  failed: {
    title: 'No failed cables',
    message: 'A cable that fails its check waits here for a retest.',
  },
  rolled_back: {
    title: 'No cables are rolled back',
    message: 'A cable that is moved back waits here for another attempt.',
  },
};

export function EmptyQueue({ state }: { state: QueueState }): ReactElement {
  const { cutoverAction } = useCutoverLinks();
  const counts = useMappingCounts().data;
  if (counts && counts.verified === counts.withDestination) return <NoCableState counts={counts} />;
  return <EmptyState icon="check-all" {...EMPTY_TEXTS[state]} actions={[cutoverAction]} />;
}
