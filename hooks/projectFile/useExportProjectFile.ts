import { useMutation } from '@tanstack/react-query';

import { useProgressDialog } from '@/components/ui/dialogs/useProgressDialog';
import { exportProjectFile } from '@/lib/commands/projectFile/exportProjectFile';

import { useServices } from '../useServices';
import { useShowError } from '../useShowError';

interface ProjectFileExporter {
  exportProjectFile: (projectId: string) => void;
  isExporting: boolean;
}

/** Writes a project file and hands it to the share sheet. Works outside an open project. */
export function useExportProjectFile(): ProjectFileExporter {
  const services = useServices();
  const runWithProgress = useProgressDialog();
  const showError = useShowError();
  const { mutate, isPending } = useMutation({
    async mutationFn(projectId: string) {
      const file = await runWithProgress('Preparing the project file', (onProgress) =>
        exportProjectFile(services, projectId, onProgress),
      );
      await services.shareSheet.shareFile(file, 'application/zip');
    },
    onError: showError,
  });
  return { exportProjectFile: (projectId) => mutate(projectId), isExporting: isPending };
}
