import { expandPortPattern } from '@/lib/rules/devices/portPatterns';

/** Returns ports for the pure layout functions, from a port pattern and an uplink pattern. */
export function createLayoutPorts(portPattern, uplinkPattern = '') {
  return [
    ...expandPortPattern(portPattern).map((label) => ({ label, isUplink: false })),
    ...expandPortPattern(uplinkPattern).map((label) => ({ label, isUplink: true })),
  ];
}
