import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Card } from '@/components/ui/Card';
import { FieldRow } from '@/components/ui/forms/FieldRow';
import { FormScreen } from '@/components/ui/forms/FormScreen';
import { FormTextField } from '@/components/ui/forms/TextField';
import { useShowToast } from '@/components/ui/toastStore';
import { useProjectCommand } from '@/hooks/useCommand';
import { useReadOnlyReason } from '@/hooks/useProject';
import { connectRange } from '@/lib/commands/mappings/connectRange';
import { formatCount } from '@/lib/format/numbers';
import type { RangeSuggestion } from '@/lib/queries/rangeSuggestion';
import { rangeInputSchema, type RangeFields } from '@/lib/rules/rangeConnection';

import { RangePreview } from './RangePreview';
import { RangeStartFields } from './RangeStartFields';

export function ConnectRangeForm({
  initialRange,
}: {
  initialRange: RangeSuggestion;
}): ReactElement {
  const readOnlyReason = useReadOnlyReason();
  const showToast = useShowToast();
  const command = useProjectCommand(connectRange);
  const form = useForm({
    resolver: zodResolver(rangeInputSchema),
    defaultValues: {
      firstPanelPortId: initialRange.panelPort?.portId ?? '',
      firstSourcePortId: initialRange.sourcePort?.portId ?? '',
      portCount: initialRange.portCount > 0 ? String(initialRange.portCount) : '',
      firstCableLabel: '',
    },
  });
  const { control } = form;
  const isReadOnly = readOnlyReason !== null;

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
        <RangeStartFields control={control} initialRange={initialRange} />
        <FieldRow>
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
            placeholder="e.g. P-0101"
            hint="Optional. The others count up from it."
            isReadOnly={isReadOnly}
          />
        </FieldRow>
      </Card>
      <RangePreview control={control} />
    </FormScreen>
  );
}
