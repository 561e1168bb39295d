import { savePreferences } from '@/lib/commands/preferences';
import {
  createProject,
  deleteProject,
  duplicateProjectAsEmpty,
  setProjectArchived,
} from '@/lib/commands/projects';
import { signOffProject } from '@/lib/commands/signOff';
import { getUserMessage } from '@/lib/errors';
import { createFileWriteError } from '@/lib/services/fileStore';
import {
  copyToNewStore,
  exportBytes,
  importBytes,
  readStoreSnapshot,
} from '@/test/factories/projectFile';
import { simulateFullDatabase } from '@/test/support/fullDatabase';

import { createPlannedProject, createProjectInCutover } from './support/initialProjects';
import { createInputPicker } from './support/inputPicker';
import { PROJECT_COMMANDS } from './support/projectCommands';

const NO_SPACE_MESSAGE = /^Not enough space; (nothing was|photo not|file not) saved/;
const PLANNING_COMMAND_NAMES = ['startCutover', 'moveStep', 'deleteStep', 'deleteAllSteps'];
const PROJECT_FILE_COMMAND_NAMES = ['openProjectFile', 'updateFromProjectFile'];
const COMMANDS = {
  ...PROJECT_COMMANDS,
  createProject: (context) => createProject(context, { name: 'Annex', operatorName: 'Day shift' }),
  duplicateProjectAsEmpty: (context) => duplicateProjectAsEmpty(context, context.projectId),
  deleteProject: (context) => deleteProject(context, context.projectId),
  savePreferences: (context) => savePreferences(context.database, { theme: 'dark' }),
};

async function runWithValidInput(commandName, context) {
  const { rowsByTable } = await readStoreSnapshot(context);
  const picker = createInputPicker(rowsByTable, rowsByTable, () => 0);
  await COMMANDS[commandName](context, picker);
}

/** Compared with the project on the receiving device, the file lacks one photo and adds two. */
async function arrangeProjectFile(isUpdate) {
  const sender = await createProjectInCutover();
  const context = isUpdate ? await copyToNewStore(sender) : await createPlannedProject();
  await runWithValidInput('deletePhoto', sender);
  await runWithValidInput('createIssue', sender);
  const bytes = await exportBytes(sender);
  return { context, runCommand: () => importBytes(context, bytes) };
}

/** Returns a store on which `runCommand` is accepted. */
async function arrangeCommand(commandName) {
  if (PROJECT_FILE_COMMAND_NAMES.includes(commandName)) {
    return arrangeProjectFile(commandName === 'updateFromProjectFile');
  }
  const isPlanning = PLANNING_COMMAND_NAMES.includes(commandName);
  const context = await (isPlanning ? createPlannedProject() : createProjectInCutover());
  if (commandName === 'restoreProject') await setProjectArchived(context, true);
  if (commandName === 'reopenProject') {
    await signOffProject(context, { signedBy: 'Site manager', overrideReason: 'Agreed' });
  }
  return { context, runCommand: () => runWithValidInput(commandName, context) };
}

/** Returns the message for the user, or null if `allowedWriteCount` writes are enough. */
function runOnFullDatabase({ context, runCommand }, allowedWriteCount) {
  const freeSpace = simulateFullDatabase(context, allowedWriteCount);
  return runCommand()
    .then(() => null, getUserMessage)
    .finally(freeSpace);
}

describe('a database that becomes full at any write', () => {
  it.each([...Object.keys(COMMANDS), ...PROJECT_FILE_COMMAND_NAMES])(
    'refuses all of %s until there is enough space',
    async (commandName) => {
      const command = await arrangeCommand(commandName);
      const initialSnapshot = await readStoreSnapshot(command.context);

      let allowedWriteCount = 0;
      let message = await runOnFullDatabase(command, allowedWriteCount);
      do {
        expect(message).toMatch(NO_SPACE_MESSAGE);
        expect(await readStoreSnapshot(command.context)).toEqual(initialSnapshot);
        allowedWriteCount += 1;
        message = await runOnFullDatabase(command, allowedWriteCount);
      } while (message !== null);

      expect(await readStoreSnapshot(command.context)).not.toEqual(initialSnapshot);
    },
  );
});

describe('a file store that cannot write', () => {
  it.each([
    ['addPhoto', 0],
    ['createIssue', 0],
    ['createIssue', 1],
    ['updateIssue', 1],
    ['openProjectFile', 1],
    ['updateFromProjectFile', 1],
  ])('refuses all of %s after %i files until space is freed', async (commandName, fileCount) => {
    const { context, runCommand } = await arrangeCommand(commandName);
    const initialSnapshot = await readStoreSnapshot(context);
    const { fileStore } = context;
    const { writeFile } = fileStore;
    const maxFileCount = fileStore.files.size + fileCount;
    fileStore.writeFile = (path, bytes) =>
      fileStore.files.size < maxFileCount
        ? writeFile(path, bytes)
        : Promise.reject(createFileWriteError());

    expect(await runCommand().catch(getUserMessage)).toMatch(NO_SPACE_MESSAGE);
    expect(await readStoreSnapshot(context)).toEqual(initialSnapshot);
    fileStore.writeFile = writeFile;
    await runCommand();

    expect(await readStoreSnapshot(context)).not.toEqual(initialSnapshot);
  });
});

describe('a file store that cannot delete', () => {
  it.each(['deletePhoto', 'deleteProject', 'updateFromProjectFile'])(
    'does not fail %s, whose rows are already committed',
    async (commandName) => {
      const { context, runCommand } = await arrangeCommand(commandName);
      const rejectDeletion = () => Promise.reject(new Error('EIO'));
      context.fileStore.deleteFile = rejectDeletion;
      context.fileStore.deleteDirectory = rejectDeletion;

      await expect(runCommand()).resolves.toBeUndefined();
    },
  );
});
