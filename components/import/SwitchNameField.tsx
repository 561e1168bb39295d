import type { ReactElement } from 'react';

import { Chip, ChipRow } from '@/components/ui/Chip';
import { Column } from '@/components/ui/Flex';
import { TextField } from '@/components/ui/forms/TextField';
import { DEVICE_ROLE_LABELS } from '@/constants/labels';
import { useProjectQuery } from '@/hooks/useProjectQuery';
import { listDevices } from '@/lib/queries/devices';
import { foldCase } from '@/lib/rules/text';

const MAX_SUGGESTION_COUNT = 20;

interface SwitchNameFieldProps {
  switchRole: 'current' | 'target';
  hint: string;
  name: string;
  errorMessage: string | undefined;
  onChangeName: (name: string) => void;
}

/** Takes a new switch name, or one of the project's switches with one tap. */
export function SwitchNameField({
  switchRole: role,
  name,
  onChangeName,
  ...frameProps
}: SwitchNameFieldProps): ReactElement {
  const { data: switches = [] } = useProjectQuery(['importSwitches', role], (database, projectId) =>
    listDevices(database, projectId, { role }),
  );
  return (
    <Column gap="sm">
      <TextField
        {...frameProps}
        kind="identifier"
        label={`${DEVICE_ROLE_LABELS[role]} switch`}
        placeholder="Name of the switch"
        value={name}
        onChangeText={onChangeName}
      />
      {switches.length > 0 && (
        <ChipRow>
          {switches.slice(0, MAX_SUGGESTION_COUNT).map((device) => (
            <Chip
              key={device.id}
              label={device.name}
              isSelected={device.nameKey === foldCase(name)}
              onPress={() => onChangeName(device.name)}
            />
          ))}
        </ChipRow>
      )}
    </Column>
  );
}
