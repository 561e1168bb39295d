import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { ScanFieldButton } from '@/components/scan/ScanFieldButton';
import { Card } from '@/components/ui/Card';
import { ChoiceField } from '@/components/ui/forms/ChoiceField';
import { FieldRow } from '@/components/ui/forms/FieldRow';
import { FormTextField } from '@/components/ui/forms/TextField';
import { DEVICE_ROLE_LABELS, DEVICE_TYPE_LABELS } from '@/constants/labels';
import type { DeviceFormState } from '@/hooks/devices/useDeviceForm';
import { DEVICE_ROLES, DEVICE_TYPES, type DeviceRole, type DeviceType } from '@/types/entities';

const TYPE_OPTIONS = DEVICE_TYPES.map((value) => ({ value, label: DEVICE_TYPE_LABELS[value] }));
const ROLE_OPTIONS = DEVICE_ROLES.map((value) => ({ value, label: DEVICE_ROLE_LABELS[value] }));

const ROLE_HINTS: Record<DeviceRole, string> = {
  current: 'Cables move from this switch.',
  target: 'Cables move to this switch.',
  none: 'Shown in the rack, but no cables move to or from it.',
};

const NAME_EXAMPLES: Record<DeviceType, string> = {
  switch: 'idf3-sw1',
  patch_panel: 'PP-A',
  endpoint: 'AP-3-12',
};

export function IdentityFields({ state }: { state: DeviceFormState }): ReactElement {
  const { form } = state;
  const { control } = form;
  const type = useController({ control, name: 'type' });
  const role = useController({ control, name: 'role' });
  return (
    <Card layout="padded">
      <ChoiceField
        label="Type"
        options={TYPE_OPTIONS}
        value={type.field.value}
        onChange={state.changeType}
        errorMessage={type.fieldState.error?.message}
      />
      {type.field.value === 'switch' && (
        <ChoiceField
          label="Role"
          options={ROLE_OPTIONS}
          value={role.field.value}
          onChange={role.field.onChange}
          hint={ROLE_HINTS[role.field.value]}
          errorMessage={role.fieldState.error?.message}
        />
      )}
      <FieldRow>
        <FormTextField
          control={control}
          name="name"
          label="Name"
          kind="identifier"
          placeholder={`e.g. ${NAME_EXAMPLES[type.field.value]}`}
        />
        <FormTextField
          control={control}
          name="assetTag"
          label="Asset tag"
          kind="identifier"
          placeholder="Optional"
          trailing={
            <ScanFieldButton
              label="Scan asset tag"
              onCodeScanned={(code) =>
                form.setValue('assetTag', code, { shouldDirty: true, shouldValidate: true })
              }
            />
          }
        />
      </FieldRow>
    </Card>
  );
}
