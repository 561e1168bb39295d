import { updateRows } from '@/lib/database/bulkWrites';
import { ValidationError } from '@/lib/errors';
import {
  formatMappingDestination,
  formatMappingEnds,
  formatMappingSource,
} from '@/lib/format/recordLabels';
import { getMappingRow } from '@/lib/queries/mappingRows';
import { listActionsToMapped, STATES_AT_DESTINATION } from '@/lib/rules/mappingTransitions';
import type { AuditRecord } from '@/types/audit';

import type { ProjectContext } from './context';
import { requireAvailableDestination } from './destinationCheck';
import { runProjectCommand } from './runProjectCommand';
import { transitionMappings, type ExpectedMapping } from './transitionMappings';
import { updateLatestRollback } from './updateLatestRollback';

export interface DestinationChange {
  mapping: ExpectedMapping;
  destPortId: string;
  /** Removes the previous destination from free capacity. */
  isPreviousPortFaulty: boolean;
}

/** "Use another port": gives the mapping a new destination and leaves it `mapped`. */
export function changeDestination(
  context: ProjectContext,
  { mapping: expectedMapping, destPortId, isPreviousPortFaulty }: DestinationChange,
): Promise<void> {
  return runProjectCommand(context, async (scope) => {
    const { transaction, project } = scope;
    const mapping = await getMappingRow(transaction, project.id, expectedMapping.id);
    if (destPortId === mapping.destPortId) {
      throw new ValidationError('destPortId', 'Choose a port other than the planned one.');
    }
    const port = await requireAvailableDestination(scope, mapping.id, destPortId);
    const ends = { ...mapping, destDeviceName: port.deviceName, destPortLabel: port.portLabel };
    const previousLabel = formatMappingDestination(mapping);
    const destinationLabel = formatMappingDestination(ends);
    const change = `from ${previousLabel}${isPreviousPortFaulty ? ' (faulty)' : ''} to ${destinationLabel}`;

    await transitionMappings(scope, {
      mappings: [expectedMapping],
      actions: listActionsToMapped(expectedMapping.state),
      rollback: { kind: 'correction', reason: `Port changed ${change}` },
    });
    if (STATES_AT_DESTINATION.includes(mapping.state)) {
      await updateLatestRollback(scope, mapping.id, { occupiedPortId: mapping.destPortId });
    }
    await updateRows(transaction, 'mappings', project.id, [{ id: mapping.id, destPortId }]);

    const records: AuditRecord[] = [
      { entity: 'mapping', id: mapping.id, label: formatMappingEnds(ends) },
    ];
    if (isPreviousPortFaulty && mapping.destPortId !== null && previousLabel !== null) {
      const after = { isFaulty: true };
      await updateRows(transaction, 'ports', project.id, [{ id: mapping.destPortId, ...after }]);
      records.push({ entity: 'port', id: mapping.destPortId, label: previousLabel, after });
    }
    return {
      result: undefined,
      audit: {
        entity: 'mapping',
        entityId: mapping.id,
        action: 'change_destination',
        summary: `Changed the destination of ${formatMappingSource(mapping)} ${change}`,
        records,
        before: { destination: previousLabel, state: mapping.state },
        after: { destination: destinationLabel, state: 'mapped' },
      },
    };
  });
}
