/** What a model, a count or a pattern does to a device's ports. The form previews the same plan. */

import { MAX_PORTS_PER_DEVICE } from '@/constants/limits';
import { AppError, ValidationError } from '@/lib/errors';
import { formatCount } from '@/lib/format/numbers';
import { joinSummary } from '@/lib/format/recordLabels';
import type { Port } from '@/types/entities';

import type { PortLayoutFields } from './deviceInput';
import { findDeviceModel, listModelPorts } from './modelPorts';
import { expandPortPattern, PORT_LIMIT_MESSAGE } from './portPatterns';
import { normalizePortLabel } from '../portLabels';
import type { LayoutPort } from '../portLayout';

export interface PlannedPort extends LayoutPort {
  isPlaceholder: boolean;
  /** The stored port that this one keeps or renames. */
  existingPort?: Port;
}

export interface PortPlan {
  /** Every port that the device will have. */
  ports: PlannedPort[];
  removedPorts: Port[];
}

function keepPort(port: Port): PlannedPort {
  const { label, isUplink, isPlaceholder } = port;
  return { label, isUplink, isPlaceholder, existingPort: port };
}

/** Returns the labels of a pattern field by their normalized key. */
function expandPatternField(fieldName: string, pattern: string | null): Map<string, string> {
  let labels: string[];
  try {
    labels = expandPortPattern(pattern ?? '');
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    throw new ValidationError(fieldName, error.message, error.errorCode);
  }
  const labelByKey = new Map<string, string>();
  for (const label of labels) {
    const key = normalizePortLabel(label);
    if (labelByKey.has(key)) {
      throw new ValidationError(fieldName, `The pattern names ${label} twice.`, 'duplicate');
    }
    labelByKey.set(key, label);
  }
  return labelByKey;
}

/** A port that both patterns name is an uplink. */
function listPatternPorts({ portPattern, uplinkPattern }: PortLayoutFields): LayoutPort[] {
  const accessLabels = expandPatternField('portPattern', portPattern);
  if (accessLabels.size === 0) {
    throw new ValidationError('portPattern', 'Enter a pattern, such as Gi1/0/[1-48].');
  }
  const uplinkLabels = expandPatternField('uplinkPattern', uplinkPattern);
  const labels = new Map([...accessLabels, ...uplinkLabels]);
  if (labels.size > MAX_PORTS_PER_DEVICE) {
    throw new ValidationError('uplinkPattern', PORT_LIMIT_MESSAGE, 'limit_exceeded');
  }
  return Array.from(labels, ([key, label]) => ({ label, isUplink: uplinkLabels.has(key) }));
}

/** Keeps each port that is named again, and renames placeholder n to the nth name. */
function planNamedPorts(
  namedPorts: readonly LayoutPort[],
  existingPorts: readonly Port[],
): PlannedPort[] {
  const portByKey = new Map(existingPorts.map((port) => [port.labelKey, port]));
  const namedKeys = new Set(namedPorts.map(({ label }) => normalizePortLabel(label)));
  return namedPorts.map(({ label, isUplink }, index) => {
    const samePort = portByKey.get(normalizePortLabel(label));
    if (samePort && !samePort.isPlaceholder) {
      return { ...keepPort(samePort), isUplink: isUplink || samePort.isUplink };
    }
    const numberedPort = portByKey.get(String(index + 1));
    const isRenamed = numberedPort?.isPlaceholder && !namedKeys.has(numberedPort.labelKey);
    const existingPort = samePort ?? (isRenamed ? numberedPort : undefined);
    return { label, isUplink, isPlaceholder: false, existingPort };
  });
}

/** Removes the last ports, or appends placeholders numbered on from the present count. */
function planCountedPorts(portCount: number, existingPorts: readonly Port[]): PlannedPort[] {
  const ports = existingPorts.slice(0, portCount).map(keepPort);
  const usedKeys = new Set(existingPorts.map((port) => port.labelKey));
  for (let number = ports.length + 1; ports.length < portCount; number += 1) {
    const label = String(number);
    if (!usedKeys.has(label)) ports.push({ label, isUplink: false, isPlaceholder: true });
  }
  return ports;
}

function listPlannedPorts(fields: PortLayoutFields, existingPorts: readonly Port[]): PlannedPort[] {
  switch (fields.portSource) {
    case 'existing':
      return existingPorts.map(keepPort);
    case 'pattern':
      return planNamedPorts(listPatternPorts(fields), existingPorts);
    case 'model': {
      const model = findDeviceModel(fields.type, fields.model);
      if (!model) throw new ValidationError('model', 'Choose a model from the list.');
      const modelPorts = listModelPorts(model, fields.memberCount, fields.uplinkModule);
      return planNamedPorts(modelPorts, existingPorts);
    }
    case 'count':
      if (fields.portCount === null && fields.type !== 'endpoint') {
        throw new ValidationError('portCount', 'Enter the number of ports.');
      }
      return planCountedPorts(fields.portCount ?? 1, existingPorts);
  }
}

/** `existingPorts` are in natural order. Throws a `ValidationError` for an unusable field. */
export function planPorts(fields: PortLayoutFields, existingPorts: readonly Port[]): PortPlan {
  const ports = listPlannedPorts(fields, existingPorts);
  const keptPorts = new Set(ports.map((port) => port.existingPort));
  return { ports, removedPorts: existingPorts.filter((port) => !keptPorts.has(port)) };
}

/** "Adds 8 ports · Renames 48 ports", or an empty string if the plan does none of that. */
export function describePortPlan({ ports, removedPorts }: PortPlan): string {
  const counts = {
    Adds: ports.filter(({ existingPort }) => !existingPort).length,
    Renames: ports.filter(({ existingPort, label }) => existingPort && existingPort.label !== label)
      .length,
    Removes: removedPorts.length,
  };
  return joinSummary(
    Object.entries(counts).map(
      ([verb, count]) => count > 0 && `${verb} ${formatCount(count, 'port')}`,
    ),
  );
}
