import { useDialogs } from '@/components/ui/dialogs/useDialogs';
import { usePickDestination } from '@/hooks/mappings/usePickDestination';
import { useProjectCommand } from '@/hooks/useCommand';
import { changeDestination } from '@/lib/commands/changeDestination';
import { formatMappingDestination, formatPortReference } from '@/lib/format/recordLabels';
import type { MappingRow } from '@/types/mappingRow';

import type { CableAction } from './useCableActions';
import { useReportResult } from './useReportResult';

/** Returns "Use another port", which picks a port and asks whether the planned one is faulty. */
export function useOtherPortAction(mapping: MappingRow): CableAction {
  const dialogs = useDialogs();
  const reportResult = useReportResult();
  const pickDestination = usePickDestination();
  const command = useProjectCommand(changeDestination);

  async function pickAndChangePort(): Promise<void> {
    const port = await pickDestination({ initialPortId: mapping.destPortId });
    if (!port || port.portId === mapping.destPortId) return;
    const destPortId = port.portId;
    const destination = formatPortReference(port.deviceName, port.portLabel);

    function changePort(isPreviousPortFaulty: boolean): void {
      command.run({ mapping, destPortId, isPreviousPortFaulty }, () =>
        reportResult(`Port changed to ${destination}`),
      );
    }

    dialogs.showMenu({
      title: `Use ${destination}`,
      message: `Is ${formatMappingDestination(mapping)} faulty?`,
      actions: [
        {
          label: 'Mark it faulty',
          description: 'It no longer counts as a free port',
          icon: 'close-octagon-outline',
          isDestructive: true,
          onPress: () => changePort(true),
        },
        {
          label: 'Keep it available',
          description: 'Another cable can use it',
          icon: 'check',
          onPress: () => changePort(false),
        },
      ],
    });
  }

  return {
    label: 'Use another port',
    description: 'The planned port is faulty or taken',
    icon: 'call-split',
    placement: 'menu',
    onPress: () => void pickAndChangePort(),
  };
}
