import { useState } from 'react';

import { useLayout } from '@/components/ui/useLayout';
import { useOpenLink } from '@/hooks/useAppNavigation';
import type { Device } from '@/types/entities';

export interface DeviceSelection {
  /** The device in the detail pane. Null in a layout without one. */
  selectedDeviceId: string | null;
  /** Shows the device in the pane, or opens it in a layout without one. */
  selectDevice: (deviceId: string) => void;
  openDevice: (deviceId: string) => void;
}

/** The selection falls back to the first of `devices` when its device is no longer among them. */
export function useDeviceSelection(devices: readonly Device[]): DeviceSelection {
  const { isWide } = useLayout();
  const openLink = useOpenLink();
  const [chosenId, setChosenId] = useState<string | null>(null);

  function openDevice(deviceId: string): void {
    openLink({ screen: 'DeviceDetail', params: { deviceId } });
  }

  if (!isWide) return { selectedDeviceId: null, selectDevice: openDevice, openDevice };
  const selectedDevice = devices.find(({ id }) => id === chosenId) ?? devices[0];
  return { selectedDeviceId: selectedDevice?.id ?? null, selectDevice: setChosenId, openDevice };
}
