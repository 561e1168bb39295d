import type { ScreenComponents } from '@/types/navigation';
import type { MappingRoutes } from '@/types/routes/mappings';

import { AutoMapScreen } from '../../screens/mappings/AutoMapScreen';
import { ConnectRangeScreen } from '../../screens/mappings/ConnectRangeScreen';
import { MappingDetailScreen } from '../../screens/mappings/MappingDetailScreen';
import { MappingEditorScreen } from '../../screens/mappings/MappingEditorScreen';
import { PortMapScreen } from '../../screens/mappings/PortMapScreen';

export const MAPPING_SCREENS: ScreenComponents<MappingRoutes> = {
  PortMap: PortMapScreen,
  MappingDetail: MappingDetailScreen,
  MappingEditor: MappingEditorScreen,
  AutoMap: AutoMapScreen,
  ConnectRange: ConnectRangeScreen,
};
