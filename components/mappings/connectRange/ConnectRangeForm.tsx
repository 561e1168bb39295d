import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import { Card } from '@/components/ui/Card';
import { FieldRow } from '@/components/ui/forms/FieldRow';
import { FormScreen } from '@/components/ui/forms/FormScreen';
import { PickerField } from '@/components/ui/forms/PickerField';
import { FormTextField } from '@/components/ui/forms/TextField';
import { useShowToast } from '@/components/ui/toastStore';
import { DEVICE_KINDS } from '@/constants/deviceKinds';
import { usePickDevice } from '@/hooks/mappings/usePickDevice';
import { usePickPort } from '@/hooks/mappings/usePickPort';
import { useProjectCommand } from '@/hooks/useCommand';
import { useProject, useReadOnlyReason } from '@/hooks/useProject';
import { useServices } from '@/hooks/useServices';
import { useShowError } from '@/hooks/useShowError';
import { connectRange } from '@/lib/commands/mappings/connectRange';
import { formatPickedPort } from '@/lib/format/mappingText';
import { formatCount } from '@/lib/format/numbers';
import { getFirstFreePort, type RangeDefaults } from '@/lib/queries/rangePorts';
import { rangeInputSchema, type RangeFields } from '@/lib/rules/rangeConnection';
import type { PickedPort } from '@/types/portReference';

import { RangePreview } from './RangePreview';

const DEFAULT_PORT_COUNT = '24';

export function ConnectRangeForm({ defaults }: { defaults: RangeDefaults }): ReactElement {
  const { database } = useServices();
  const projectId = useProject().id;
  const readOnlyReason = useReadOnlyReason();
  const showToast = useShowToast();
  const showError = useShowError();
  const pickDevice = usePickDevice();
  const pickPort = usePickPort();
  const command = useProjectCommand(connectRange);
  // The form holds ids; these hold the labels to show.
  const [panelPort, setPanelPort] = useState(defaults.panelPort);
  const [sourcePort, setSourcePort] = useState(defaults.sourcePort);
  const form = useForm({
    resolver: zodResolver(rangeInputSchema),
    defaultValues: {
      firstPanelPortId: defaults.panelPort?.portId ?? '',
      firstSourcePortId: defaults.sourcePort?.portId ?? '',
      portCount: DEFAULT_PORT_COUNT,
      firstCableLabel: '',
    },
  });
  const { control } = form;
  const panelInput = useController({ control, name: 'firstPanelPortId' });
  const sourceInput = useController({ control, name: 'firstSourcePortId' });
  const isReadOnly = readOnlyReason !== null;

  function changePanelPort(port: PickedPort): void {
    setPanelPort(port);
    panelInput.field.onChange(port.portId);
  }

  async function choosePanel(): Promise<void> {
    const panel = await pickDevice(DEVICE_KINDS.patchPanel);
    if (panel) changePanelPort(await getFirstFreePort(database, projectId, panel));
  }

  async function choosePanelPort(): Promise<void> {
    if (!panelPort) return choosePanel();
    const port = await pickPort({
      title: 'Choose the first panel port',
      deviceKind: DEVICE_KINDS.patchPanel,
      initialPortId: panelPort.portId,
      isDeviceFixed: true,
    });
    if (port) changePanelPort(port);
  }

  async function chooseSourcePort(): Promise<void> {
    const port = await pickPort({
      title: 'Choose the first switch port',
      deviceKind: DEVICE_KINDS.currentSwitch,
      initialPortId: sourcePort?.portId,
    });
    if (!port) return;
    setSourcePort(port);
    sourceInput.field.onChange(port.portId);
  }

  async function connectPorts(fields: RangeFields): Promise<void> {
    const connectedCount = await command.execute(fields);
    showToast({ message: `Connected ${formatCount(connectedCount, 'port')}` });
  }

  return (
    <FormScreen
      title="Connect a range"
      summary="Panel ports to a run of switch ports"
      form={form}
      submitLabel="Connect"
      readOnlyReason={readOnlyReason}
      onSubmit={connectPorts}
    >
      <Card layout="padded">
        <FieldRow isCompact>
          <PickerField
            isMonospace
            label="Patch panel"
            placeholder="Choose or add"
            valueText={panelPort?.deviceName ?? null}
            errorMessage={panelInput.fieldState.error?.message}
            isReadOnly={isReadOnly}
            onPress={() => void choosePanel().catch(showError)}
          />

          <PickerField
            isMonospace
            label="First panel port"
            icon="view-grid-outline"
            placeholder="None"
            valueText={panelPort?.portLabel ?? null}
            isReadOnly={isReadOnly}
            onPress={() => void choosePanelPort().catch(showError)}
          />
        </FieldRow>
        <PickerField
          isMonospace
          label="First switch port"
          icon="view-grid-outline"
          placeholder="Choose a port"
          valueText={sourcePort && formatPickedPort(sourcePort)}
          errorMessage={sourceInput.fieldState.error?.message}
          isReadOnly={isReadOnly}
          onPress={() => void chooseSourcePort()}
        />
        <FormTextField
          control={control}
          name="portCount"
          label="Number of ports"
          kind="integer"
          isReadOnly={isReadOnly}
        />
        <FormTextField
          control={control}
          name="firstCableLabel"
          label="First cable label"
          kind="identifier"
          placeholder="Such as P-0101"
          hint="Optional. The other patch cables count up from it."
          isReadOnly={isReadOnly}
        />
      </Card>
      <RangePreview control={control} />
    </FormScreen>
  );
}
