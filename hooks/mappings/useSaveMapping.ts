import { useDialogs } from '@/components/ui/dialogs/useDialogs';
import { DuplicateDestinationError } from '@/lib/commands/destinationCheck';
import { saveMapping, type SaveMappingInput } from '@/lib/commands/mappings/saveMapping';
import { CanceledError } from '@/lib/errors';
import { formatMappingDestination, formatMappingSource } from '@/lib/format/recordLabels';
import type { MappingDetail } from '@/lib/queries/mappingDetail';
import {
  areMappingFieldsEqual,
  canSwapDestinations,
  type MappingFields,
} from '@/lib/rules/mappingEdits';

import { useProjectCommand } from '../useCommand';

/** Returns the row editor's submit handler, which asks before a reset and offers a swap. */
export function useSaveMapping({
  mapping,
  hops,
}: MappingDetail): (fields: MappingFields) => Promise<void> {
  const dialogs = useDialogs();
  const command = useProjectCommand(saveMapping);
  const source = formatMappingSource(mapping);

  async function requireResetConfirmation(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: 'Reset this verified cable?',
      message: `${source} loses its verification. It has to be marked moved and verified again.`,
      confirmLabel: 'Save and reset',
      isDestructive: true,
    });
    if (!isConfirmed) throw new CanceledError();
  }

  async function swapOrRethrow(error: unknown, input: SaveMappingInput): Promise<void> {
    if (!(error instanceof DuplicateDestinationError)) throw error;
    const other = error.conflictingMapping;
    const canSwap =
      input.sourcePortId === mapping.sourcePortId &&
      canSwapDestinations(mapping.state, other.state);
    if (!canSwap) throw error;

    const isConfirmed = await dialogs.confirm({
      title: error.message,
      message: [
        'You can swap the two destinations:',
        `${source} → ${formatMappingDestination(other)}`,
        `${formatMappingSource(other)} → ${formatMappingDestination(mapping)}`,
      ].join('\n'),
      confirmLabel: 'Swap',
    });
    if (!isConfirmed) throw error;
    await command.execute({ ...input, allowsSwap: true });
  }

  return async (fields) => {
    if (areMappingFieldsEqual({ ...mapping, hops }, fields)) return;
    if (mapping.state === 'verified') await requireResetConfirmation();
    const input = { ...fields, mappingId: mapping.id };
    await command.execute(input).catch((error: unknown) => swapOrRethrow(error, input));
  };
}
