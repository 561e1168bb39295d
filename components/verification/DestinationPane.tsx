import type { ReactElement, ReactNode } from 'react';

import { Faceplate } from '@/components/devices/Faceplate';
import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Flex';
import { ScrollBody } from '@/components/ui/ScreenBody';
import { formatMappingEnds } from '@/lib/format/recordLabels';
import type { MappingEnds, MappingRow } from '@/types/mappingRow';

interface DestinationPaneProps {
  title: string;
  mapping: MappingEnds & Pick<MappingRow, 'destDeviceId' | 'destPortId'>;
  children: ReactNode;
}

/** Names the selected cable and shows where its destination port is on the switch. */
export function DestinationPane({ title, mapping, children }: DestinationPaneProps): ReactElement {
  const { destDeviceId, destPortId } = mapping;
  return (
    <ScrollBody>
      <Column gap="xs">
        <AppText variant="heading" role="heading" aria-level={2}>
          {title}
        </AppText>
        <AppText variant="secondary" isMonospace>
          {formatMappingEnds(mapping)}
        </AppText>
      </Column>
      {destDeviceId !== null && destPortId !== null && (
        <Faceplate isDimmed deviceId={destDeviceId} markedPortId={destPortId} />
      )}
      {children}
    </ScrollBody>
  );
}
