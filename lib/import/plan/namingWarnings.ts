/** Finds ports that a row adds to a switch only because it names them differently: `5` for `Gi1/0/5`. */

import { quoteValue } from '@/lib/format/quoteValue';
import { groupBy } from '@/lib/rules/groupBy';
import { parsePortAddress } from '@/lib/rules/portLabels';
import type { ImportSnapshot, PortRecord } from '@/types/portImport';

import type { DraftDevice, PlanDraft, RecordMatch } from './PlanDraft';

/** Returns the warning for a record that is not yet applied, or null. */
export type NamingCheck = (record: PortRecord, match: RecordMatch) => string | null;

/** `gi#/#/#` for `gi1/0/5` */
function getNamingStyle(labelKey: string): string {
  return labelKey.replace(/\d+/g, '#');
}

/** Only an unused placeholder is renamed. */
function findUsedPlaceholderWarning(owner: DraftDevice, label: string): string | null {
  const numberedPort = owner.portsByKey.get(String(parsePortAddress(label)?.portNumber));
  if (!numberedPort?.port.isPlaceholder || owner.placeholders.has(numberedPort)) return null;
  const { label: number } = numberedPort.port;
  return `${quoteValue(label)} is added to ${owner.device.name} beside port ${number}, which is in use. If they are one port, rename port ${number} first.`;
}

export function createNamingCheck(snapshot: ImportSnapshot, draft: PlanDraft): NamingCheck {
  const namedPorts = snapshot.ports.filter((port) => !port.isPlaceholder);
  const placeholderOwnerIds = new Set(
    snapshot.ports.filter((port) => port.isPlaceholder).map((port) => port.deviceId),
  );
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

  function findWarning(owner: DraftDevice | undefined, label: string | undefined): string | null {
    if (!owner || !label) return null;
    const naming = namingByDeviceId.get(owner.device.id);
    if (naming && !naming.styles.has(getNamingStyle(draft.getLabelKey(label)))) {
      return `${quoteValue(label)} is added as a new port of ${owner.device.name}, whose ports are named like ${naming.example}.`;
    }
    const mayRepeatPlaceholder =
      placeholderOwnerIds.has(owner.device.id) && !draft.findPort(owner, label);
    return mayRepeatPlaceholder ? findUsedPlaceholderWarning(owner, label) : null;
  }

  return ({ port, values }, { sourceDevice, destinationDevice }) =>
    findWarning(sourceDevice, port) ?? findWarning(destinationDevice, values.destinationPort);
}
