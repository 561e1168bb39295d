import { useOpenLink } from '@/hooks/useAppNavigation';
import { useOpenSection } from '@/hooks/useOpenSection';
import type { Action } from '@/types/ui';

interface CutoverLinks {
  cutoverAction: Action;
  portMapAction: Action;
  switchCheckAction: Action;
  rollbacksAction: Action;
  backOutAction: Action;
}

/** Returns the actions that open Cutover and the screens around it. */
export function useCutoverLinks(): CutoverLinks {
  const openLink = useOpenLink();
  const openSection = useOpenSection();
  return {
    cutoverAction: {
      label: 'Go to cutover',
      icon: 'lightning-bolt',
      onPress: () => openSection('Cutover'),
    },
    portMapAction: {
      label: 'Open port map',
      icon: 'ethernet',
      onPress: () => openSection('PortMap'),
    },
    switchCheckAction: {
      label: 'Check from switch output',
      description: 'Verify many cables at once',
      icon: 'text-box-check-outline',
      onPress: () => openLink({ screen: 'SwitchCheck' }),
    },
    rollbacksAction: {
      label: 'Rollbacks',
      description: 'Cables moved back, and corrections',
      icon: 'history',
      onPress: () => openLink({ screen: 'Rollbacks' }),
    },
    backOutAction: {
      label: 'Back out',
      description: 'Move the cables back in reverse order',
      icon: 'undo-variant',
      isDestructive: true,
      onPress: () => openLink({ screen: 'BackOut' }),
    },
  };
}
