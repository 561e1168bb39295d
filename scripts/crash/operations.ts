import { join } from 'node:path';

import { generateSteps } from '@/lib/commands/addSteps';
import type { ProjectContext } from '@/lib/commands/context';
import {
  type MappingSelection,
  markMappingsMoved,
  rollBackMappings,
  verifyMappings,
} from '@/lib/commands/cutover';
import { importText } from '@/lib/commands/importPorts';
import { applyAutoMap } from '@/lib/commands/mappings/applyAutoMap';
import { unmapMappings } from '@/lib/commands/mappings/bulkEdits';
import { importProjectFile } from '@/lib/commands/projectFile/importProjectFile';
import { requireRecord } from '@/lib/errors';
import { readProjectFile } from '@/lib/import/projectFile/readProjectFile';
import { listDevices } from '@/lib/queries/devices';
import { listMappingRows } from '@/lib/queries/mappingRows';

import { openPickedFile } from '../openPickedFile';

export const CABLE_COUNT = 300;
export const FIRST_FILE_NAME = 'first.patchover';
export const UPDATED_FILE_NAME = 'updated.patchover';

/** `inputDirectory` holds the project files. */
type Operation = (context: ProjectContext, inputDirectory: string) => Promise<unknown>;

function formatTable(header: string, formatRow: (cableNumber: number) => string): string {
  const rows = Array.from({ length: CABLE_COUNT }, (_, index) => formatRow(index + 1));
  return [header, ...rows, ''].join('\n');
}

async function selectAllMappings(context: ProjectContext): Promise<MappingSelection> {
  return { mappings: await listMappingRows(context.database, context.projectId) };
}

async function listMappingIds(context: ProjectContext): Promise<string[]> {
  return (await selectAllMappings(context)).mappings.map(({ id }) => id);
}

async function openProjectFile(context: ProjectContext, path: string): Promise<void> {
  const file = await openPickedFile(path);
  await importProjectFile(context, await readProjectFile(file, context.crypto));
}

/** In order: each operation starts from the result of the one before it. */
export const OPERATIONS: Record<string, Operation> = {
  'Import CSV': (context) =>
    importText(context, {
      name: 'ports.csv',
      text: formatTable(
        'Switch,Port,Patch panel,Panel port,Endpoint',
        (number) => `old-1,Gi1/0/${number},PP-1,${number},Desk ${number}`,
      ),
    }),
  'Import switch output': (context) =>
    importText(context, {
      name: 'before.txt',
      text: formatTable(
        'old-1#show interfaces status\nPort  Name  Status  Vlan  Duplex  Speed Type',
        (number) => `Gi1/0/${number}  connected  110  a-full a-1000 10/100/1000BaseTX`,
      ),
    }),
  'Auto-map': async (context) => {
    const [target] = await listDevices(context.database, context.projectId, { role: 'target' });
    return applyAutoMap(context, {
      sources: { scope: 'selection', mappingIds: await listMappingIds(context) },
      targetDeviceId: requireRecord(target, 'device').id,
      method: 'consecutive',
    });
  },
  'Generate steps': (context) => generateSteps(context, { grouping: 'mapping' }),
  'Mark moved': async (context) => markMappingsMoved(context, await selectAllMappings(context)),
  Verify: async (context) =>
    verifyMappings(context, { ...(await selectAllMappings(context)), isPassed: true }),
  'Roll back': async (context) =>
    rollBackMappings(context, { ...(await selectAllMappings(context)), reason: 'No uplink' }),
  Unmap: async (context) => unmapMappings(context, await listMappingIds(context)),
  'Open a project file': (context, inputDirectory) =>
    openProjectFile(context, join(inputDirectory, FIRST_FILE_NAME)),
  'Update from a project file': (context, inputDirectory) =>
    openProjectFile(context, join(inputDirectory, UPDATED_FILE_NAME)),
};
