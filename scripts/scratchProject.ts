import { Database } from 'node-sqlite3-wasm';

import type { ProjectContext, StoreContext } from '@/lib/commands/context';
import { createProject } from '@/lib/commands/projects';
import { openDatabase } from '@/lib/database/openDatabase';

import { nodeCrypto } from './nodeCrypto';
import { unavailableFileStore } from './unavailableServices';

/** Creates an empty project in an in-memory database, on which a script can run the app's commands. */
export async function createScratchProject(): Promise<ProjectContext> {
  const connection = new Database();
  const store: StoreContext = {
    database: await openDatabase({
      executeStatement: (sql, parameters) => Promise.resolve(connection.all(sql, parameters)),
      executeScript: (sql) => Promise.resolve(connection.exec(sql)),
      close: () => Promise.resolve(connection.close()),
    }),
    clock: { getNow: () => new Date() },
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
