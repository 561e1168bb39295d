import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Flex';
import { CheckRow } from '@/components/ui/forms/CheckRow';
import { PickerField } from '@/components/ui/forms/PickerField';
import { DEVICE_KINDS } from '@/constants/deviceKinds';
import { SPACING } from '@/constants/dimensions';
import { usePickDestination } from '@/hooks/mappings/usePickDestination';
import { usePickPort } from '@/hooks/mappings/usePickPort';
import { formatPickedPort } from '@/lib/format/mappingText';
import { formatMappingSource } from '@/lib/format/recordLabels';
import { getDestinationPort, getSourcePort } from '@/lib/rules/cablePathEdits';
import type { PickedPort } from '@/types/portReference';

import type { MappingFieldProps } from './mappingFieldProps';

export function MappingPortFields({
  control,
  detail,
  isReadOnly,
}: MappingFieldProps): ReactElement {
  const { mapping } = detail;
  const pickPort = usePickPort();
  const pickDestination = usePickDestination();
  const sourceInput = useController({ control, name: 'sourcePortId' });
  const destinationInput = useController({ control, name: 'destPortId' });
  const exclusionInput = useController({ control, name: 'isExcluded' });
  // The form holds ids; these hold the labels to show.
  const [source, setSource] = useState(getSourcePort(mapping));
  const [destination, setDestination] = useState(getDestinationPort(mapping));
  const isExcluded = exclusionInput.field.value;

  function changeDestination(port: PickedPort | null): void {
    if (port) exclusionInput.field.onChange(false);
    setDestination(port);
    destinationInput.field.onChange(port?.portId ?? null);
  }

  function toggleExclusion(): void {
    if (!isExcluded) changeDestination(null);
    exclusionInput.field.onChange(!isExcluded);
  }

  async function chooseSource(): Promise<void> {
    const port = await pickPort({
      title: 'Choose the source',
      deviceKind: DEVICE_KINDS.currentSwitch,
      initialPortId: source.portId,
    });
    if (!port) return;
    setSource(port);
    sourceInput.field.onChange(port.portId);
  }

  async function chooseDestination(): Promise<void> {
    const port = await pickDestination({
      initialPortId: destination?.portId,
      initialDeviceId: destination?.deviceId ?? detail.targetDeviceId,
    });
    if (port) changeDestination(port);
  }

  return (
    <Card>
      <Column gap="md" style={styles.fields}>
        <PickerField
          isMonospace
          label="Source"
          icon="view-grid-outline"
          placeholder="Choose a port"
          valueText={formatPickedPort(source)}
          hint={
            source.portId === mapping.sourcePortId
              ? undefined
              : `The destination moves to this port. The cable path and note stay with ${formatMappingSource(mapping)}.`
          }
          errorMessage={sourceInput.fieldState.error?.message}
          isReadOnly={isReadOnly}
          onPress={() => void chooseSource()}
        />
        <PickerField
          isMonospace
          label="Destination"
          icon="view-grid-outline"
          placeholder={isExcluded || isReadOnly ? 'None' : 'Choose a port'}
          valueText={destination && formatPickedPort(destination)}
          errorMessage={destinationInput.fieldState.error?.message}
          isReadOnly={isReadOnly}
          onPress={() => void chooseDestination()}
          onClear={() => changeDestination(null)}
        />
      </Column>
      <CheckRow
        label="Not moving"
        description="This port gets no destination and does not block sign-off."
        isChecked={isExcluded}
        isDisabled={isReadOnly}
        onPress={toggleExclusion}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ fields: { padding: SPACING.lg } });
