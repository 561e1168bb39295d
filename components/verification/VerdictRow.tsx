import type { ReactElement } from 'react';

import { MappingStateBadge } from '@/components/mappings/MappingStateBadge';
import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { useLayout } from '@/components/ui/useLayout';
import { formatMappingDestination, formatStandalonePort } from '@/lib/format/recordLabels';
import { describeResult, getResultBadge } from '@/lib/format/verdicts';
import type { VerdictResult } from '@/types/verification';

interface VerdictRowProps {
  result: VerdictResult;
  /** Names the destination's switch, in a check of several. */
  hasSwitchName: boolean;
  isSelected: boolean;
  onPress: (result: VerdictResult) => void;
}

export function VerdictRow(props: VerdictRowProps): ReactElement {
  const { result } = props;
  const { mapping, evidence } = result;
  const { isPhone } = useLayout();
  const { label, tone, icon } = getResultBadge(result);
  const destination = props.hasSwitchName
    ? formatMappingDestination(mapping)
    : formatStandalonePort(evidence.portLabel);
  const description = describeResult(result);

  return (
    <ListRow
      isMultiline
      accessibilityLabel={`${evidence.endpoint}, ${destination}, ${label}. ${description}`}
      title={
        <>
          {`${evidence.endpoint}  `}
          <AppText variant="secondary" isMonospace>
            {destination}
          </AppText>
        </>
      }
      subtitle={
        <>
          <AppText variant="secondaryStrong" tone={tone}>
            {label}
          </AppText>
          {isPhone ? '\n' : ' · '}
          {description}
        </>
      }
      leading={<IconTile icon={icon} tone={tone} />}
      trailing={!isPhone && <MappingStateBadge state={mapping.state} />}
      stripeTone={tone}
      isSelected={props.isSelected}
      onPress={() => props.onPress(result)}
    />
  );
}
