import { useShowToast } from '@/components/ui/toastStore';
import { saveMapping } from '@/lib/commands/mappings/saveMapping';
import { formatPickedPort } from '@/lib/format/mappingText';
import type { MappingDetail } from '@/lib/queries/mappingDetail';
import type { Action } from '@/types/ui';

import { useProjectCommand } from '../useCommand';
import { useIsReadOnly } from '../useProject';
import { usePickDestination } from './usePickDestination';

/**
 * Returns the action that maps a port without the row editor, or null if the port has a
 * destination, is marked Not moving or cannot be changed.
 */
export function useChooseDestination({ mapping, targetDeviceId }: MappingDetail): Action | null {
  const isReadOnly = useIsReadOnly();
  const showToast = useShowToast();
  const pickDestination = usePickDestination();
  const command = useProjectCommand(saveMapping);

  async function chooseDestination(): Promise<void> {
    const port = await pickDestination({ initialDeviceId: targetDeviceId });
    if (!port) return;
    command.run({ mappingId: mapping.id, destPortId: port.portId }, () =>
      showToast({ message: `Mapped to ${formatPickedPort(port)}` }),
    );
  }

  if (isReadOnly || mapping.isExcluded || mapping.state !== 'unmapped') return null;
  return {
    label: 'Choose destination',
    icon: 'view-grid-outline',
    isLoading: command.isPending,
    onPress: () => void chooseDestination(),
  };
}
