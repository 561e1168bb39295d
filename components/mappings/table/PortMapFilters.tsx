import type { ReactElement } from 'react';

import { Chip, ChipRow } from '@/components/ui/Chip';
import type { MenuAction } from '@/components/ui/dialogs/MenuDialog';
import { useDialogs } from '@/components/ui/dialogs/useDialogs';
import { Column, Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { useLayout } from '@/components/ui/useLayout';
import { DEVICE_TYPE_ICONS, MAPPING_STATE_APPEARANCE } from '@/constants/appearance';
import { MAPPING_STATE_LABELS } from '@/constants/labels';
import type { Tone } from '@/constants/palette';
import { useProjectQuery } from '@/hooks/useProjectQuery';
import { formatDeviceKind } from '@/lib/format/deviceSummary';
import { formatNumber } from '@/lib/format/numbers';
import { countUndecidedPorts, listFilterDevices } from '@/lib/queries/portMap';
import type { MappingFilter, MappingStateFilter } from '@/lib/rules/mappingSearch';
import type { MappingCounts } from '@/lib/rules/progress';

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

function DeviceFilterButton({ filter, onChange }: FilterProps): ReactElement {
  const dialogs = useDialogs();
  const { isPhone } = useLayout();
  const { data: devices = [] } = useProjectQuery(
    ['filterDevices', filter.deviceId],
    (database, projectId) => listFilterDevices(database, projectId, filter.deviceId),
    { keepsPreviousData: true },
  );
  const selectedDevice = devices.find((device) => device.id === filter.deviceId);

  function createChoice(deviceId: string | null): Pick<MenuAction, 'isSelected' | 'onPress'> {
    return {
      isSelected: deviceId === filter.deviceId,
      onPress: () => onChange({ ...filter, deviceId }),
    };
  }

  function showDeviceMenu(): void {
    const deviceActions = devices.map((device) => ({
      label: device.name,
      description: formatDeviceKind(device),
      icon: DEVICE_TYPE_ICONS[device.type],
      ...createChoice(device.id),
    }));
    dialogs.showMenu({
      title: 'Filter by device',
      actions: [
        { label: 'All devices', icon: 'ethernet', ...createChoice(null) },
        ...deviceActions,
      ],
    });
  }

  if (isPhone && !selectedDevice)
    return <IconButton label="All devices" icon="filter-variant" onPress={showDeviceMenu} />;
  return (
    <Chip
      label={selectedDevice?.name ?? 'All devices'}
      trailingIcon="chevron-down"
      onPress={showDeviceMenu}
    />
  );
}

export function PortMapFilters({
  counts,
  ...filterProps
}: FilterProps & { counts: MappingCounts | undefined }): ReactElement {
  return (
    <Row>
      <Column isFlexible>{counts && <StateChips counts={counts} {...filterProps} />}</Column>
      <DeviceFilterButton {...filterProps} />
    </Row>
  );
}
