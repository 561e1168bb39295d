import { DeviceDetailScreen } from '@/app/screens/devices/DeviceDetailScreen';
import { DeviceEditorScreen } from '@/app/screens/devices/DeviceEditorScreen';
import { DevicesScreen } from '@/app/screens/devices/DevicesScreen';
import { PortEditorScreen } from '@/app/screens/devices/PortEditorScreen';
import { RacksScreen } from '@/app/screens/devices/RacksScreen';
import type { ScreenComponents } from '@/types/navigation';
import type { DeviceRoutes } from '@/types/routes/devices';

export const DEVICE_SCREENS: ScreenComponents<DeviceRoutes> = {
  Devices: DevicesScreen,
  DeviceDetail: DeviceDetailScreen,
  DeviceEditor: DeviceEditorScreen,
  PortEditor: PortEditorScreen,
  Racks: RacksScreen,
};
