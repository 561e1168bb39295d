import { useState } from 'react';

import { useLayout } from '@/components/ui/useLayout';
import { useOpenLink } from '@/hooks/useAppNavigation';
import type { Device } from '@/types/entities';
import type { ProjectRoutes } from '@/types/navigation';

export interface DeviceSelection {
  /** The device in the detail pane. Null in a layout without one. */
  selectedDeviceId: string | null;
  /** The stack member to scroll to. */
  selectedMemberNumber?: number;
  /** Shows the device in the pane, or opens it in a layout without one. */
  selectDevice: (deviceId: string, memberNumber?: number) => void;
  openDevice: (deviceId: string) => void;
}

/** The selection falls back to the first of `devices` when its device is no longer among them. */
export function useDeviceSelection(devices: readonly Device[]): DeviceSelection {
  const { isWide } = useLayout();
  const openLink = useOpenLink();
  const [choice, setChoice] = useState<ProjectRoutes['DeviceDetail'] | null>(null);

  function openDevice(deviceId: string, memberNumber?: number): void {
    openLink({ screen: 'DeviceDetail', params: { deviceId, memberNumber } });
  }

  if (!isWide) return { selectedDeviceId: null, selectDevice: openDevice, openDevice };
  const chosenDevice = devices.find(({ id }) => id === choice?.deviceId);
  return {
    selectedDeviceId: (chosenDevice ?? devices[0])?.id ?? null,
    selectedMemberNumber: chosenDevice && choice?.memberNumber,
    selectDevice: (deviceId, memberNumber) => setChoice({ deviceId, memberNumber }),
    openDevice,
  };
}
