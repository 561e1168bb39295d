import type { ScreenComponents } from '@/types/navigation';
import type { CutoverRoutes } from '@/types/routes/cutover';

export const CUTOVER_SCREENS: ScreenComponents<CutoverRoutes> = {};
