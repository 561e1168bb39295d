import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import type { CloseDialog } from '@/components/ui/dialogs/dialogStore';
import { PickerDialog } from '@/components/ui/dialogs/PickerDialog';
import { EmptyState, NoSearchResultsState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Flex';
import { SearchField } from '@/components/ui/forms/SearchField';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { VirtualList } from '@/components/ui/VirtualList';
import { DEVICE_TYPE_ICONS } from '@/constants/appearance';
import type { PickableDeviceKind } from '@/constants/deviceKinds';
import { usePickerSearch } from '@/hooks/mappings/usePickerSearch';
import { CanceledError, getUserMessage } from '@/lib/errors';
import { formatCount } from '@/lib/format/numbers';
import { joinSummary } from '@/lib/format/recordLabels';
import { listDeviceOptions } from '@/lib/queries/pickerOptions';
import { formatDeviceLocation } from '@/lib/rules/deviceLocation';
import { foldCase } from '@/lib/rules/text';
import type { Device } from '@/types/entities';

type CreateDevice = (name: string, portCount: number) => Promise<Device>;

interface CreateButtonsProps {
  name: string;
  deviceKind: PickableDeviceKind;
  onCreate: CreateDevice;
  onCreated: (device: Device) => void;
}

function CreateButtons({
  name,
  deviceKind,
  onCreate,
  onCreated,
}: CreateButtonsProps): ReactElement {
  const { mutate, error, isPending } = useMutation({
    mutationFn: (portCount: number) => onCreate(name, portCount),
    onSuccess: (device) => onCreated(device),
  });
  return (
    <>
      <Row>
        {deviceKind.quickPortCounts.map((portCount) => (
          <Button
            key={portCount}
            isFlexible
            icon="plus"
            tone="accent"
            label={portCount === 1 ? `New ${deviceKind.noun}` : `New ${portCount}-port`}
            isDisabled={isPending}
            onPress={() => mutate(portCount)}
          />
        ))}
      </Row>
      {error && !(error instanceof CanceledError) && (
        <Notice tone="danger" message={getUserMessage(error)} />
      )}
    </>
  );
}

interface DevicePickerDialogProps {
  projectId: string;
  deviceKind: PickableDeviceKind;
  /** Offers to create a device named by the search text. */
  onCreate?: CreateDevice;
  close: CloseDialog<Device>;
}

export function DevicePickerDialog({
  projectId,
  deviceKind,
  onCreate,
  close,
}: DevicePickerDialogProps): ReactElement {
  const { query, searchText, setSearchText, loadMore } = usePickerSearch(
    [projectId, 'deviceOptions', deviceKind],
    (database, text, page) =>
      listDeviceOptions(database, projectId, { deviceKind, searchText: text }, page),
  );
  const icon = DEVICE_TYPE_ICONS[deviceKind.type];
  const name = searchText.trim();
  const isNewName = name !== '' && query.data?.[0]?.nameKey !== foldCase(name);

  function renderOptions(devices: Device[]): ReactElement {
    if (devices.length === 0 && !onCreate) {
      return <NoSearchResultsState onClear={() => setSearchText('')} />;
    }
    if (devices.length === 0) {
      return (
        <EmptyState
          icon={icon}
          title={isNewName ? 'No matches' : `No ${deviceKind.noun} yet`}
          message={
            isNewName ? `Choose New to add “${name}” to this project.` : 'Type a name to add one.'
          }
        />
      );
    }
    return (
      <VirtualList
        data={devices}
        keyExtractor={(device) => device.id}
        onEndReached={loadMore}
        renderItem={({ item: device }) => (
          <ListRow
            isTitleMonospace
            title={device.name}
            subtitle={joinSummary([
              formatCount(device.portCount, 'port'),
              device.model,
              formatDeviceLocation(device),
            ])}
            leading={<IconTile icon={icon} />}
            onPress={() => close(device)}
          />
        )}
      />
    );
  }

  return (
    <PickerDialog
      title={`Choose the ${deviceKind.noun}`}
      onCancel={() => close(null)}
      query={query}
      renderOptions={renderOptions}
    >
      <SearchField
        label="Device name"
        placeholder={onCreate ? 'Search, or type a new name' : 'Search by name'}
        value={searchText}
        onChangeText={setSearchText}
      />
      {onCreate && isNewName && (
        <CreateButtons name={name} deviceKind={deviceKind} onCreate={onCreate} onCreated={close} />
      )}
    </PickerDialog>
  );
}
