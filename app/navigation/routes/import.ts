import { PortImportScreen } from '@/app/screens/import/PortImportScreen';
import type { ScreenComponents } from '@/types/navigation';
import type { ImportRoutes } from '@/types/routes/import';

export const IMPORT_SCREENS: ScreenComponents<ImportRoutes> = { Import: PortImportScreen };
