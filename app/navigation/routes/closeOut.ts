import type { ScreenComponents } from '@/types/navigation';
import type { CloseOutRoutes } from '@/types/routes/closeOut';

export const CLOSE_OUT_SCREENS: ScreenComponents<CloseOutRoutes> = {};
