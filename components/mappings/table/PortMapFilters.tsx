import { useState, type ReactElement } from 'react';

import { Chip, ChipRow } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Flex';
import { useLayout } from '@/components/ui/useLayout';
import { MAPPING_STATE_APPEARANCE } from '@/constants/appearance';
import { MAPPING_STATE_LABELS } from '@/constants/labels';
import type { Tone } from '@/constants/palette';
import { useStateFilterCounts } from '@/hooks/mappings/useStateFilterCounts';
import { formatNumber } from '@/lib/format/numbers';
import type { StateFilterCounts } from '@/lib/queries/portMap';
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
  { state: 'undecided', label: 'Needs a destination', tone: 'warning' },
];

interface FilterProps {
  filter: MappingFilter;
  onChange: (filter: MappingFilter) => void;
}

/** Unmapped includes Not moving, and is left out when both would list the same rows. */
function hasOwnRows(state: MappingStateFilter, counts: StateFilterCounts): boolean {
  return counts[state] > (state === 'unmapped' ? counts.excluded : 0);
}

function StateChips({
  counts,
  filter,
  onChange,
}: FilterProps & { counts: StateFilterCounts }): ReactElement {
  // The state that the screen opened with comes first, where it is visible without scrolling.
  const [initialState] = useState(filter.state);
  const orderedOptions = [
    ...STATE_OPTIONS.filter(({ state }) => state === initialState),
    ...STATE_OPTIONS.filter(({ state }) => state !== initialState),
  ];
  const options = orderedOptions.filter(
    ({ state }) => hasOwnRows(state, counts) || state === filter.state,
  );
  return (
    <>
      <Chip
        label={`All ${formatNumber(counts.total)}`}
        isSelected={filter.state === null}
        onPress={() => onChange({ ...filter, state: null })}
      />
      {options.map(({ state, label, tone }) => (
        <Chip
          key={state}
          label={`${label} ${formatNumber(counts[state])}`}
          swatchTone={tone}
          isSelected={filter.state === state}
          onPress={() => onChange({ ...filter, state })}
        />
      ))}
    </>
  );
}

export function PortMapFilters({
  counts: projectCounts,
  filter,
  onChange,
}: FilterProps & { counts: MappingCounts | undefined }): ReactElement {
  const counts = useStateFilterCounts(filter, projectCounts);
  const { isPhone } = useLayout();
  const stateChips = counts && <StateChips counts={counts} filter={filter} onChange={onChange} />;
  const deviceButton = (
    <DeviceFilterButton
      deviceId={filter.deviceId}
      onChange={({ deviceId }) => onChange({ ...filter, deviceId })}
    />
  );
  // On a phone a long device name would leave the state chips no width, so both scroll.
  if (isPhone) {
    return (
      <ChipRow>
        {deviceButton}
        {stateChips}
      </ChipRow>
    );
  }
  return (
    <Row>
      <Column isFlexible>
        <ChipRow>{stateChips}</ChipRow>
      </Column>
      {deviceButton}
    </Row>
  );
}
