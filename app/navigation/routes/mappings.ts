import type { ScreenComponents } from '@/types/navigation';
import type { MappingRoutes } from '@/types/routes/mappings';

export const MAPPING_SCREENS: ScreenComponents<MappingRoutes> = {};
