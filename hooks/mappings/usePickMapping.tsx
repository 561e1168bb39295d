import { MappingPickerDialog } from '@/components/mappings/pickers/MappingPickerDialog';
import { useDialogs } from '@/components/ui/dialogs/useDialogs';
import type { MappingRow } from '@/types/mappingRow';

import { useProject } from '../useProject';

/** Returns a function that opens a searchable list of mappings. It resolves to null on cancel. */
export function usePickMapping(): (options: { title: string }) => Promise<MappingRow | null> {
  const dialogs = useDialogs();
  const projectId = useProject().id;
  return ({ title }) =>
    dialogs.openDialog<MappingRow>((close) => (
      <MappingPickerDialog projectId={projectId} title={title} close={close} />
    ));
}
