import type { ReactElement } from 'react';

import { Chip, ChipRow } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Flex';
import { MAPPING_STATE_APPEARANCE } from '@/constants/appearance';
import { MAPPING_STATE_LABELS } from '@/constants/labels';
import type { Tone } from '@/constants/palette';
import { useProjectQuery } from '@/hooks/useProjectQuery';
import { formatNumber } from '@/lib/format/numbers';
import { countUndecidedPorts } from '@/lib/queries/portMap';
import type { MappingFilter, MappingStateFilter } from '@/lib/rules/mappingSearch';
import type { MappingCounts } from '@/lib/rules/progress';

import { DeviceFilterButton } from './DeviceFilterButton';

interface StateOption {
  state: MappingStateFilter;
  label: string;
  tone?: Tone;
}

const STATE_OPTIONS: readonly StateOption[] = [
  ...(['mapped', 'moved', 'verified', 'failed', 'rolled_back', 'unmapped'] as const).map(
    (state) => ({
      state,
      label: MAPPING_STATE_LABELS[state],
      tone: MAPPING_STATE_APPEARANCE[state].tone,
    }),
  ),
  { state: 'excluded', label: 'Not moving' },
  { state: 'undecided', label: 'Needs a destination' },
];

interface FilterProps {
  filter: MappingFilter;
  onChange: (filter: MappingFilter) => void;
}

function StateChips({
  counts,
  filter,
  onChange,
}: FilterProps & { counts: MappingCounts }): ReactElement {
  const undecidedQuery = useProjectQuery(['undecidedPortCount'], countUndecidedPorts, {
    isDeferred: filter.state !== 'undecided',
  });
  const countByState = { ...counts, undecided: undecidedQuery.data ?? 0 };
  const options = STATE_OPTIONS.filter(
    ({ state }) => countByState[state] > 0 || state === filter.state,
  );
  return (
    <ChipRow>
      <Chip
        label={`All ${formatNumber(counts.total)}`}
        isSelected={filter.state === null}
        onPress={() => onChange({ ...filter, state: null })}
      />
      {options.map(({ state, label, tone }) => (
        <Chip
          key={state}
          label={`${label} ${formatNumber(countByState[state])}`}
          swatchTone={tone}
          isSelected={filter.state === state}
          onPress={() => onChange({ ...filter, state })}
        />
      ))}
    </ChipRow>
  );
}

export function PortMapFilters({
  counts,
  filter,
  onChange,
}: FilterProps & { counts: MappingCounts | undefined }): ReactElement {
  return (
    <Row>
      <Column isFlexible>
        {counts && <StateChips counts={counts} filter={filter} onChange={onChange} />}
      </Column>
      <DeviceFilterButton
        deviceId={filter.deviceId}
        onChange={({ deviceId }) => onChange({ ...filter, deviceId })}
      />
    </Row>
  );
}
