import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import { Card } from '@/components/ui/Card';
import { CheckRow } from '@/components/ui/forms/CheckRow';
import { FormScreen } from '@/components/ui/forms/FormScreen';
import { FormTextField } from '@/components/ui/forms/TextField';
import { useShowToast } from '@/components/ui/toastStore';
import { useProjectCommand } from '@/hooks/useCommand';
import { useReadOnlyReason } from '@/hooks/useProject';
import { updatePorts } from '@/lib/commands/ports';
import { formatCount } from '@/lib/format/numbers';
import type { DeviceWithPorts } from '@/lib/queries/devices';
import {
  getPortChanges,
  getPortFormValues,
  hasMixedValues,
  portFormSchema,
  type PortFormOutput,
  type PortTextField,
} from '@/lib/rules/devices/portInput';

import { FieldRow } from './FieldRow';

const MIXED_FLAG_DESCRIPTION = 'Differs between these ports. Leave it to keep each as it is.';

/** Edits one port, or sets the same values on several. */
export function PortForm({ device, ports }: DeviceWithPorts): ReactElement {
  const command = useProjectCommand(updatePorts);
  const showToast = useShowToast();
  const readOnlyReason = useReadOnlyReason();
  const form = useForm({
    resolver: zodResolver(portFormSchema),
    defaultValues: getPortFormValues(ports),
  });
  const { control } = form;
  const uplink = useController({ control, name: 'isUplink' }).field;
  const faulty = useController({ control, name: 'isFaulty' }).field;
  const isReadOnly = readOnlyReason !== null;
  const singlePort = ports.length === 1 ? ports[0] : undefined;
  const subject = singlePort ? `port ${singlePort.label}` : formatCount(ports.length, 'port');

  function getPlaceholder(field: PortTextField): string {
    return hasMixedValues(ports, field) ? 'Mixed: keep each' : 'Not recorded';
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
    >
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
          <CheckRow
            label="Uplink"
            description={
              uplink.value === null
                ? MIXED_FLAG_DESCRIPTION
                : 'Auto-map pairs uplinks with uplinks.'
            }
            isChecked={uplink.value === true}
            isDisabled={isReadOnly}
            onPress={() => uplink.onChange(!uplink.value)}
          />
          {(device.role === 'target' || ports.some((port) => port.isFaulty)) && (
            <CheckRow
              label="Faulty"
              description={
                faulty.value === null
                  ? MIXED_FLAG_DESCRIPTION
                  : 'A faulty port is not free capacity, and auto-map skips it.'
              }
              isChecked={faulty.value === true}
              isDisabled={isReadOnly}
              onPress={() => faulty.onChange(!faulty.value)}
            />
          )}
        </Card>
      )}
    </FormScreen>
  );
}
