import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import type { Tone } from '@/constants/palette';
import type { CableCommands } from '@/hooks/cutover/useCableCommands';
import { describeLocation } from '@/lib/format/cableText';
import { formatMappingSource } from '@/lib/format/recordLabels';
import type { MappingState } from '@/types/entities';
import type { MappingRow } from '@/types/mappingRow';

import { CableRow } from './CableRow';

interface QueueButton {
  label: string;
  tone: Tone;
  commandName: 'failCheck' | 'passCheck' | 'retestLink' | 'retryMove';
}

const BUTTONS_BY_STATE: Partial<Record<MappingState, QueueButton[]>> = {
  moved: [
    { label: 'Fail', tone: 'danger', commandName: 'failCheck' },
    { label: 'Pass', tone: 'success', commandName: 'passCheck' },
  ],
  failed: [{ label: 'Retest', tone: 'text', commandName: 'retestLink' }],
  rolled_back: [{ label: 'Try again', tone: 'text', commandName: 'retryMove' }],
};

interface QueueRowProps {
  cable: MappingRow;
  /** Shared by the whole list, whose rows shift after each action. Null hides the buttons. */
  commands: CableCommands | null;
  isSelected?: boolean;
  /** Defaults to opening the cable's details. */
  onPress?: (mappingId: string) => void;
}

export function QueueRow({ cable, commands, isSelected, onPress }: QueueRowProps): ReactElement {
  return (
    <CableRow
      cable={cable}
      text={describeLocation(cable)}
      isSelected={isSelected}
      onPress={onPress}
      controls={
        commands &&
        BUTTONS_BY_STATE[cable.state]?.map(({ label, tone, commandName }) => (
          <Button
            key={label}
            label={label}
            accessibilityLabel={`${label} ${formatMappingSource(cable)}`}
            tone={tone}
            isDisabled={commands.isGuarded}
            onPress={() => commands[commandName]([cable])}
          />
        ))
      }
    />
  );
}
