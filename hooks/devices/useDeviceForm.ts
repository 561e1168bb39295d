import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';

import type { DeviceModel } from '@/constants/deviceModels';
import {
  createDeviceFormSchema,
  DEFAULT_PORT_COUNTS,
  previewPorts,
  selectPortLayoutValues,
  type DeviceFormValues,
  type PortLayoutValues,
  type PortPreview,
} from '@/lib/rules/devices/deviceForm';
import type { DeviceFields } from '@/lib/rules/devices/deviceInput';
import { findDeviceModel, isStackableModel } from '@/lib/rules/devices/modelPorts';
import type { DeviceType, Port } from '@/types/entities';

const AS_USER_EDIT = { shouldDirty: true };

export interface DeviceFormState {
  form: UseFormReturn<DeviceFormValues, unknown, DeviceFields>;
  isNew: boolean;
  layout: PortLayoutValues;
  /** The known model that the model field names. */
  knownModel: DeviceModel | undefined;
  preview: PortPreview;
  changeType: (type: DeviceType) => void;
  changeModelText: (text: string) => void;
  /** Takes the ports and the U height from `model`. */
  applyModel: (model: DeviceModel, memberCount?: number) => void;
}

/** The device form, with the edits that change several fields at once. */
export function useDeviceForm(
  defaultValues: DeviceFormValues,
  existingPorts: readonly Port[],
): DeviceFormState {
  const form = useForm({
    resolver: zodResolver(createDeviceFormSchema(existingPorts)),
    defaultValues,
  });
  const layout = useWatch({ control: form.control, compute: selectPortLayoutValues });
  const { type, model, portSource, memberCount, portCount } = layout;
  const isNew = defaultValues.portSource !== 'existing';
  const knownModel = findDeviceModel(type, model);

  function applyModel(nextModel: DeviceModel, requestedMemberCount = memberCount): void {
    const nextMemberCount = isStackableModel(nextModel) ? requestedMemberCount : 1;
    form.setValue('portSource', 'model', AS_USER_EDIT);
    form.setValue('memberCount', nextMemberCount, AS_USER_EDIT);
    form.setValue('uHeight', String(nextModel.uHeight * nextMemberCount), AS_USER_EDIT);
    form.clearErrors('uHeight');
  }

  function changeModelText(text: string): void {
    form.setValue('model', text, AS_USER_EDIT);
    form.clearErrors('model');
    const nextModel = findDeviceModel(type, text);
    if (nextModel && (isNew || portSource === 'model')) applyModel(nextModel);
    if (!nextModel && portSource === 'model') {
      form.setValue('portSource', defaultValues.portSource, AS_USER_EDIT);
      form.setValue('uHeight', defaultValues.uHeight, AS_USER_EDIT);
    }
  }

  function changeType(nextType: DeviceType): void {
    if (nextType === type) return;
    if (knownModel) changeModelText('');
    if (isNew && portCount === DEFAULT_PORT_COUNTS[type]) {
      form.setValue('portCount', DEFAULT_PORT_COUNTS[nextType], AS_USER_EDIT);
    }
    form.setValue('type', nextType, AS_USER_EDIT);
    form.clearErrors('type');
  }

  const preview = previewPorts(layout, existingPorts);
  return { form, isNew, layout, knownModel, preview, changeType, changeModelText, applyModel };
}
