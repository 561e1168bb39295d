import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Card } from '@/components/ui/Card';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { ChoiceField } from '@/components/ui/forms/ChoiceField';
import { FieldRow } from '@/components/ui/forms/FieldRow';
import { FormTextField } from '@/components/ui/forms/TextField';
import { MAX_U_POSITION } from '@/constants/limits';
import type { DeviceFormState } from '@/hooks/devices/useDeviceForm';
import { useProjectQuery } from '@/hooks/useProjectQuery';
import { listRackNames } from '@/lib/queries/deviceList';
import { getDefaultUHeight } from '@/lib/rules/devices/devicePlan';

const MAX_SUGGESTED_RACK_COUNT = 12;
const U_RANGE = `1 to ${MAX_U_POSITION}`;
const MOUNTING_OPTIONS = [
  { value: false, label: 'Together' },
  { value: true, label: 'Each at its own U' },
];

export function LocationFields({ state }: { state: DeviceFormState }): ReactElement {
  const { form } = state;
  const { control } = form;
  const { members } = state.preview;
  const [rack, hasSeparateMembers] = useWatch({ control, name: ['rack', 'hasSeparateMembers'] });
  const { data: rackNames = [] } = useProjectQuery(['rackNames'], (database, projectId) =>
    listRackNames(database, projectId, MAX_SUGGESTED_RACK_COUNT),
  );
  const isStack = members.length > 1;
  const separateMembers = isStack && hasSeparateMembers ? members.slice(0, MAX_U_POSITION) : [];

  return (
    <Card layout="padded">
      <FormTextField
        control={control}
        name="rack"
        label="Rack"
        kind="name"
        placeholder="e.g. Rack A"
      />
      {rackNames.length > 0 && (
        <ChipRow>
          {rackNames.map((rackName) => (
            <Chip
              key={rackName}
              label={rackName}
              isSelected={rackName === rack}
              onPress={() => form.setValue('rack', rackName, { shouldDirty: true })}
            />
          ))}
        </ChipRow>
      )}
      {isStack && (
        <ChoiceField
          label="Members in the rack"
          options={MOUNTING_OPTIONS}
          value={hasSeparateMembers}
          onChange={(value) => form.setValue('hasSeparateMembers', value, { shouldDirty: true })}
          hint={hasSeparateMembers ? undefined : 'The first member is on top.'}
        />
      )}
      <FieldRow isCompact>
        {separateMembers.length === 0 && (
          <FormTextField
            control={control}
            name="uPosition"
            label="U position"
            kind="integer"
            placeholder={U_RANGE}
            hint="The lowest U it fills."
          />
        )}
        {separateMembers.map((member, index) => (
          <FormTextField
            key={member.number}
            control={control}
            name={`memberUPositions.${index}`}
            label={`Member ${member.number} U`}
            kind="integer"
            placeholder={U_RANGE}
          />
        ))}
        <FormTextField
          control={control}
          name="uHeight"
          label="U height"
          kind="integer"
          placeholder={String(getDefaultUHeight(state.layout, members.length))}
          hint={isStack ? 'All members together.' : undefined}
        />
      </FieldRow>
    </Card>
  );
}
