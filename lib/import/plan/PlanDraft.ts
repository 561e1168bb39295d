import type { DeviceKind } from '@/lib/rules/devices/deviceGroups';
import { groupBy } from '@/lib/rules/groupBy';
import { memoize } from '@/lib/rules/memoize';
import { buildDevice, buildMapping, buildPort } from '@/lib/rules/newRecords';
import { parsePortAddress } from '@/lib/rules/portLabels';
import { foldCase } from '@/lib/rules/text';
import type { CableHopRow } from '@/types/cablePath';
import type { CableHop, Device, IsoDateTime, Mapping, Port } from '@/types/entities';
import type { MappingEnds } from '@/types/mappingRow';
import type { ImportSnapshot, PortRecord } from '@/types/portImport';

import { RowWrites } from './RowWrites';

export interface PlanContext {
  projectId: string;
  now: IsoDateTime;
  createId: () => string;
}

export interface DraftDevice {
  device: Device;
  portsByKey: Map<string, DraftPort>;
  /** The unused placeholder ports, which a new label may take over, in index order. */
  placeholders: Set<DraftPort>;
  lastPortIndex: number;
}

export interface DraftPort {
  port: Port;
  /** The mapping whose source or destination this port is. */
  link: DraftLink | undefined;
  isCabled: boolean;
}

export interface DraftLink {
  mapping: Mapping;
  ends: MappingEnds;
  /** The stored hops; an import changes each path at most once. */
  hops: readonly CableHopRow[];
}

/** What the draft holds, before a record is applied, of the two ends that the record names. */
export interface RecordMatch {
  sourceDevice: DraftDevice | undefined;
  sourcePort: DraftPort | undefined;
  destinationDevice: DraftDevice | undefined;
  destinationPort: DraftPort | undefined;
}

function isUnusedPlaceholder({ port, link, isCabled }: DraftPort): boolean {
  const hasValues = port.vlan ?? port.speed ?? port.description ?? port.isFaulty;
  const isPlanned =
    link && (link.mapping.destPortId ?? link.mapping.note ?? link.mapping.isExcluded);
  return port.isPlaceholder && !isCabled && !hasValues && !isPlanned && !link?.hops.length;
}

/** A working copy of the snapshot. Rows are applied to it in order, and it collects the writes. */
export class PlanDraft {
  readonly devices = new RowWrites<Device>();
  readonly ports = new RowWrites<Port>();
  readonly mappings = new RowWrites<Mapping>();
  /** The complete new path of each mapping whose path changed. */
  readonly hopsByMappingId = new Map<string, CableHop[]>();
  readonly context: PlanContext;
  createdSwitchPortCount = 0;

  private readonly devicesByKey = new Map<string, DraftDevice>();
  /** Labels repeat across switches, and deriving their keys is the costliest part of a row. */
  private readonly getPortTemplate = memoize((label) =>
    buildPort({ id: '', projectId: this.context.projectId, deviceId: '', label, index: 0 }),
  );

  constructor(snapshot: ImportSnapshot, context: PlanContext) {
    this.context = context;
    const linksByPortId = indexLinks(snapshot);
    const cabledPortIds = new Set(snapshot.cabledPortIds);
    const portsByDeviceId = groupBy(snapshot.ports, (port) => port.deviceId);
    for (const device of snapshot.devices) {
      const ports = (portsByDeviceId.get(device.id) ?? []).map((port) => ({
        port: { ...port },
        link: linksByPortId.get(port.id),
        isCabled: cabledPortIds.has(port.id),
      }));
      this.addDevice({ ...device }, ports);
    }
  }

  getLabelKey(label: string): string {
    return this.getPortTemplate(label).labelKey;
  }

  findDevice(name: string | undefined): DraftDevice | undefined {
    return name === undefined ? undefined : this.devicesByKey.get(foldCase(name));
  }

  findPort(owner: DraftDevice | undefined, label: string | undefined): DraftPort | undefined {
    return label === undefined ? undefined : owner?.portsByKey.get(this.getLabelKey(label));
  }

  matchRecord({ device, port, values }: PortRecord): RecordMatch {
    const sourceDevice = this.findDevice(device);
    const destinationDevice = this.findDevice(values.destinationDevice);
    return {
      sourceDevice,
      sourcePort: this.findPort(sourceDevice, port),
      destinationDevice,
      destinationPort: this.findPort(destinationDevice, values.destinationPort),
    };
  }

