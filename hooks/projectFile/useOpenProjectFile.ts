import { useDialogs } from '@/components/ui/dialogs/useDialogs';
import { useProgressDialog } from '@/components/ui/dialogs/useProgressDialog';
import { useShowToast } from '@/components/ui/toastStore';
import { importProjectFile } from '@/lib/commands/projectFile/importProjectFile';
import { AppError } from '@/lib/errors';
import { formatChainStatus } from '@/lib/format/auditText';
import { describeImportConfirmation } from '@/lib/format/projectFileText';
import { readProjectFile } from '@/lib/import/projectFile/readProjectFile';
import { getHistoryRelation } from '@/lib/queries/projectFile/historyRelation';
import { describeUpdateConflict, isUpdateConflict } from '@/lib/rules/projectFile/historyRelation';
import type { Action } from '@/types/ui';

import { useAppNavigation } from '../useAppNavigation';
import { useCommand } from '../useCommand';
import type { AppServices } from '../useServices';
import { useShowError } from '../useShowError';

/** Returns the action that picks a project file, stores its project and opens it. */
export function useOpenProjectFile(): Action {
  const navigation = useAppNavigation();
  const dialogs = useDialogs();
  const runWithProgress = useProgressDialog();
  const showToast = useShowToast();
  const showError = useShowError();

  /** Resolves to the project's id, or to null if nothing was stored. */
  async function pickAndImport(services: AppServices): Promise<string | null> {
    const pickedFile = await services.filePicker.pickFile();
    if (!pickedFile) return null;
    const projectFile = await runWithProgress('Checking the project file', (onProgress) =>
      readProjectFile(pickedFile, services.crypto, onProgress),
    );

    const relation = await getHistoryRelation(services.database, projectFile);
    if (isUpdateConflict(relation)) {
      await dialogs.confirm(describeUpdateConflict(relation));
      return null;
    }
    const confirmation = describeImportConfirmation(projectFile, relation);
    if (confirmation && !(await dialogs.confirm(confirmation))) return null;

    const { project } = projectFile.manifest;
    await runWithProgress(`Opening ${project.name}`, (onProgress) =>
      importProjectFile(services, projectFile, onProgress),
    );
    const verb = relation.kind === 'new_project' ? 'Opened' : 'Updated';
    showToast({ message: `${verb} ${project.name}. ${formatChainStatus(projectFile)}.` });
    return project.id;
  }

  function openProject(projectId: string | null): void {
    if (projectId !== null) navigation.navigate('Project', { projectId });
  }

  function showFailure(error: unknown): void {
    if (error instanceof AppError) {
      void dialogs.confirm({ title: 'The file was not opened', message: error.message });
    } else {
      showError(error);
    }
  }

  const command = useCommand(pickAndImport);
  return {
    label: 'Open project file',
    description: 'A backup, or a project from another device',
    icon: 'folder-open-outline',
    isLoading: command.isPending,
    isDisabled: command.isPending,
    onPress: () => void command.execute().then(openProject, showFailure),
  };
}
