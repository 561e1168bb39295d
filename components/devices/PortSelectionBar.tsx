import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { useShowToast } from '@/components/ui/toastStore';
import { useConfirmPortRemoval } from '@/hooks/devices/useConfirmPortRemoval';
import type { DevicePorts } from '@/hooks/devices/useDevicePorts';
import { useOpenLink } from '@/hooks/useAppNavigation';
import { useProjectCommand } from '@/hooks/useCommand';
import type { Selection } from '@/hooks/useSelection';
import { removePorts } from '@/lib/commands/ports';
import { formatCount, formatNumber } from '@/lib/format/numbers';

/** The bottom bar while ports are being selected. */
export function PortSelectionBar({
  device,
  ports,
  selection,
}: DevicePorts & { selection: Selection }): ReactElement {
  const openLink = useOpenLink();
  const showToast = useShowToast();
  const confirmPortRemoval = useConfirmPortRemoval();
  const removeCommand = useProjectCommand(removePorts);
  const selectedPorts = ports.filter((port) => selection.selectedIds.has(port.id));
  const portSelection = { deviceId: device.id, portIds: selectedPorts.map((port) => port.id) };
  const isEmpty = selectedPorts.length === 0;
  const isComplete = selectedPorts.length === ports.length;

  function editPorts(): void {
    selection.stopSelecting();
    openLink({ screen: 'PortEditor', params: portSelection });
  }

  async function confirmAndRemove(): Promise<void> {
    if (!(await confirmPortRemoval(selectedPorts))) return;
    removeCommand.run(portSelection, () => {
      selection.stopSelecting();
      showToast({ message: `Removed ${formatCount(selectedPorts.length, 'port')}` });
    });
  }

  return (
    <Row>
      <IconButton label="Stop selecting" icon="close" onPress={selection.stopSelecting} />
      <Column isFlexible>
        <AppText variant="bodyStrong" aria-live="polite">
          {formatNumber(selectedPorts.length)} selected
        </AppText>
      </Column>
      <Button
        variant="text"
        label={isComplete ? 'None' : 'All'}
        accessibilityLabel={isComplete ? 'Select none' : 'Select all'}
        onPress={() => selection.selectIds(isComplete ? [] : ports.map((port) => port.id))}
      />
      <IconButton
        label="Remove selected ports"
        icon="trash-can-outline"
        tone="danger"
        isDisabled={isEmpty}
        onPress={() => void confirmAndRemove()}
      />
      <Button
        variant="filled"
        label="Edit"
        accessibilityLabel="Edit selected ports"
        isDisabled={isEmpty}
        onPress={editPorts}
      />
    </Row>
  );
}
