import type { ReactElement, ReactNode } from 'react';

import { MappingStateBadge } from '@/components/mappings/MappingStateBadge';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { MAPPING_STATE_APPEARANCE } from '@/constants/appearance';
import { MAPPING_STATE_LABELS, VERDICT_LABELS } from '@/constants/labels';
import { useOpenLink } from '@/hooks/useAppNavigation';
import type { CableText } from '@/lib/format/cableText';
import { formatMappingEnds, joinSummary } from '@/lib/format/recordLabels';
import type { MappingRow } from '@/types/mappingRow';

interface CableRowProps {
  cable: MappingRow;
  text: CableText;
  /** Defaults to opening the cable's details. */
  onPress?: (mappingId: string) => void;
  leading?: ReactNode;
  /** Buttons that replace the state badge. */
  controls?: ReactNode;
  isSelected?: boolean;
}

/** Adds a zero-width space, so that `GigabitEthernet1/0/31` does not wrap inside its numbers. */
function allowBreakAfterPrefix(portText: string): string {
  return portText.replace(/([a-z]{5})(\d)/gi, '$1\u200B$2');
}

/** A cable in a list of the cutover or of a step. */
export function CableRow({
  cable,
  text,
  onPress,
  leading,
  controls,
  isSelected,
}: CableRowProps): ReactElement {
  const openLink = useOpenLink();
  const { state, verdict, description } = cable;
  const stateLabel = MAPPING_STATE_LABELS[state];
  const isStateNamed = Boolean(controls) && state !== 'moved';

  function openCable(mappingId: string): void {
    openLink({ screen: 'MappingDetail', params: { mappingId } });
  }

  return (
    <ListRow
      isMultiline
      title={
        <AppText isMonospace variant={controls ? 'bodyStrong' : 'secondaryStrong'}>
          {allowBreakAfterPrefix(text.title)}
        </AppText>
      }
      subtitle={joinSummary([
        isStateNamed && stateLabel,
        verdict && VERDICT_LABELS[verdict],
        description,
        text.detail,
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
