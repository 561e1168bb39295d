import { useState, type ReactElement } from 'react';
import { useController, useFormState } from 'react-hook-form';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import {
  createHop,
  getSourcePort,
  insertHop,
  moveHop,
  removeHop,
  reverseCablePath,
} from '@/lib/rules/cablePathEdits';
import { traceCablePath } from '@/lib/rules/cableTrace';
import type { PathHop } from '@/types/cablePath';

import { CablePathHeading } from '../CablePathHeading';
import { AddHopButtons } from './AddHopButtons';
import { HopCableField, HopRow } from './HopRow';
import type { MappingFieldProps } from './mappingFieldProps';

export function HopEditor({
  control,
  detail,
  initialHops,
  isReadOnly,
}: MappingFieldProps & { initialHops: readonly PathHop[] }): ReactElement {
  const { field } = useController({ control, name: 'hops' });
  const { errors } = useFormState({ control, name: 'hops' });
  // The form holds ids and cable labels; this also holds the names to show.
  const [hops, setHops] = useState(initialHops);
  const sourcePort = getSourcePort(detail.mapping);
  const trace = traceCablePath(hops, sourcePort.portId);
  const hasSourceHop = hops.some((hop) => hop.portId === sourcePort.portId);

  function changeHops(nextHops: readonly PathHop[]): void {
    setHops(nextHops);
    field.onChange(nextHops.map(({ portId, cableLabel }) => ({ portId, cableLabel })));
  }

  function changeCableLabel(hopIndex: number, cableLabel: string): void {
    changeHops(hops.map((hop, index) => (index === hopIndex ? { ...hop, cableLabel } : hop)));
  }

  function hasCableField(hop: PathHop, index: number): boolean {
    return index < hops.length - 1 || trace.status === 'far_end_unknown' || hop.cableLabel !== null;
  }

  const reverseAction = { label: 'Reverse', onPress: () => changeHops(reverseCablePath(hops)) };

  return (
    <Card layout="padded">
      <CablePathHeading status={trace.status} />
      {trace.status === 'not_recorded' && (
        <AppText variant="secondary">
          The endpoint and the patch panels that this cable runs through.
        </AppText>
      )}
      {hops.map((hop, index) => (
        <Column key={index} gap="sm">
          <HopRow
            hop={hop}
            hopIndex={index}
            hopCount={hops.length}
            isSource={hop.portId === sourcePort.portId}
            isBroken={trace.status === 'broken' && trace.hopIndex === index}
            isReadOnly={isReadOnly}
            onMove={(toIndex) => changeHops(moveHop(hops, index, toIndex))}
            onRemove={() => changeHops(removeHop(hops, index, sourcePort.portId))}
          />
          {hasCableField(hop, index) && (
            <HopCableField
              hop={hop}
              nextHop={hops[index + 1]}
              errorMessage={errors.hops?.[index]?.cableLabel?.message}
              isReadOnly={isReadOnly}
              onChangeText={(cableLabel) => changeCableLabel(index, cableLabel)}
            />
          )}
        </Column>
      ))}
      {trace.status === 'broken' && (
        <Notice
          tone="danger"
          message={trace.message}
          action={trace.reason === 'invalid_start' && !isReadOnly ? reverseAction : undefined}
        />
      )}
      {!isReadOnly && (
        <AddHopButtons
          onAdd={(port) => changeHops(insertHop(hops, port, sourcePort))}
          onAddSource={
            hasSourceHop ? undefined : () => changeHops([...hops, createHop(sourcePort)])
          }
        />
      )}
    </Card>
  );
}
