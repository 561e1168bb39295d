import { z } from 'zod';

import { useDialogs } from '@/components/ui/dialogs/useDialogs';
import { useShowToast } from '@/components/ui/toastStore';
import {
  deleteProject,
  duplicateProjectAsEmpty,
  setProjectArchived,
} from '@/lib/commands/projects';
import type { Project } from '@/types/entities';

import { useSaveProjectFile } from './projectFile/useSaveProjectFile';
import { useAppNavigation } from './useAppNavigation';
import { useCommand } from './useCommand';
import { useOperatorPrompt } from './useOperatorPrompt';

/** Returns a function that shows the action menu of a project in the list. */
export function useProjectMenu(): (project: Project) => void {
  const navigation = useAppNavigation();
  const dialogs = useDialogs();
  const showToast = useShowToast();
  const { requireOperator } = useOperatorPrompt();
  const createSaveAction = useSaveProjectFile();
  const duplicateCommand = useCommand(duplicateProjectAsEmpty);
  const deleteCommand = useCommand(deleteProject);
  const toggleArchivedCommand = useCommand(async (services, project: Project) => {
    const operator = await requireOperator(project);
    await setProjectArchived({ ...services, projectId: project.id, operator }, !project.archived);
  });

  async function confirmAndDelete({ id, name }: Project): Promise<void> {
    const typedName = await dialogs.promptText({
      title: 'Delete this project?',
      message: `Its devices, port map, photos and history are deleted from this device for good. Type “${name}” to confirm.`,
      fieldLabel: 'Project name',
      fieldKind: 'name',
      schema: z.string().trim().pipe(z.literal(name, 'The name does not match.')),
      confirmLabel: 'Delete project',
      isDestructive: true,
      onSubmit: () => deleteCommand.execute(id),
    });
    if (typedName !== null) showToast({ message: `Deleted ${name}` });
  }

  return (project) =>
    dialogs.showMenu({
      title: project.name,
      actions: [
        {
          label: 'Edit project',
          description: 'Name, site, window and operator',
          icon: 'pencil-outline',
          onPress: () => navigation.navigate('ProjectEditor', { projectId: project.id }),
        },
        createSaveAction(project.id),
        {
          label: 'Duplicate as empty',
          description: 'A new project with the same site and operator',
          icon: 'content-copy',
          onPress: () =>
            duplicateCommand.run(project.id, (copy) =>
              showToast({ message: `Created ${copy.name}` }),
            ),
        },
        {
          label: project.archived ? 'Restore' : 'Archive',
          description: project.archived
            ? 'Return it to the active list'
            : 'Keep it read-only, out of the active list',
          icon: project.archived ? 'archive-arrow-up-outline' : 'archive-outline',
          onPress: () =>
            toggleArchivedCommand.run(project, () =>
              showToast({
                message: `${project.archived ? 'Restored' : 'Archived'} ${project.name}`,
              }),
            ),
        },
        {
          label: 'Delete',
          description: 'Remove it and its photos from this device',
          icon: 'trash-can-outline',
          isDestructive: true,
          onPress: () => void confirmAndDelete(project),
        },
      ],
    });
}
