/** One switch replaced by another vendor's, fully verified and signed off. */

import { addStandardSteps, generateSteps } from '@/lib/commands/addSteps';
import { verifyMappings } from '@/lib/commands/cutover';
import { createDevice } from '@/lib/commands/devices';
import { importText } from '@/lib/commands/importPorts';
import { createIssue, setIssueStatus } from '@/lib/commands/issues';
import { applyAutoMap } from '@/lib/commands/mappings/applyAutoMap';
import { addPhoto } from '@/lib/commands/photos';
import { startCutover } from '@/lib/commands/projects';
import { signOffProject } from '@/lib/commands/signOff';
import { addHours, setHours, startOfDay, subDays } from 'date-fns';

import {
  formatPatchSchedule,
  formatTerminalLog,
  listAccessPorts,
  listUplinkPorts,
} from './sampleCabling';
import { createSampleProject, type SampleStore } from './sampleContext';
import { drawRackPhoto } from './samplePhoto';
import { getSampleMapping, verifyMovedCables, completeSteps } from './sampleWork';

const ACCESS_PORTS = listAccessPorts(1, ['DDDDDD.PDDDD.AA.CC.R.DD.']);

export async function createClinicSwap(store: SampleStore): Promise<void> {
  const windowStart = setHours(startOfDay(subDays(store.clock.getNow(), 6)), 6);
  const context = await createSampleProject(store, subDays(windowStart, 4), {
    name: 'Clinic closet swap',
    site: 'Riverside clinic',
    windowStart: windowStart.toISOString(),
    windowEnd: addHours(windowStart, 2).toISOString(),
    operatorName: 'Field team',
  });

  const cabinetFields = { portSource: 'model', rack: 'Wall cabinet' } as const;
  const current = await createDevice(context, {
    ...cabinetFields,
    type: 'switch',
    role: 'current',
    name: 'clinic-old',
    model: 'WS-C2960X-48FPS-L',
    uPosition: 41,
  });
  const target = await createDevice(context, {
    ...cabinetFields,
    type: 'switch',
    role: 'target',
    name: 'clinic-sw1',
    model: '6300M-48G-PoE4-4SFP56',
    uPosition: 39,
  });
  await createDevice(context, {
    ...cabinetFields,
    type: 'patch_panel',
    name: 'PP-A',
    model: '24-port panel',
    uPosition: 42,
  });
  await importText(context, {
    name: 'clinic-old.log',
    text: formatTerminalLog('clinic-old', [...ACCESS_PORTS, ...listUplinkPorts(1)]),
  });
  await importText(context, {
    name: 'patching.csv',
    text: formatPatchSchedule('clinic-old', ACCESS_PORTS),
  });
  await applyAutoMap(context, {
    sources: { scope: 'in_use', deviceId: current.device.id },
    targetDeviceId: target.device.id,
    excludesRemaining: true,
  });
  await addStandardSteps(context);
  await generateSteps(context, { grouping: 'block' });

  context.clock.setNow(windowStart);
  await startCutover(context);
  const issue = await createIssue(context, {
    title: 'Two patch cables are too short',
    description: 'Replaced with 1 m cables from the van.',
    severity: 'low',
    target: { targetType: 'device', targetId: target.device.id },
  });
  await completeSteps(context);
  await verifyMovedCables(context, target.device, ACCESS_PORTS);
  await verifyMappings(context, {
    mappings: [await getSampleMapping(context, 'Gi1/0/49')],
    isPassed: true,
  });
  await setIssueStatus(context, { issueId: issue.id, status: 'resolved' });
  await addPhoto(context, {
    owner: { ownerType: 'device', ownerId: target.device.id },
    uri: drawRackPhoto('#3c9b57'),
  });
  context.clock.advanceSeconds(420);
  await signOffProject(context, { signedBy: 'Site IT manager' });
}
