import { useMutation } from '@tanstack/react-query';

import { useProgressDialog } from '@/components/ui/dialogs/useProgressDialog';
import { exportProjectFile } from '@/lib/commands/projectFile/exportProjectFile';
import type { Action } from '@/types/ui';

import { useServices } from '../useServices';
import { useShowError } from '../useShowError';

/** Returns a function that creates the action which hands a project's file to the share sheet. */
export function useSaveProjectFile(): (projectId: string) => Action {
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
  return (projectId) => ({
    label: 'Save project file',
    description: 'The only backup of this project',
    icon: 'content-save-outline',
    isLoading: isPending,
    onPress: () => mutate(projectId),
  });
}
