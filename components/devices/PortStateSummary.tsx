import type { ReactElement } from 'react';

import { MappingProgressBar } from '@/components/mappings/MappingProgressBar';
import { Column } from '@/components/ui/Flex';
import { sumMappingCounts } from '@/lib/rules/progress';
import type { PortStatus } from '@/types/portStatus';

import { PortStateLegend } from './PortStateLegend';

/** The progress of a device's cables, above the legend of its port grid. */
export function PortStateSummary({ ports }: { ports: readonly PortStatus[] }): ReactElement {
  const counts = sumMappingCounts(
    ports.map(({ state }) => ({ state, isExcluded: false, count: 1 })),
  );
  return (
    <Column gap="sm">
      <MappingProgressBar counts={counts} />
      <PortStateLegend counts={counts} />
    </Column>
  );
}
