import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useOpenLink } from '@/hooks/useAppNavigation';
import { useProjectQuery } from '@/hooks/useProjectQuery';
import { formatCount } from '@/lib/format/numbers';
import { countUnlinkedMappings } from '@/lib/queries/stepMappings';

export function UnlinkedCablesNotice(): ReactElement | null {
  const openLink = useOpenLink();
  const { data: unlinkedCount } = useProjectQuery(['unlinkedMappingCount'], countUnlinkedMappings, {
    isDeferred: true,
  });
  if (!unlinkedCount) return null;
  return (
    <Notice
      tone="info"
      message={`${formatCount(unlinkedCount, 'cable is', 'cables are')} in no step.`}
      action={{ label: 'Generate steps', onPress: () => openLink({ screen: 'GenerateSteps' }) }}
    />
  );
}
