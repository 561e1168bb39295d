import type { ReactElement } from 'react';

import { MappingStateBadge } from '@/components/mappings/MappingStateBadge';
import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { useLayout } from '@/components/ui/useLayout';
import { formatNumber } from '@/lib/format/numbers';
import { joinSummary } from '@/lib/format/recordLabels';
import type { CableSearch } from '@/lib/queries/cablePositions';
import type { CutoverCable } from '@/lib/queries/cutoverCables';

interface CableHeaderProps {
  cable: CutoverCable;
  onNavigate: (direction: CableSearch['direction']) => void;
}

export function CableHeader({ cable, onNavigate }: CableHeaderProps): ReactElement {
  const { isPhone } = useLayout();
  const { numberInStep, state } = cable;
  const name = cable.endpointName ?? cable.description;
  const position =
    numberInStep &&
    `${formatNumber(numberInStep.cableNumber)} of ${formatNumber(numberInStep.cableCount)}`;
  return (
    <Row>
      <Column isFlexible>
        <AppText variant="label" role="heading" aria-level={2} numberOfLines={1}>
          {joinSummary([
            state === 'mapped' ? 'Next cable' : 'Cable',
            position && (isPhone ? position : `${position} in this step`),
          ])}
        </AppText>
        {isPhone && name !== null && (
          <AppText variant="heading" numberOfLines={1}>
            {name}
          </AppText>
        )}
      </Column>
      {state !== 'mapped' && <MappingStateBadge state={state} />}
      <IconButton label="Previous cable" icon="chevron-left" onPress={() => onNavigate('desc')} />
      <IconButton label="Next cable" icon="chevron-right" onPress={() => onNavigate('asc')} />
    </Row>
  );
}
