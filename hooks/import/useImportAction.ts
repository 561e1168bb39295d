import { useOpenLink } from '@/hooks/useAppNavigation';
import type { Action } from '@/types/ui';

export function useImportAction(): Action {
  const openLink = useOpenLink();
  return {
    label: 'Import',
    description: 'A cut sheet, patch schedule or switch output',
    icon: 'tray-arrow-down',
    onPress: () => openLink({ screen: 'Import' }),
  };
}
