import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Flex';
import { DEVICE_KINDS, type PickableDeviceKind } from '@/constants/deviceKinds';
import { usePickHopPort } from '@/hooks/mappings/usePickHopPort';
import { useShowError } from '@/hooks/useShowError';
import type { PickedPort } from '@/types/portReference';

const HOP_CHOICES = [
  { label: 'Endpoint', deviceKind: DEVICE_KINDS.endpoint },
  { label: 'Panel', deviceKind: DEVICE_KINDS.patchPanel },
  { label: 'Switch', deviceKind: DEVICE_KINDS.otherSwitch },
];

interface AddHopButtonsProps {
  onAdd: (port: PickedPort) => void;
  /** Given while the path lacks the source port. A source hop alone can carry a cable label. */
  onAddSource: (() => void) | undefined;
}

export function AddHopButtons({ onAdd, onAddSource }: AddHopButtonsProps): ReactElement {
  const pickHopPort = usePickHopPort();
  const showError = useShowError();

  async function addHop(deviceKind: PickableDeviceKind): Promise<void> {
    const port = await pickHopPort(deviceKind);
    if (port) onAdd(port);
  }

  return (
    <Row isWrapping>
      {HOP_CHOICES.map(({ label, deviceKind }) => (
        <Button
          key={label}
          isFlexible
          label={label}
          accessibilityLabel={`Add ${deviceKind.noun}`}
          icon="plus"
          onPress={() => void addHop(deviceKind).catch(showError)}
        />
      ))}
      {onAddSource && (
        <Button
          isFlexible
          label="Source port"
          accessibilityLabel="Add source port"
          icon="plus"
          onPress={onAddSource}
        />
      )}
    </Row>
  );
}
