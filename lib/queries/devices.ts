import { belongsToProject } from '@/lib/database/predicates';
import type { Database } from '@/lib/database/schema';
import { AppError, requireRecord } from '@/lib/errors';
import type { Device, Port } from '@/types/entities';

export interface DeviceWithPorts {
  device: Device;
  /** In natural order. */
  ports: Port[];
}

/** Lists devices in natural order of their names. */
export function listDevices(
  database: Database,
  projectId: string,
  { type, role }: Partial<Pick<Device, 'type' | 'role'>> = {},
): Promise<Device[]> {
  let query = database.selectFrom('devices').selectAll().where('projectId', '=', projectId);
  if (type) query = query.where('type', '=', type);
  if (role) query = query.where('role', '=', role);
  return query.orderBy('sortKey').orderBy('id').execute();
}

export async function getDevice(
  database: Database,
  projectId: string,
  deviceId: string,
): Promise<Device> {
  const device = await database
    .selectFrom('devices')
    .selectAll()
    .where('id', '=', deviceId)
    .where(belongsToProject('devices', projectId))
    .executeTakeFirst();
  return requireRecord(device, 'device');
}

export async function getDeviceWithPorts(
  database: Database,
  projectId: string,
  deviceId: string,
): Promise<DeviceWithPorts> {
  const device = await getDevice(database, projectId, deviceId);
  const ports = await database
    .selectFrom('ports')
    .selectAll()
    .where('deviceId', '=', deviceId)
    .where(belongsToProject('ports', projectId))
    .orderBy('sortKey')
    .execute();
  return { device, ports };
}

export interface PortSelection {
  deviceId: string;
  portIds: readonly string[];
}

export interface SelectedPorts extends DeviceWithPorts {
  /** The port after the first selected one, or null at the end of the device. */
  nextPortId: string | null;
}

/** Returns a device with only the selected ports. Throws `not_found` if one of them is gone. */
export async function getSelectedPorts(
  database: Database,
  projectId: string,
  { deviceId, portIds }: PortSelection,
): Promise<SelectedPorts> {
  const { device, ports: allPorts } = await getDeviceWithPorts(database, projectId, deviceId);
  const selectedIds = new Set(portIds);
  const ports = allPorts.filter((port) => selectedIds.has(port.id));
  if (ports.length < selectedIds.size) {
    throw new AppError('not_found', 'A selected port no longer exists.');
  }
  const firstIndex = allPorts.findIndex((port) => selectedIds.has(port.id));
  return { device, ports, nextPortId: allPorts[firstIndex + 1]?.id ?? null };
}
