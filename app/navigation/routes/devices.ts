import type { ScreenComponents } from '@/types/navigation';
import type { DeviceRoutes } from '@/types/routes/devices';

export const DEVICE_SCREENS: ScreenComponents<DeviceRoutes> = {};
