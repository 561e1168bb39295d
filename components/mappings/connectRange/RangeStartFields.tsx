import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';

import { FieldRow } from '@/components/ui/forms/FieldRow';
import { PickerField } from '@/components/ui/forms/PickerField';
import { DEVICE_KINDS } from '@/constants/deviceKinds';
import { usePickDevice } from '@/hooks/mappings/usePickDevice';
import { usePickPort } from '@/hooks/mappings/usePickPort';
import { useIsReadOnly, useProject } from '@/hooks/useProject';
import { useServices } from '@/hooks/useServices';
import { useShowError } from '@/hooks/useShowError';
import { formatPickedPort } from '@/lib/format/mappingText';
import { getFirstFreePort } from '@/lib/queries/pickerOptions';
import { suggestRange, type RangeStart, type RangeSuggestion } from '@/lib/queries/rangeSuggestion';
import type { RangeFields, RangeInput } from '@/lib/rules/rangeConnection';

interface RangeStartFieldsProps {
  control: Control<RangeInput, unknown, RangeFields>;
  initialRange: RangeSuggestion;
}

/** The first port of each run. The port count follows them until the user types another. */
export function RangeStartFields({ control, initialRange }: RangeStartFieldsProps): ReactElement {
  const { database } = useServices();
  const projectId = useProject().id;
  const isReadOnly = useIsReadOnly();
  const showError = useShowError();
  const pickDevice = usePickDevice();
  const pickPort = usePickPort();
  const panelInput = useController({ control, name: 'firstPanelPortId' });
  const sourceInput = useController({ control, name: 'firstSourcePortId' });
  const countInput = useController({ control, name: 'portCount' });
  // The form holds ids; this holds the labels to show.
  const [range, setRange] = useState(initialRange);
  const { panelPort, sourcePort } = range;

  async function changeStart(start: RangeStart): Promise<void> {
    const nextRange = await suggestRange(database, projectId, start);
    if (Number(countInput.field.value) === range.portCount && nextRange.portCount > 0) {
      countInput.field.onChange(String(nextRange.portCount));
    }
    panelInput.field.onChange(start.panelPort?.portId ?? '');
    sourceInput.field.onChange(start.sourcePort?.portId ?? '');
    setRange(nextRange);
  }

  async function choosePanel(): Promise<void> {
    const panel = await pickDevice(DEVICE_KINDS.patchPanel);
    if (!panel) return;
    await changeStart({
      sourcePort,
      panelPort: await getFirstFreePort(database, projectId, panel),
    });
  }

  async function choosePanelPort(): Promise<void> {
    if (!panelPort) return choosePanel();
    const port = await pickPort({
      title: 'Choose the first panel port',
      deviceKind: DEVICE_KINDS.patchPanel,
      initialPortId: panelPort.portId,
      isDeviceFixed: true,
    });
    if (port) await changeStart({ sourcePort, panelPort: port });
  }

  async function chooseSourcePort(): Promise<void> {
    const port = await pickPort({
      title: 'Choose the first switch port',
      deviceKind: DEVICE_KINDS.currentSwitch,
      initialPortId: sourcePort?.portId,
    });
    if (port) await changeStart({ panelPort, sourcePort: port });
  }

  return (
    <>
      <FieldRow isCompact>
        <PickerField
          isMonospace
          label="Patch panel"
          placeholder="Choose"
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
        onPress={() => void chooseSourcePort().catch(showError)}
      />
    </>
  );
}
