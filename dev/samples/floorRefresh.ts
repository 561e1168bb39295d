/** A two-member stack, a little over an hour into its cutover, with a cable in every state. */

import { addStandardSteps, generateSteps } from '@/lib/commands/addSteps';
import { changeDestination } from '@/lib/commands/changeDestination';
import { rollBackMappings, verifyMappings } from '@/lib/commands/cutover';
import { createDevice } from '@/lib/commands/devices';
import { importText } from '@/lib/commands/importPorts';
import { createIssue } from '@/lib/commands/issues';
import { applyAutoMap } from '@/lib/commands/mappings/applyAutoMap';
import { addPhoto } from '@/lib/commands/photos';
import { startCutover } from '@/lib/commands/projects';
import { transitionStep } from '@/lib/commands/transitionSteps';
import { requireRecord } from '@/lib/errors';
import type { DeviceWithPorts } from '@/lib/queries/devices';
import { listSteps } from '@/lib/queries/steps';
import { addHours, startOfMinute, subDays, subMinutes } from 'date-fns';

import {
  formatPatchSchedule,
  formatTerminalLog,
  listAccessPorts,
  listUplinkPorts,
} from './sampleCabling';
import { createSampleProject, type SampleContext, type SampleStore } from './sampleContext';
import { drawRackPhoto } from './samplePhoto';
import { getSampleMapping, verifyMovedCables, completeSteps } from './sampleWork';

const ACCESS_PORTS = listAccessPorts(3, [
  'DDD.CAD.DDD.DRD.DAD.DDP.DDD.CAD.DDD.DDD.DAC.DDD.',
  'DDD.CAD.PDD.DDD.DAD.DDR.DDD.CAD.DDD.DDD.DAD.DDD.',
]);
const ALL_PORTS = [...ACCESS_PORTS, ...listUplinkPorts(1), ...listUplinkPorts(2)];
const PANEL_U_POSITIONS = { 'PP-A': 42, 'PP-B': 40, 'PP-C': 36, 'PP-D': 34 };

/** Returns the target stack. */
async function planMigration(context: SampleContext): Promise<DeviceWithPorts> {
  const stackFields = {
    type: 'switch',
    portSource: 'model',
    memberCount: 2,
    rack: 'Rack A',
  } as const;
  const current = await createDevice(context, {
    ...stackFields,
    role: 'current',
    name: 'idf3-old',
    model: 'WS-C2960X-48FPS-L',
    memberUPositions: [41, 35],
    assetTag: 'SW-0017',
  });
  const target = await createDevice(context, {
    ...stackFields,
    role: 'target',
    name: 'idf3-new',
    model: 'C9300-48P',
    memberUPositions: [38, 32],
    assetTag: 'SW-0042',
  });
  for (const [name, uPosition] of Object.entries(PANEL_U_POSITIONS)) {
    await createDevice(context, {
      type: 'patch_panel',
      name,
      portSource: 'model',
      model: '24-port panel',
      rack: 'Rack A',
      uPosition,
    });
  }
  await createDevice(context, {
    type: 'endpoint',
    name: 'door-controller',
    rack: 'Rack B',
    uPosition: 40,
  });
  await createDevice(context, {
    type: 'endpoint',
    name: 'video-recorder',
    rack: 'Rack B',
    uPosition: 35,
    uHeight: 2,
  });

  context.clock.advanceSeconds(600);
  await importText(context, {
    name: 'idf3-old.log',
    text: formatTerminalLog('idf3-old', ALL_PORTS),
  });
  await importText(context, {
    name: 'patch-schedule.csv',
    text: formatPatchSchedule('idf3-old', ACCESS_PORTS),
  });
  await applyAutoMap(context, {
    sources: { scope: 'in_use', deviceId: current.device.id },
    targetDeviceId: target.device.id,
    excludesRemaining: true,
  });
  await addStandardSteps(context);
  await generateSteps(context, { grouping: 'panel' });
  await addPhoto(context, {
    owner: { ownerType: 'device', ownerId: current.device.id },
    uri: drawRackPhoto('#2f6fc1'),
  });
  return target;
}

async function recordPreparation(context: SampleContext): Promise<void> {
  const [announcement, , , rackPhotos] = await listSteps(context.database, context.projectId);
  await transitionStep(context, {
    step: requireRecord(announcement, 'step'),
    action: 'skip',
    reason: 'The service desk announced it this afternoon.',
  });
  await addPhoto(context, {
    owner: { ownerType: 'step', ownerId: requireRecord(rackPhotos, 'step').id },
    uri: drawRackPhoto('#d9b52c'),
  });
}

async function recordProblems(context: SampleContext, target: DeviceWithPorts): Promise<void> {
  const doorReader = await getSampleMapping(context, 'Gi1/0/14');
  await verifyMappings(context, { mappings: [doorReader], isPassed: false });
  await createIssue(context, {
    title: 'No link on door reader',
    description:
      'The reader powers up but the port stays down. The east stair door is unlocked until it is fixed.',
    severity: 'critical',
    target: { targetType: 'mapping', targetId: doorReader.id },
    photoUris: [drawRackPhoto('#c2412f')],
  });

  const printer = await getSampleMapping(context, 'Gi1/0/23');
  await rollBackMappings(context, {
    mappings: [printer],
    reason: 'The printer is fixed at 100M half duplex.',
  });
  await createIssue(context, {
    title: 'Printer stays on old switch',
    description: 'The print vendor has to set it to autonegotiate.',
    severity: 'medium',
    target: { targetType: 'mapping', targetId: printer.id },
  });

  const sparePort = requireRecord(
    target.ports.find((port) => port.label === 'Gi2/0/12'),
    'port',
  );
  await changeDestination(context, {
    mapping: await getSampleMapping(context, 'Gi2/0/11'),
    destPortId: sparePort.id,
    isPreviousPortFaulty: true,
  });
}

export async function createFloorRefresh(store: SampleStore): Promise<void> {
  const windowStart = startOfMinute(subMinutes(store.clock.getNow(), 62));
  const context = await createSampleProject(store, subDays(windowStart, 3), {
    name: 'Floor 3 access refresh',
    site: 'Harbor Campus, IDF-3B',
    windowStart: windowStart.toISOString(),
    windowEnd: addHours(windowStart, 3).toISOString(),
    operatorName: 'Night shift',
  });
  const target = await planMigration({ ...context, operator: 'Planning desk' });

  context.clock.setNow(windowStart);
  await startCutover(context);
  await recordPreparation(context);
  await completeSteps(context, 'Gi2/0/1');
  await recordProblems(context, target);
  await verifyMovedCables(context, target.device, ALL_PORTS);
  await completeSteps(context, 'Gi2/0/6');
}
