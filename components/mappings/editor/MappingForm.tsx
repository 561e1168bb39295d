import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Card } from '@/components/ui/Card';
import { FormScreen } from '@/components/ui/forms/FormScreen';
import { FormTextField } from '@/components/ui/forms/TextField';
import { Notice } from '@/components/ui/Notice';
import { useSaveMapping } from '@/hooks/mappings/useSaveMapping';
import { useReadOnlyReason } from '@/hooks/useProject';
import { formatMappingSource, joinSummary } from '@/lib/format/recordLabels';
import type { MappingDetail } from '@/lib/queries/mappingDetail';
import { getSourcePort, insertHop } from '@/lib/rules/cablePathEdits';
import { LOCKED_PORTS_MESSAGE, mappingInputSchema } from '@/lib/rules/mappingEdits';
import { arePortsLocked } from '@/lib/rules/mappingTransitions';
import type { PickedPort } from '@/types/portReference';

import { HopEditor } from './HopEditor';
import { MappingPortFields } from './MappingPortFields';

interface MappingFormProps {
  detail: MappingDetail;
  /** Starts in the cable path as an unsaved hop. */
  addedPort?: PickedPort;
}

export function MappingForm({ detail, addedPort }: MappingFormProps): ReactElement {
  const { mapping } = detail;
  const hops = addedPort ? insertHop(detail.hops, addedPort, getSourcePort(mapping)) : detail.hops;
  const saveMapping = useSaveMapping(detail);
  const readOnlyReason = useReadOnlyReason();
  const isReadOnly = readOnlyReason !== null;
  const isLocked = arePortsLocked(mapping.state);
  const form = useForm({
    resolver: zodResolver(mappingInputSchema),
    defaultValues: {
      sourcePortId: mapping.sourcePortId,
      destPortId: mapping.destPortId,
      isExcluded: mapping.isExcluded,
      note: mapping.note ?? '',
      hops: hops.map(({ portId, cableLabel }) => ({ portId, cableLabel })),
    },
  });
  const { control } = form;

  return (
    <FormScreen
      title="Edit mapping"
      summary={joinSummary([formatMappingSource(mapping), mapping.description])}
      form={form}
      hasOtherChanges={addedPort !== undefined}
      readOnlyReason={readOnlyReason}
      onSubmit={saveMapping}
    >
      {isLocked && !isReadOnly && <Notice tone="neutral" message={LOCKED_PORTS_MESSAGE} />}
      {mapping.state === 'verified' && !isReadOnly && (
        <Notice
          tone="warning"
          message="This cable is verified. Saving any change resets it to Mapped."
        />
      )}
      <MappingPortFields control={control} detail={detail} isReadOnly={isReadOnly || isLocked} />
      <HopEditor control={control} detail={detail} initialHops={hops} isReadOnly={isReadOnly} />
      <Card layout="padded">
        <FormTextField
          control={control}
          name="note"
          label="Note"
          kind="note"
          placeholder="What the technician should know before moving it"
          isReadOnly={isReadOnly}
        />
      </Card>
    </FormScreen>
  );
}
