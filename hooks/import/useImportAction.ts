import { useOpenLink } from '@/hooks/useAppNavigation';
import type { Action } from '@/types/ui';

export function useImportAction(): Action {
  const openLink = useOpenLink();
  return {
    label: 'Import',
    description: 'Devices and ports from a CSV file or switch output',
    icon: 'tray-arrow-down',
    onPress: () => openLink({ screen: 'Import' }),
  };
}
