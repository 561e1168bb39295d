import type { ReactElement } from 'react';

import { useDialogs } from '@/components/ui/dialogs/useDialogs';
import { FieldRow } from '@/components/ui/forms/FieldRow';
import { PickerField } from '@/components/ui/forms/PickerField';
import { StepperField } from '@/components/ui/forms/StepperField';
import type { DeviceModel } from '@/constants/deviceModels';
import { MAX_STACK_MEMBER_COUNT } from '@/constants/limits';
import type { DeviceFormState } from '@/hooks/devices/useDeviceForm';
import { findUplinkModule, isStackableModel } from '@/lib/rules/devices/modelPorts';

interface StackFieldsProps {
  state: DeviceFormState;
  model: DeviceModel;
}

/** The member count and the uplink module, where the model offers a choice. */
export function StackFields({ state, model }: StackFieldsProps): ReactElement | null {
  const dialogs = useDialogs();
  const selectedModule = findUplinkModule(model, state.layout.uplinkModule);

  function showModuleMenu(): void {
    dialogs.showMenu({
      title: 'Uplink module',
      actions: (model.uplinkModules ?? []).map((module) => ({
        label: module.name,
        description: module.description,
        icon: 'expansion-card-variant',
        isSelected: module === selectedModule,
        onPress: () => state.form.setValue('uplinkModule', module.name, { shouldDirty: true }),
      })),
    });
  }

  if (!isStackableModel(model) && !selectedModule) return null;
  return (
    <FieldRow>
      {isStackableModel(model) && (
        <StepperField
          label="Stack members"
          min={1}
          max={MAX_STACK_MEMBER_COUNT}
          value={state.layout.memberCount}
          onChange={(memberCount) => state.applyModel(model, memberCount)}
        />
      )}
      {selectedModule && (
        <PickerField
          label="Uplink module"
          placeholder="None"
          valueText={selectedModule.name}
          onPress={showModuleMenu}
        />
      )}
    </FieldRow>
  );
}
