import { useMutation } from '@tanstack/react-query';

import { useProject } from '@/hooks/useProject';
import { useServices } from '@/hooks/useServices';
import { useShowError } from '@/hooks/useShowError';
import type { Database } from '@/lib/database/schema';
import { encodeCsvChunks, type CsvDocument } from '@/lib/export/csv/csvDocument';
import { formatExportFileName } from '@/lib/format/fileNames';

export type CsvLoader = (
  database: Database,
  projectId: string,
) => CsvDocument | Promise<CsvDocument>;

/** Returns a function that writes a CSV file and opens the share sheet. A failure is a toast. */
export function useShareCsv(loadDocument: CsvLoader): { shareCsv: () => void; isSharing: boolean } {
  const { database, clock, fileStore, shareSheet } = useServices();
  const project = useProject();
  const showError = useShowError();
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      const csv = await loadDocument(database, project.id);
      const fileName = formatExportFileName({
        projectName: project.name,
        contentName: csv.contentName,
        now: clock.getNow(),
        extension: 'csv',
      });
      const file = await fileStore.writeExportFile(fileName, encodeCsvChunks(csv));
      await shareSheet.shareFile(file, 'text/csv');
    },
    onError: showError,
  });
  return { shareCsv: () => mutate(), isSharing: isPending };
}
