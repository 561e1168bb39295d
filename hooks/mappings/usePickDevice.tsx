import { DevicePickerDialog } from '@/components/mappings/pickers/DevicePickerDialog';
import { useDialogs } from '@/components/ui/dialogs/useDialogs';
import type { PickableDeviceKind } from '@/constants/deviceKinds';
import { createDevice } from '@/lib/commands/devices';
import type { Device } from '@/types/entities';

import { useProjectCommand } from '../useCommand';
import { useProject } from '../useProject';

/** Returns a function that picks a device of one kind, or creates it in place. */
export function usePickDevice(): (deviceKind: PickableDeviceKind) => Promise<Device | null> {
  const dialogs = useDialogs();
  const projectId = useProject().id;
  const createCommand = useProjectCommand(createDevice);

  return (deviceKind) => {
    const { type, role, quickPortCounts } = deviceKind;

    async function createNamedDevice(name: string, portCount: number): Promise<Device> {
      const { device } = await createCommand.execute({ type, role, name, portCount });
      return device;
    }

    return dialogs.openDialog<Device>((close) => (
      <DevicePickerDialog
        projectId={projectId}
        deviceKind={deviceKind}
        onCreate={quickPortCounts.length > 0 ? createNamedDevice : undefined}
        close={close}
      />
    ));
  };
}
