import type { ReactElement, ReactNode } from 'react';

import { MappingStateBadge } from '@/components/mappings/MappingStateBadge';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { MAPPING_STATE_APPEARANCE } from '@/constants/appearance';
import { MAPPING_STATE_LABELS, VERDICT_LABELS } from '@/constants/labels';
import { useOpenLink } from '@/hooks/useAppNavigation';
import { formatMappingEnds, joinSummary } from '@/lib/format/recordLabels';
import type { MappingRow } from '@/types/mappingRow';

interface CableRowProps {
  cable: MappingRow;
  /** Defaults to opening the cable's details. */
  onPress?: (mappingId: string) => void;
  leading?: ReactNode;
  /** Buttons that replace the state badge. */
  controls?: ReactNode;
  /** Shows the move from the destination back to the source. */
  isReversed?: boolean;
  isSelected?: boolean;
}

/** A cable in a list of the cutover or of a step. */
export function CableRow({
  cable,
  onPress,
  leading,
  controls,
  isReversed,
  isSelected,
}: CableRowProps): ReactElement {
  const openLink = useOpenLink();
  const { state, verdict, description, sourcePortLabel, destPortLabel } = cable;
  const portLabels = isReversed
    ? [destPortLabel, sourcePortLabel]
    : [sourcePortLabel, destPortLabel];
  const stateLabel = MAPPING_STATE_LABELS[state];
  const isStateNamed = Boolean(controls) && state !== 'moved';

  function openCable(mappingId: string): void {
    openLink({ screen: 'MappingDetail', params: { mappingId } });
  }

  return (
    <ListRow
      isMultiline
      title={
        <AppText isMonospace variant="secondaryStrong">
          {portLabels.filter(Boolean).join(' → ')}
        </AppText>
      }
      subtitle={joinSummary([
        isStateNamed && stateLabel,
        verdict && VERDICT_LABELS[verdict],
        description,
        cable.sourceDeviceName,
      ])}
      accessibilityLabel={joinSummary([formatMappingEnds(cable), stateLabel, description])}
      stripeTone={MAPPING_STATE_APPEARANCE[state].tone}
      leading={leading}
      trailing={!controls && <MappingStateBadge state={state} />}
      controls={controls}
      isSelected={isSelected}
      onPress={() => (onPress ?? openCable)(cable.id)}
    />
  );
}
