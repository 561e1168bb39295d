/** What the device and port pickers offer. */

import type { PickableDeviceKind } from '@/constants/deviceKinds';
import { containsAllWords } from '@/lib/database/predicates';
import type { Database } from '@/lib/database/schema';
import { AppError } from '@/lib/errors';
import { createPickedPort } from '@/lib/rules/cablePathEdits';
import { foldCase, splitSearchWords } from '@/lib/rules/text';
import type { Device } from '@/types/entities';
import type { Page } from '@/types/page';
import type { PickedPort } from '@/types/portReference';
import type { PortStatus } from '@/types/portStatus';

import { getDevice } from './devices';
import { listPickedPorts } from './pickedPorts';
import { listPortStatuses } from './portStatuses';

export interface PortOptions {
  device: Device;
  ports: PortStatus[];
  hasOtherDevices: boolean;
}

/** Searches by name or asset tag. A device with exactly that name comes first. */
export function listDeviceOptions(
  database: Database,
  projectId: string,
  { deviceKind, searchText }: { deviceKind: PickableDeviceKind; searchText: string },
  page: Page,
): Promise<Device[]> {
  return database
    .selectFrom('devices')
    .selectAll()
    .where('projectId', '=', projectId)
    .where('role', '=', deviceKind.role)
    .where('type', '=', deviceKind.type)
    .where(containsAllWords(['name', 'assetTag'], splitSearchWords(searchText)))
    .$if(searchText !== '', (query) =>
      query.orderBy((builder) => builder('nameKey', '=', foldCase(searchText)), 'desc'),
    )
    .orderBy('sortKey')
    .offset(page.offset)
    .limit(page.limit)
    .execute();
}

/**
 * Returns the ports of `deviceId`, or else of the device that has `portId`, or else of the first
 * device of `deviceKind`. Returns null if the project has no device of that kind.
 */
export async function findPortOptions(
  database: Database,
  projectId: string,
  {
    deviceKind,
    deviceId,
    portId,
  }: { deviceKind: PickableDeviceKind; deviceId: string | null; portId: string | null },
): Promise<PortOptions | null> {
  const [firstDevice, secondDevice] = await listDeviceOptions(
    database,
    projectId,
    { deviceKind, searchText: '' },
    { offset: 0, limit: 2 },
  );
  if (!firstDevice) return null;
  const [port] = portId === null ? [] : await listPickedPorts(database, projectId, [portId]);
  const device = await getDevice(database, projectId, deviceId ?? port?.deviceId ?? firstDevice.id);
  const ports = await listPortStatuses(database, projectId, [device.id]);
  return { device, ports, hasOtherDevices: secondDevice !== undefined };
}

/** Returns the first port of a device that no path uses, or else its first port. */
export async function getFirstFreePort(
  database: Database,
  projectId: string,
  device: Device,
): Promise<PickedPort> {
  const ports = await listPortStatuses(database, projectId, [device.id]);
  const port = ports.find(({ mappingId }) => mappingId === null) ?? ports[0];
  if (!port) throw new AppError('not_found', `${device.name} has no ports. Edit it to add some.`);
  return createPickedPort(device, port);
}
