import { formatCount } from '@/lib/format/numbers';
import { STATES_AT_DESTINATION } from '@/lib/rules/mappingTransitions';
import type { CableReference } from '@/types/cutover';
import type { MappingState } from '@/types/entities';
import type { Action } from '@/types/ui';

import {
  useCableCommands,
  type CableCommands,
  type CablesChangedListener,
  type MoveStartListener,
} from './useCableCommands';
import { useIsCutoverActive } from './useIsCutoverActive';

export interface CableAction extends Action {
  /** How a single cable shows the action: as the main button, beside it, or in the menu. */
  placement: 'main' | 'secondary' | 'menu';
}

interface CableActionDefinition extends Omit<CableAction, 'onPress'> {
  commandName: Exclude<keyof CableCommands, 'isGuarded' | 'rollBack'>;
  states: readonly MappingState[];
}

const BULK_DEFINITIONS: readonly CableActionDefinition[] = [
  {
    label: 'Mark moved',
    icon: 'swap-horizontal',
    placement: 'main',
    commandName: 'markMoved',
    states: ['mapped'],
  },
  { label: 'Pass', icon: 'check', placement: 'main', commandName: 'passCheck', states: ['moved'] },
  {
    label: 'Fail',
    icon: 'close',
    placement: 'secondary',
    isDestructive: true,
    commandName: 'failCheck',
    states: ['moved'],
  },
  {
    label: 'Retest',
    icon: 'refresh',
    placement: 'main',
    commandName: 'retestLink',
    states: ['failed'],
  },
  {
    label: 'Try again',
    icon: 'redo',
    placement: 'main',
    commandName: 'retryMove',
    states: ['rolled_back'],
  },
  {
    label: 'Roll back',
    description: 'The cable goes back to the current switch',
    icon: 'undo',
    placement: 'menu',
    isDestructive: true,
    commandName: 'promptRollBack',
    states: STATES_AT_DESTINATION,
  },
];

const SINGLE_DEFINITIONS: readonly CableActionDefinition[] = [
  ...BULK_DEFINITIONS,
  {
    label: 'Undo move',
    description: 'It was marked moved by mistake',
    icon: 'eraser',
    placement: 'menu',
    commandName: 'undoLastAction',
    states: ['moved'],
  },
  {
    label: 'Undo check',
    description: 'The result was entered by mistake',
    icon: 'eraser',
    placement: 'menu',
    commandName: 'undoLastAction',
    states: ['verified', 'failed'],
  },
];

/**
 * Returns the actions that apply to at least one of `cables`; each acts only on those to which it
 * applies. Empty unless the cutover is active.
 */
export function useCableActions(
  cables: readonly CableReference[],
  onChanged?: CablesChangedListener,
  onMoveStart?: MoveStartListener,
): CableAction[] {
  const commands = useCableCommands(onChanged, onMoveStart);
  const isCutoverActive = useIsCutoverActive();
  if (!isCutoverActive) return [];

  const isSingle = cables.length === 1;
  const definitions = isSingle ? SINGLE_DEFINITIONS : BULK_DEFINITIONS;
  return definitions.flatMap(({ commandName, states, description, ...action }) => {
    const eligibleCables = cables.filter(({ state }) => states.includes(state));
    if (eligibleCables.length === 0) return [];
    return {
      ...action,
      description: isSingle ? description : formatCount(eligibleCables.length, 'cable'),
      isDisabled: commands.isGuarded && action.placement !== 'menu',
      onPress: () => void commands[commandName](eligibleCables),
    };
  });
}
