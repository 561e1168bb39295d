import { z } from 'zod';

import { insertRows, updateRows } from '@/lib/database/bulkWrites';
import { formatMappingEnds, formatMappingSource } from '@/lib/format/recordLabels';
import { listCableHops } from '@/lib/queries/cablePaths';
import { getMappingRow } from '@/lib/queries/mappingRows';
import { findSwitchCableHop } from '@/lib/rules/cablePathSummary';
import { createNameSchema, parseInput } from '@/lib/rules/inputSchemas';

import type { ProjectContext } from './context';
import { runProjectCommand } from './runProjectCommand';

const cableLabelInputSchema = z.object({
  mappingId: z.string(),
  cableLabel: createNameSchema('Enter a cable label.'),
});

/** Labels the cable in the switch port. A mapping without a path gets one hop on its source. */
export function setCableLabel(
  context: ProjectContext,
  input: z.input<typeof cableLabelInputSchema>,
): Promise<void> {
  return runProjectCommand(context, async ({ transaction, project, createId }) => {
    const { mappingId, cableLabel } = parseInput(cableLabelInputSchema, input);
    const mapping = await getMappingRow(transaction, project.id, mappingId);
    const hops = await listCableHops(transaction, project.id, [mappingId]);
    const hop = findSwitchCableHop(hops, mapping.sourcePortId);
    if (hop?.cableLabel === cableLabel) return { result: undefined, audit: null };

    if (hop) {
      await updateRows(transaction, 'cableHops', project.id, [{ id: hop.id, cableLabel }]);
    } else {
      const keys = { id: createId(), projectId: project.id, mappingId };
      const sourceHop = { ...keys, seq: 1, portId: mapping.sourcePortId, cableLabel };
      await insertRows(transaction, 'cableHops', [sourceHop]);
    }
    return {
      result: undefined,
      audit: {
        entity: 'mapping',
        entityId: mappingId,
        action: 'update',
        summary: `Labeled the cable in ${formatMappingSource(mapping)} as ${cableLabel}`,
        records: [{ entity: 'mapping', id: mappingId, label: formatMappingEnds(mapping) }],
        before: { cableLabel: hop?.cableLabel ?? null },
        after: { cableLabel },
      },
    };
  });
}
