import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { useLayout } from '@/components/ui/useLayout';
import { formatNumber } from '@/lib/format/numbers';
import { joinSummary } from '@/lib/format/recordLabels';
import type { CableSearch } from '@/lib/queries/cablePositions';
import type { CutoverCable } from '@/lib/queries/cutoverCables';

import { CableHeading } from './CableHeading';

interface CableNavigatorProps {
  cable: CutoverCable;
  onNavigate: (direction: CableSearch['direction']) => void;
}

/** The cable's position in its step, with Previous and Next. */
export function CableNavigator({ cable, onNavigate }: CableNavigatorProps): ReactElement {
  const { isPhone } = useLayout();
  const { numberInStep, state } = cable;
  const position =
    numberInStep &&
    `${formatNumber(numberInStep.cableNumber)} of ${formatNumber(numberInStep.cableCount)}`;
  const title = joinSummary([
    state === 'mapped' ? 'Next cable' : 'Cable',
    position && (isPhone ? position : `${position} in this step`),
  ]);
  return (
    <CableHeading title={title} cable={cable}>
      <IconButton label="Previous cable" icon="chevron-left" onPress={() => onNavigate('desc')} />
      <IconButton label="Next cable" icon="chevron-right" onPress={() => onNavigate('asc')} />
    </CableHeading>
  );
}
