/** Merges a row's cabling into a mapping's path, keeping the hops and labels that it does not name. */

import { DEVICE_KINDS } from '@/constants/deviceKinds';
import { reverseCablePath } from '@/lib/rules/cablePathEdits';
import type { PathHop } from '@/types/cablePath';
import type { PortValues, ValueChange } from '@/types/portImport';

import type { DraftDevice, DraftLink, DraftPort, PlanDraft } from './PlanDraft';

type Hop = Pick<PathHop, 'portId' | 'deviceType' | 'cableLabel'>;

function listHopsFromSource({ hops, mapping }: DraftLink): Hop[] {
  if (hops.length === 0) {
    return [{ portId: mapping.sourcePortId, deviceType: 'switch', cableLabel: null }];
  }
  return hops[0]?.portId === mapping.sourcePortId
    ? hops.map((hop) => ({ ...hop }))
    : reverseCablePath(hops);
}

/** Each cable to an endpoint gets its own port when the row does not name one. */
function findFreePortLabel({ portsByKey }: DraftDevice): string {
  const [firstPort] = portsByKey.values();
  if (firstPort && !firstPort.isCabled) return firstPort.port.label;
  let portNumber = Math.max(portsByKey.size, 1);
  while (portsByKey.get(String(portNumber))?.isCabled) portNumber += 1;
  return String(portNumber);
}

/** Replaces the hop at `index` if it is on the same type of device, and otherwise inserts one. */
function setHop(
  hops: Hop[],
  index: number,
  deviceType: Hop['deviceType'],
  draftPort: DraftPort,
): void {
  const hop = hops[index];
  if (hop?.deviceType === deviceType) hop.portId = draftPort.port.id;
  else hops.splice(index, 0, { portId: draftPort.port.id, deviceType, cableLabel: null });
  draftPort.isCabled = true;
}

/** `changes` are the `values` that differ from the stored path, which must not be broken. */
export function applyCabling(
  draft: PlanDraft,
  link: DraftLink,
  values: PortValues,
  changes: readonly ValueChange[],
): void {
  const changedFields = changes.map((change) => change.field);
  const hops = listHopsFromSource(link);
  if (hops[0] && values.cableLabel && changedFields.includes('cableLabel')) {
    hops[0].cableLabel = values.cableLabel;
  }
  if (values.patchPanel && values.panelPort) {
    const panel = draft.ensureDevice(values.patchPanel, DEVICE_KINDS.patchPanel);
    setHop(hops, 1, 'patch_panel', draft.ensurePort(panel, values.panelPort));
  }
  const isEndpointChanged =
    changedFields.includes('endpoint') || changedFields.includes('endpointPort');
  if (values.endpoint && isEndpointChanged) {
    const endpoint = draft.ensureDevice(values.endpoint, DEVICE_KINDS.endpoint);
    const port = draft.ensurePort(endpoint, values.endpointPort ?? findFreePortLabel(endpoint));
    const hasEndpoint = hops.at(-1)?.deviceType === 'endpoint';
    setHop(hops, hasEndpoint ? hops.length - 1 : hops.length, 'endpoint', port);
  }

  const { createId, projectId } = draft.context;
  const mappingId = link.mapping.id;
  const orderedHops = hops.at(-1)?.deviceType === 'endpoint' ? reverseCablePath(hops) : hops;
  draft.hopsByMappingId.set(
    mappingId,
    orderedHops.map(({ portId, cableLabel }, index) => ({
      id: createId(),
      projectId,
      mappingId,
      seq: index + 1,
      portId,
      cableLabel,
    })),
  );
}
