import type { MappingEnds } from '@/types/mappingRow';

/** Joins the parts that are present into a dot-separated summary line. */
export function joinSummary(parts: readonly (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function isNumericPortLabel(portLabel: string): boolean {
  return /^\d+$/.test(portLabel);
}

/** "Gi1/0/2" or "Port 2": without its device's name, a bare number reads as a count. */
export function formatStandalonePort(portLabel: string): string {
  return isNumericPortLabel(portLabel) ? `Port ${portLabel}` : portLabel;
}

/** "Gi1/0/2" or "port 2" */
export function formatPortInSentence(portLabel: string): string {
  return isNumericPortLabel(portLabel) ? `port ${portLabel}` : portLabel;
}

/** "idf3-old Gi1/0/5" or "old-1 port 5": "old-1 5" reads as one name. */
export function formatPortReference(deviceName: string, portLabel: string): string {
  return `${deviceName} ${formatPortInSentence(portLabel)}`;
}

/** The label by which a mapping is known: its source port. */
export function formatMappingSource(
  ends: Pick<MappingEnds, 'sourceDeviceName' | 'sourcePortLabel'>,
): string {
  return formatPortReference(ends.sourceDeviceName, ends.sourcePortLabel);
}

/** "idf3-new Gi1/0/5", or null for an unmapped port. */
export function formatMappingDestination(ends: MappingEnds): string | null {
  if (ends.destDeviceName === null || ends.destPortLabel === null) return null;
  return formatPortReference(ends.destDeviceName, ends.destPortLabel);
}

/** "idf3-old Gi1/0/5 → idf3-new Gi1/0/5", or the source alone for an unmapped port. */
export function formatMappingEnds(ends: MappingEnds): string {
  const source = formatMappingSource(ends);
  const destination = formatMappingDestination(ends);
  return destination === null ? source : `${source} → ${destination}`;
}
