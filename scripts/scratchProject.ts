import type { ProjectContext, StoreContext } from '@/lib/commands/context';
import { createProject } from '@/lib/commands/projects';
import { openDatabase } from '@/lib/database/openDatabase';
import { createSystemClock } from '@/lib/services/clock';

import { nodeCrypto } from './nodeCrypto';
import { unavailableFileStore } from './unavailableServices';
import { openWasmSqlDriver } from './wasmSqlDriver';

/** Creates an empty project in an in-memory database, on which a script can run the app's commands. */
export async function createScratchProject(): Promise<ProjectContext> {
  const store: StoreContext = {
    database: await openDatabase(openWasmSqlDriver()),
    clock: createSystemClock(),
    crypto: nodeCrypto,
    fileStore: unavailableFileStore,
  };
  const project = await createProject(store, {
    name: 'Scratch project',
    site: null,
    operatorName: 'Script',
  });
  return { ...store, projectId: project.id, operator: project.operatorName };
}