  ensureDevice(name: string, { type, role }: DeviceKind): DraftDevice {
    const existing = this.findDevice(name);
    if (existing) return existing;
    const { createId, projectId } = this.context;
    return this.addDevice(
      this.devices.insert(buildDevice({ id: createId(), projectId, type, role, name })),
      [],
    );
  }

  /** Returns the port with this label: an existing one, a renamed placeholder, or a new one. */
  ensurePort(owner: DraftDevice, label: string): DraftPort {
    const template = this.getPortTemplate(label);
    const existing = owner.portsByKey.get(template.labelKey);
    if (existing && !owner.placeholders.has(existing)) return existing;

    const placeholder = existing ?? findPlaceholder(owner, label);
    const draftPort = placeholder
      ? this.renamePlaceholder(owner, placeholder, template)
      : this.createPort(owner, template);
    owner.portsByKey.set(template.labelKey, draftPort);
    if (owner.portsByKey.size > owner.device.portCount) {
      this.devices.setField(owner.device, 'portCount', owner.portsByKey.size);
    }
    if (owner.device.type === 'switch') this.createdSwitchPortCount += 1;
    return draftPort;
  }

  private addDevice(device: Device, ports: readonly DraftPort[]): DraftDevice {
    const draftDevice = {
      device,
      portsByKey: new Map(ports.map((draftPort) => [draftPort.port.labelKey, draftPort])),
      placeholders: new Set(ports.filter(isUnusedPlaceholder)),
      lastPortIndex: ports.at(-1)?.port.index ?? 0,
    };
    this.devicesByKey.set(device.nameKey, draftDevice);
    return draftDevice;
  }

  private renamePlaceholder(owner: DraftDevice, placeholder: DraftPort, template: Port): DraftPort {
    const { label, labelKey, sortKey } = template;
    owner.placeholders.delete(placeholder);
    owner.portsByKey.delete(placeholder.port.labelKey);
    this.ports.update(placeholder.port, { label, labelKey, sortKey, isPlaceholder: false });
    if (placeholder.link) placeholder.link.ends.sourcePortLabel = label;
    return placeholder;
  }

  private createPort(owner: DraftDevice, template: Port): DraftPort {
    const { createId, projectId } = this.context;
    owner.lastPortIndex += 1;
    const port = this.ports.insert({
      ...template,
      id: createId(),
      deviceId: owner.device.id,
      index: owner.lastPortIndex,
    });
    if (owner.device.role !== 'current') return { port, link: undefined, isCabled: false };

    const mapping = this.mappings.insert(
      buildMapping({ id: createId(), projectId, sourcePortId: port.id }),
    );
    const ends = {
      sourceDeviceName: owner.device.name,
      sourcePortLabel: port.label,
      destDeviceName: null,
      destPortLabel: null,
    };
    return { port, link: { mapping, ends, hops: [] }, isCabled: false };
  }
}

function indexLinks(snapshot: ImportSnapshot): Map<string, DraftLink> {
  const hopsByMappingId = groupBy(snapshot.hops, (hop) => hop.mappingId);
  const linksByPortId = new Map<string, DraftLink>();
  for (const row of snapshot.mappings) {
    const { sourceDeviceName, sourcePortLabel, destDeviceName, destPortLabel, ...mapping } = row;
    const ends = { sourceDeviceName, sourcePortLabel, destDeviceName, destPortLabel };
    const link = { mapping, ends, hops: hopsByMappingId.get(mapping.id) ?? [] };
    linksByPortId.set(mapping.sourcePortId, link);
    if (mapping.destPortId) linksByPortId.set(mapping.destPortId, link);
  }
  return linksByPortId;
}

/** Prefers the placeholder with the label's number, so that `Gi1/0/5` takes over port 5. */
function findPlaceholder(owner: DraftDevice, label: string): DraftPort | undefined {
  if (owner.placeholders.size === 0) return undefined;
  const numberedPort = owner.portsByKey.get(String(parsePortAddress(label)?.portNumber));
  const [firstPlaceholder] = owner.placeholders;
  return numberedPort && owner.placeholders.has(numberedPort) ? numberedPort : firstPlaceholder;
}
