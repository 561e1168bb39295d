import type { ReactElement } from 'react';

import { FormScreen } from '@/components/ui/forms/FormScreen';
import { useShowToast } from '@/components/ui/toastStore';
import { useConfirmPortRemoval } from '@/hooks/devices/useConfirmPortRemoval';
import { useDeviceForm } from '@/hooks/devices/useDeviceForm';
import { useReadOnlyReason } from '@/hooks/useProject';
import { CanceledError } from '@/lib/errors';
import type { DeviceFormValues } from '@/lib/rules/devices/deviceForm';
import type { DeviceFields } from '@/lib/rules/devices/deviceInput';
import type { Port } from '@/types/entities';

import { IdentityFields } from './IdentityFields';
import { LocationFields } from './LocationFields';
import { PortLayoutFields } from './PortLayoutFields';

interface DeviceFormProps {
  defaultValues: DeviceFormValues;
  existingPorts: readonly Port[];
  /** Shows only the rack and position fields. */
  isLocationOnly?: boolean;
  onSubmit: (fields: DeviceFields) => Promise<unknown>;
  onAddAnother?: (savedValues: DeviceFormValues) => void;
}

export function DeviceForm({
  defaultValues,
  existingPorts,
  isLocationOnly,
  onSubmit,
  onAddAnother,
}: DeviceFormProps): ReactElement {
  const state = useDeviceForm(defaultValues, existingPorts);
  const readOnlyReason = useReadOnlyReason();
  const confirmPortRemoval = useConfirmPortRemoval();
  const showToast = useShowToast();
  const editTitle = isLocationOnly ? 'Place in a rack' : 'Edit device';

  async function saveDevice(fields: DeviceFields): Promise<void> {
    const removedPorts = state.preview.plan?.removedPorts ?? [];
    if (removedPorts.length > 0 && !(await confirmPortRemoval(removedPorts))) {
      throw new CanceledError();
    }
    await onSubmit(fields);
    showToast({ message: `${state.isNew ? 'Added' : 'Saved'} ${fields.name}` });
  }

  return (
    <FormScreen
      title={state.isNew ? 'New device' : editTitle}
      summary={state.isNew ? 'A switch, panel or endpoint' : defaultValues.name}
      form={state.form}
      readOnlyReason={readOnlyReason}
      onSubmit={saveDevice}
      continueAction={onAddAnother && { label: 'Save, add another', onSaved: onAddAnother }}
    >
      {readOnlyReason === null && (
        <>
          {!isLocationOnly && <IdentityFields state={state} />}
          {!isLocationOnly && <PortLayoutFields state={state} />}
          <LocationFields state={state} />
        </>
      )}
    </FormScreen>
  );
}
