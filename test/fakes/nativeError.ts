/** An error as an Expo module rejects with it. */
export function createNativeError(code) {
  return Object.assign(new Error(`Native call failed with ${code}`), { code });
}
