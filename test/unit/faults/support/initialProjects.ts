/** Projects that are built through the real commands, so that they satisfy every invariant. */

import { changeDestination } from '@/lib/commands/changeDestination';
import { markMappingsMoved, rollBackMappings, verifyMappings } from '@/lib/commands/cutover';
import { createDevice } from '@/lib/commands/devices';
import { createIssue } from '@/lib/commands/issues';
import { startCutover } from '@/lib/commands/projects';
import { createStep } from '@/lib/commands/steps';
import { importLines } from '@/test/factories/imports';
import { createTestProject, readRows } from '@/test/factories/store';
import { createCiscoLog } from '@/test/factories/switchOutput';

import { PHOTO_URI } from './commandInputs';

const DEVICES = [
  { name: 'old-1', role: 'current', portSource: 'pattern', portPattern: 'Gi1/0/[1-7]' },
  { name: 'new-1', role: 'target', portSource: 'pattern', portPattern: 'Gi1/0/[1-9]' },
  { name: 'old-2', role: 'current', portCount: 3 },
  { name: 'new-2', role: 'target', portCount: 4 },
  { name: 'PP-1', type: 'patch_panel', portCount: 6 },
];

const CUT_SHEET_LINES = [
  'Switch,Port,New switch,New port,Patch panel,Panel port,Endpoint',
  'old-1,Gi1/0/1,new-1,Gi1/0/1,,,Desk 1',
  'old-1,Gi1/0/2,new-1,Gi1/0/2,PP-1,2,Desk 2',
  'old-1,Gi1/0/3,new-1,Gi1/0/3,,,',
  'old-1,Gi1/0/4,new-1,Gi1/0/4,,,',
  'old-1,Gi1/0/5,new-1,Gi1/0/5,,,',
  'old-1,Gi1/0/6,new-2,4,,,',
];

export async function createPlannedProject(store?) {
  const context = await createTestProject({}, store);
  for (const device of DEVICES) await createDevice(context, { type: 'switch', ...device });
  const baselinePorts = [1, 2, 3, 4, 5].map((macNumber) => ({ macs: [macNumber] }));
  await importLines(context, createCiscoLog(baselinePorts, { hostname: 'old-1' }));
  await importLines(context, CUT_SHEET_LINES);

  const mappingIds = (await readRows(context, 'mappings')).map(({ id }) => id);
  await createStep(context, { title: 'Move the desks', mappingIds: mappingIds.slice(0, 2) });
  await createStep(context, { title: 'Move the printer', mappingIds: [mappingIds[5]] });
  await createIssue(context, { title: 'Bent latch', severity: 'high', photoUris: [PHOTO_URI] });
  return context;
}

/** Has a mapping in every state, and one whose cable is in a previous destination. */
export async function createProjectInCutover(store?) {
  const context = await createPlannedProject(store);
  await startCutover(context);
  await markMappingsMoved(context, { mappings: (await readRows(context, 'mappings')).slice(0, 5) });
  const [, second, third, fourth, fifth] = await readRows(context, 'mappings');
  await verifyMappings(context, { mappings: [second], isPassed: true });
  await verifyMappings(context, { mappings: [third], isPassed: false });
  await rollBackMappings(context, { mappings: [fourth], reason: 'No link' });
  const sparePort = (await readRows(context, 'ports')).find(({ label }) => label === 'Gi1/0/9');
  await changeDestination(context, {
    mapping: fifth,
    destPortId: sparePort.id,
    isPreviousPortFaulty: false,
  });
  return context;
}
