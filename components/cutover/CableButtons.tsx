import type { ReactElement } from 'react';

import { useCableActions, type CableAction } from '@/hooks/cutover/useCableActions';
import type { CablesChangedListener, MoveStartListener } from '@/hooks/cutover/useCableCommands';
import { useCutoverLayout } from '@/hooks/cutover/useCutoverLayout';
import { useOtherPortAction } from '@/hooks/cutover/useOtherPortAction';
import { useOpenLink } from '@/hooks/useAppNavigation';
import { formatMappingSource } from '@/lib/format/recordLabels';
import type { MappingRow } from '@/types/mappingRow';

import { ActionButtons } from './ActionButtons';

interface CableButtonsProps {
  cable: MappingRow;
  /** Disables the buttons that change the cable's state. */
  isDisabled: boolean;
  hasNextCable: boolean;
  onChanged: CablesChangedListener;
  onMoveStart: MoveStartListener;
  onResume: () => void;
}

/** The actions of the cable that Cutover shows. */
export function CableButtons({
  cable,
  isDisabled,
  hasNextCable,
  onChanged,
  onMoveStart,
  onResume,
}: CableButtonsProps): ReactElement {
  const isTiled = useCutoverLayout().arrangement === 'tiled';
  const openLink = useOpenLink();
  const stateActions = useCableActions([cable], onChanged, onMoveStart);
  const otherPortAction = useOtherPortAction(cable);
  const target = { targetType: 'mapping', targetId: cable.id } as const;

  const resumeAction: CableAction = {
    label: hasNextCable ? 'Continue moving' : 'Continue',
    description: hasNextCable ? 'Go to the next cable to move' : 'See what is left to do',
    icon: 'skip-next-outline',
    placement: cable.state === 'verified' ? 'main' : 'menu',
    onPress: onResume,
  };
  const actions: CableAction[] = [
    ...(cable.state === 'mapped' ? [] : [resumeAction]),
    {
      label: 'Add issue',
      description: 'Record a problem with this cable',
      icon: 'alert-outline',
      placement: isTiled ? 'secondary' : 'menu',
      onPress: () => openLink({ screen: 'IssueEditor', params: { target } }),
    },
    isTiled ? { ...otherPortAction, label: 'Other port', placement: 'secondary' } : otherPortAction,
    ...stateActions.map((action) =>
      isDisabled && action.placement !== 'menu' ? { ...action, isDisabled } : action,
    ),
    {
      label: 'Cable details',
      description: 'Its path, photos, issues and history',
      icon: 'ethernet',
      placement: 'menu',
      onPress: () => openLink({ screen: 'MappingDetail', params: { mappingId: cable.id } }),
    },
  ];
  return <ActionButtons actions={actions} menuTitle={formatMappingSource(cable)} />;
}
