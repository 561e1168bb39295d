import type { ReactElement } from 'react';

import type { CloseDialog } from '@/components/ui/dialogs/dialogStore';
import { PickerDialog } from '@/components/ui/dialogs/PickerDialog';
import { NoSearchResultsState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/forms/SearchField';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { VirtualList } from '@/components/ui/VirtualList';
import { DEVICE_TYPE_ICONS } from '@/constants/appearance';
import { usePickerSearch } from '@/hooks/mappings/usePickerSearch';
import { formatDeviceOption } from '@/lib/format/deviceSummary';
import { listDevicePage } from '@/lib/queries/deviceList';
import type { MappingFilter } from '@/lib/rules/mappingSearch';
import type { Device } from '@/types/entities';

export const ALL_DEVICES_LABEL = 'All devices';

export type DeviceFilter = Pick<MappingFilter, 'deviceId'>;

interface DeviceFilterDialogProps {
  projectId: string;
  selectedDeviceId: string | null;
  close: CloseDialog<DeviceFilter>;
}

export function DeviceFilterDialog({
  projectId,
  selectedDeviceId,
  close,
}: DeviceFilterDialogProps): ReactElement {
  const { query, searchText, setSearchText, loadMore } = usePickerSearch(
    [projectId, 'deviceFilterOptions'],
    (database, text, page) => listDevicePage(database, projectId, { searchText: text }, page),
  );

  /** A null `device` is the option that clears the filter. */
  function renderOption(device: Device | null): ReactElement {
    const deviceId = device?.id ?? null;
    const isSelected = deviceId === selectedDeviceId;
    return (
      <ListRow
        title={device?.name ?? ALL_DEVICES_LABEL}
        subtitle={device && formatDeviceOption(device)}
        isTitleMonospace={device !== null}
        isSelected={isSelected}
        leading={<IconTile icon={device ? DEVICE_TYPE_ICONS[device.type] : 'ethernet'} />}
        trailing={isSelected && <Icon name="check" tone="accent" />}
        onPress={() => close({ deviceId })}
      />
    );
  }

  function renderOptions(devices: Device[]): ReactElement {
    if (devices.length === 0) return <NoSearchResultsState onClear={() => setSearchText('')} />;
    const options = (searchText === '' ? [null, ...devices] : devices).map((device) => ({
      device,
    }));
    return (
      <VirtualList
        data={options}
        keyExtractor={({ device }) => device?.id ?? ALL_DEVICES_LABEL}
        onEndReached={loadMore}
        renderItem={({ item }) => renderOption(item.device)}
      />
    );
  }

  return (
    <PickerDialog
      title="Filter by device"
      query={query}
      renderOptions={renderOptions}
      onCancel={() => close(null)}
    >
      <SearchField
        label="Search devices"
        placeholder="Name, model, rack or tag"
        value={searchText}
        onChangeText={setSearchText}
      />
    </PickerDialog>
  );
}
