/**
 * The codes on printed QR labels. They are uppercase, which QR's alphanumeric mode encodes in a
 * smaller symbol. Record ids are lowercase UUIDs, so case folding restores them.
 */

import { foldCase } from './text';

const LABEL_CODE = /^patchover:([md]):(.+)$/;

export interface LabelCode {
  recordType: 'mapping' | 'device';
  recordId: string;
}

export function createMappingCode(mappingId: string): string {
  return `PATCHOVER:M:${mappingId.toUpperCase()}`;
}

export function createDeviceCode(deviceId: string): string {
  return `PATCHOVER:D:${deviceId.toUpperCase()}`;
}

/** Returns the record that a printed label names, or null for any other `code`. */
export function parseLabelCode(code: string): LabelCode | null {
  const [, typeLetter, recordId] = LABEL_CODE.exec(foldCase(code)) ?? [];
  if (recordId === undefined) return null;
  return { recordType: typeLetter === 'm' ? 'mapping' : 'device', recordId };
}
