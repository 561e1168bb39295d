import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { useDialogs } from '@/components/ui/dialogs/useDialogs';
import { TextField } from '@/components/ui/forms/TextField';
import { DEVICE_TYPE_ICONS } from '@/constants/appearance';
import type { DeviceFormState } from '@/hooks/devices/useDeviceForm';
import { listDeviceModels } from '@/lib/rules/devices/modelPorts';

/** A model that is typed, or chosen from those whose ports are known. */
export function ModelField({ state }: { state: DeviceFormState }): ReactElement {
  const dialogs = useDialogs();
  const { fieldState } = useController({ control: state.form.control, name: 'model' });
  const models = listDeviceModels(state.layout.type);

  function showModelMenu(): void {
    dialogs.showMenu({
      title: 'Choose a model',
      message: 'For any other model, type its name and use a count or a pattern.',
      actions: models.map((model) => ({
        label: model.name,
        description: model.description,
        icon: DEVICE_TYPE_ICONS[model.type],
        isSelected: model === state.knownModel,
        onPress() {
          state.changeModelText(model.name);
          state.applyModel(model);
        },
      })),
    });
  }

  return (
    <TextField
      label="Model"
      kind="name"
      placeholder="Optional"
      hint={models.length > 0 && !state.knownModel ? 'Choose one to fill in its ports.' : undefined}
      value={state.layout.model}
      onChangeText={state.changeModelText}
      errorMessage={fieldState.error?.message}
      trailing={
        models.length > 0 && (
          <Button
            variant="text"
            label="Choose"
            accessibilityLabel="Choose a model"
            icon="format-list-bulleted"
            onPress={showModelMenu}
          />
        )
      }
    />
  );
}
