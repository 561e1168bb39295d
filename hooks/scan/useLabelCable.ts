import { useDialogs } from '@/components/ui/dialogs/useDialogs';
import { useShowToast } from '@/components/ui/toastStore';
import { setCableLabel } from '@/lib/commands/cablePaths';
import { formatMappingSource } from '@/lib/format/recordLabels';
import { listCableHops } from '@/lib/queries/cablePaths';
import { summarizeCablePath } from '@/lib/rules/cablePathSummary';
import type { MappingRow } from '@/types/mappingRow';

import { usePickMapping } from '../mappings/usePickMapping';
import { useProjectCommand } from '../useCommand';
import { useProject } from '../useProject';
import { useServices } from '../useServices';
import { useShowError } from '../useShowError';
import { useOpenScanMatch } from './useOpenScanMatch';

/** Returns a function that asks for a mapping, gives its cable `cableLabel`, and opens it. */
export function useLabelCable(cableLabel: string): () => void {
  const { database } = useServices();
  const projectId = useProject().id;
  const dialogs = useDialogs();
  const pickMapping = usePickMapping();
  const openMatch = useOpenScanMatch();
  const showToast = useShowToast();
  const showError = useShowError();
  const command = useProjectCommand(setCableLabel);

  async function confirmReplacement(mapping: MappingRow): Promise<boolean> {
    const hops = await listCableHops(database, projectId, [mapping.id]);
    const currentLabel = summarizeCablePath(hops, mapping.sourcePortId).cableLabel;
    if (currentLabel === null) return true;
    return dialogs.confirm({
      title: 'Replace the cable’s label?',
      message: `The cable in ${formatMappingSource(mapping)} is recorded as ${currentLabel}. It becomes ${cableLabel}.`,
      confirmLabel: 'Replace label',
    });
  }

  async function labelCable(): Promise<void> {
    const mapping = await pickMapping({ title: 'Which port is the cable in?' });
    if (!mapping || !(await confirmReplacement(mapping))) return;
    await command.execute({ mappingId: mapping.id, cableLabel });
    showToast({ message: `Cable label ${cableLabel} saved` });
    openMatch({ recordType: 'mapping', recordId: mapping.id, state: mapping.state });
  }

  return () => void labelCable().catch(showError);
}
