import type { ReactElement, ReactNode } from 'react';

import { Faceplate } from '@/components/devices/Faceplate';
import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Flex';
import { ScrollBody } from '@/components/ui/ScreenBody';
import { formatMappingEnds } from '@/lib/format/recordLabels';
import type { VerdictResult } from '@/types/verification';

interface VerdictPaneProps {
  result: VerdictResult;
  children: ReactNode;
}

/** Names the selected cable and shows where its destination port is on the switch. */
export function VerdictPane({ result, children }: VerdictPaneProps): ReactElement {
  const { destDeviceId, destPortId } = result.mapping;
  return (
    <ScrollBody>
      <Column gap="xs">
        <AppText variant="heading" role="heading" aria-level={2}>
          {result.evidence.endpoint}
        </AppText>
        <AppText variant="secondary" isMonospace>
          {formatMappingEnds(result.mapping)}
        </AppText>
      </Column>
      {destDeviceId !== null && destPortId !== null && (
        <Faceplate isDimmed deviceId={destDeviceId} markedPortId={destPortId} />
      )}
      {children}
    </ScrollBody>
  );
}
