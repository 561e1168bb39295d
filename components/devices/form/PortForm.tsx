import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm, type Control } from 'react-hook-form';

import { Card } from '@/components/ui/Card';
import { CheckRow } from '@/components/ui/forms/CheckRow';
import { FieldRow } from '@/components/ui/forms/FieldRow';
import { FormScreen } from '@/components/ui/forms/FormScreen';
import { FormTextField } from '@/components/ui/forms/TextField';
import { Notice } from '@/components/ui/Notice';
import { useShowToast } from '@/components/ui/toastStore';
import { useProjectCommand } from '@/hooks/useCommand';
import { useIsReadOnly, useReadOnlyReason } from '@/hooks/useProject';
import { updatePorts } from '@/lib/commands/ports';
import { formatNameList } from '@/lib/format/nameList';
import { formatCount } from '@/lib/format/numbers';
import type { SelectedPorts } from '@/lib/queries/devices';
import {
  getPortChanges,
  getPortFormValues,
  hasMixedValues,
  portFormSchema,
  type PortFormOutput,
  type PortFormValues,
  type PortTextField,
} from '@/lib/rules/devices/portInput';

const MIXED_FLAG_DESCRIPTION = 'Differs between these ports. Leave it to keep each as it is.';

interface FlagRowProps {
  control: Control<PortFormValues, unknown, PortFormOutput>;
  name: 'isUplink' | 'isFaulty';
  label: string;
  description: string;
}

function FlagRow({ control, name, label, description }: FlagRowProps): ReactElement {
  const { value, onChange } = useController({ control, name }).field;
  const isReadOnly = useIsReadOnly();
  return (
    <CheckRow
      label={label}
      description={value === null ? MIXED_FLAG_DESCRIPTION : description}
      isChecked={value === true}
      isDisabled={isReadOnly}
      onPress={() => onChange(!value)}
    />
  );
}

interface PortFormProps extends SelectedPorts {
  onOpenPort: (portId: string) => void;
}

/** Edits one port, or sets the same values on several. */
export function PortForm({ device, ports, nextPortId, onOpenPort }: PortFormProps): ReactElement {
  const command = useProjectCommand(updatePorts);
  const showToast = useShowToast();
  const readOnlyReason = useReadOnlyReason();
  const form = useForm({
    resolver: zodResolver(portFormSchema),
    defaultValues: getPortFormValues(ports),
  });
  const { control } = form;
  const isReadOnly = readOnlyReason !== null;
  const singlePort = ports.length === 1 ? ports[0] : undefined;
  const subject = singlePort ? `port ${singlePort.label}` : formatCount(ports.length, 'port');

  function getPlaceholder(field: PortTextField): string {
    return hasMixedValues(ports, field) ? 'Mixed' : 'Not recorded';
  }

  async function savePorts(values: PortFormOutput): Promise<void> {
    const portIds = ports.map((port) => port.id);
    await command.execute({ deviceId: device.id, portIds, changes: getPortChanges(ports, values) });
    showToast({ message: `Saved ${subject}` });
  }

  return (
    <FormScreen
      title={`Edit ${subject}`}
      summary={device.name}
      form={form}
      readOnlyReason={readOnlyReason}
      onSubmit={savePorts}
      continueAction={
        singlePort && nextPortId !== null
          ? { label: 'Save, next port', onSaved: () => onOpenPort(nextPortId) }
          : null
      }
    >
      {!singlePort && (
        <Notice
          tone="info"
          title={formatNameList(ports.map((port) => port.label))}
          message="What you enter applies to all of them. A field left at Mixed keeps each port’s value."
        />
      )}
      <Card layout="padded">
        {singlePort && (
          <FormTextField
            control={control}
            name="label"
            label="Label"
            kind="identifier"
            isReadOnly={isReadOnly}
          />
        )}
        {device.type !== 'patch_panel' && (
          <FieldRow>
            <FormTextField
              control={control}
              name="vlan"
              label="VLAN"
              kind="identifier"
              placeholder={getPlaceholder('vlan')}
              hint="A number, a list like 10,20-29, or trunk."
              isReadOnly={isReadOnly}
            />
            <FormTextField
              control={control}
              name="speed"
              label="Speed"
              kind="identifier"
              placeholder={getPlaceholder('speed')}
              hint="Such as 100M, 1G, 10G or auto."
              isReadOnly={isReadOnly}
            />
          </FieldRow>
        )}
        <FormTextField
          control={control}
          name="description"
          label="Description"
          kind="name"
          placeholder={getPlaceholder('description')}
          isReadOnly={isReadOnly}
        />
      </Card>
      {device.type === 'switch' && (
        <Card>
          <FlagRow
            control={control}
            name="isUplink"
            label="Uplink"
            description="Auto-map pairs uplinks with uplinks."
          />
          {(device.role === 'target' || ports.some((port) => port.isFaulty)) && (
            <FlagRow
              control={control}
              name="isFaulty"
              label="Faulty"
              description="Not counted as free, and skipped by Auto-map."
            />
          )}
        </Card>
      )}
    </FormScreen>
  );
}
