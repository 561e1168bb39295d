import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { ChoiceField, type ChoiceOption } from '@/components/ui/forms/ChoiceField';
import { FieldRow } from '@/components/ui/forms/FieldRow';
import { FormTextField } from '@/components/ui/forms/TextField';
import type { DeviceFormState } from '@/hooks/devices/useDeviceForm';
import type { DeviceFormValues } from '@/lib/rules/devices/deviceForm';

import { ModelField } from './ModelField';
import { PortLayoutPreview } from './PortLayoutPreview';
import { StackFields } from './StackFields';

const PORT_SOURCE_OPTIONS: readonly ChoiceOption<DeviceFormValues['portSource']>[] = [
  { value: 'existing', label: 'Keep' },
  { value: 'model', label: 'By model' },
  { value: 'count', label: 'Count' },
  { value: 'pattern', label: 'Pattern' },
];

export function PortLayoutFields({ state }: { state: DeviceFormState }): ReactElement {
  const { form, isNew, knownModel } = state;
  const { portSource, type } = state.layout;
  const options = PORT_SOURCE_OPTIONS.filter(
    ({ value }) => !(value === 'existing' && isNew) && !(value === 'model' && !knownModel),
  );
  const hasCountOnly = isNew && type === 'endpoint' && portSource === 'count';

  return (
    <Card layout="padded">
      <ModelField state={state} />
      {!hasCountOnly && (
        <ChoiceField
          label="Ports"
          options={options}
          value={portSource}
          onChange={(value) => form.setValue('portSource', value, { shouldDirty: true })}
        />
      )}
      {portSource === 'model' && knownModel && <StackFields state={state} model={knownModel} />}
      {portSource === 'count' && (
        <FormTextField
          control={form.control}
          name="portCount"
          label="Port count"
          kind="integer"
          hint={type === 'switch' ? 'Ports are numbered until an import names them.' : undefined}
        />
      )}
      {portSource === 'pattern' && (
        <FieldRow>
          <FormTextField
            control={form.control}
            name="portPattern"
            label="Port pattern"
            kind="identifier"
            placeholder={type === 'switch' ? 'Gi[1-2]/0/[1-48]' : 'A[01-24]'}
            hint="Ranges in brackets; commas between patterns."
          />
          {type === 'switch' && (
            <FormTextField
              control={form.control}
              name="uplinkPattern"
              label="Uplink pattern"
              kind="identifier"
              placeholder="Te[1-2]/1/[1-4]"
              hint="Optional."
            />
          )}
        </FieldRow>
      )}
      {!hasCountOnly && <PortLayoutPreview state={state} />}
    </Card>
  );
}
