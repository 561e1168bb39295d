function createHop(deviceType, deviceName, portLabel) {
  const portId = `${deviceName}:${portLabel}`;
  return { portId, portLabel, deviceId: deviceName, deviceName, deviceType, cableLabel: null };
}

export const SOURCE = createHop('switch', 'old-1', 'Gi1/0/1');
export const CORE_SWITCH = createHop('switch', 'core', 'Te1/1');
export const PANEL_A = createHop('patch_panel', 'PP-A', '05');
export const PANEL_B = createHop('patch_panel', 'PP-B', '17');
export const ENDPOINT = createHop('endpoint', 'Desk 1', '1');
export const DELETED_PORT = { ...createHop(null, null, null), portId: null };

export function addLabel(hop, cableLabel) {
  return { ...hop, cableLabel };
}
