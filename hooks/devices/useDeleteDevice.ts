import { useDialogs } from '@/components/ui/dialogs/useDialogs';
import { useShowToast } from '@/components/ui/toastStore';
import { useProjectCommand } from '@/hooks/useCommand';
import { useServices } from '@/hooks/useServices';
import { useShowError } from '@/hooks/useShowError';
import { deleteDevice } from '@/lib/commands/deleteDevice';
import { getDeviceDependents } from '@/lib/queries/deviceDependents';
import { describeDeletion, getDeletionObstacle } from '@/lib/rules/devices/deviceDeletion';
import type { Device } from '@/types/entities';
import type { Action } from '@/types/ui';

/** Returns the action that deletes `device` after a confirmation, or says why it cannot. */
export function useDeleteDevice(device: Device, onDeleted: () => void): Action {
  const { database } = useServices();
  const dialogs = useDialogs();
  const showToast = useShowToast();
  const showError = useShowError();
  const command = useProjectCommand(deleteDevice);

  async function confirmAndDelete(): Promise<void> {
    const dependents = await getDeviceDependents(database, device.projectId, device.id);
    const obstacle = getDeletionObstacle(dependents);
    if (obstacle) {
      await dialogs.confirm({ title: `${device.name} cannot be deleted`, message: obstacle });
      return;
    }
    const isConfirmed = await dialogs.confirm({
      title: `Delete ${device.name}?`,
      message: describeDeletion(dependents),
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await command.execute(device.id);
    showToast({ message: `Deleted ${device.name}` });
    onDeleted();
  }

  return {
    label: 'Delete device',
    description: 'Remove it and its ports from the project',
    icon: 'trash-can-outline',
    isDestructive: true,
    onPress: () => void confirmAndDelete().catch(showError),
  };
}
