/** Finds ports that a row adds to a switch only because it names them differently: `5` for `Gi1/0/5`. */

import { groupBy } from '@/lib/rules/groupBy';
import type { ImportSnapshot, PortRecord } from '@/types/portImport';

import type { PlanDraft } from './PlanDraft';
import { quoteValue } from '../quoteValue';

/** `gi#/#/#` for `gi1/0/5` */
function getNamingStyle(labelKey: string): string {
  return labelKey.replace(/\d+/g, '#');
}

/** Returns a function that gives the warning for a record that is not yet applied, or null. */
export function createNamingCheck(
  snapshot: ImportSnapshot,
  draft: PlanDraft,
): (record: PortRecord) => string | null {
  const namedPorts = snapshot.ports.filter((port) => !port.isPlaceholder);
  const namingByDeviceId = new Map(
    Array.from(
      groupBy(namedPorts, (port) => port.deviceId),
      ([deviceId, ports]) => [
        deviceId,
        {
          example: ports[0].label,
          styles: new Set(ports.map((port) => getNamingStyle(port.labelKey))),
        },
      ],
    ),
  );

  function findWarning(deviceName: string | undefined, label: string | undefined): string | null {
    const naming = namingByDeviceId.get(draft.findDevice(deviceName)?.device.id ?? '');
    if (!naming || !label || naming.styles.has(getNamingStyle(draft.getLabelKey(label))))
      return null;
    return `${quoteValue(label)} is added as a new port of ${deviceName}, whose ports are named like ${naming.example}.`;
  }

  return ({ device, port, values }) =>
    findWarning(device, port) ?? findWarning(values.destinationDevice, values.destinationPort);
}
