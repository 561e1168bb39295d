import type { HeaderAction } from '@/components/ui/ScreenHeader';
import { useLayout } from '@/components/ui/useLayout';

import { useImportAction } from '../import/useImportAction';
import { useOpenLink } from '../useAppNavigation';

type PortMapActionName =
  'autoMapAction' | 'importAction' | 'connectRangeAction' | 'addSwitchAction';

/** Returns the actions that lead from the port map to the screens that fill it. */
export function usePortMapActions(): Record<PortMapActionName, HeaderAction> {
  const openLink = useOpenLink();
  const importAction = useImportAction();
  const { isWide } = useLayout();
  return {
    autoMapAction: {
      label: 'Auto-map',
      description: 'Give many ports their destinations at once',
      icon: 'auto-fix',
      onPress: () => openLink({ screen: 'AutoMap' }),
    },
    importAction: {
      ...importAction,
      display: isWide ? 'labelled' : 'menu',
    },
    connectRangeAction: {
      label: 'Connect a range',
      description: 'Patch panel ports to a run of switch ports',
      icon: 'ray-start-vertex-end',
      display: 'menu',
      onPress: () => openLink({ screen: 'ConnectRange' }),
    },
    addSwitchAction: {
      label: 'Add current switch',
      icon: 'plus',
      onPress: () =>
        openLink({
          screen: 'DeviceEditor',
          params: { defaults: { type: 'switch', role: 'current' } },
        }),
    },
  };
}
