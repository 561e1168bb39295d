const MARKER_PREFIX = 0xff;
const START_OF_IMAGE = 0xd8;
const END_OF_IMAGE = 0xd9;

export function decodeBase64(base64: string): Uint8Array {
  const binaryText = atob(base64);
  const bytes = new Uint8Array(binaryText.length);
  for (let index = 0; index < bytes.length; index += 1) bytes[index] = binaryText.charCodeAt(index);
  return bytes;
}

/** An encoder that runs out of disk space can return a JPEG that lacks its end marker. */
export function isCompleteJpeg(bytes: Uint8Array): boolean {
  const hasStartMarker = bytes[0] === MARKER_PREFIX && bytes[1] === START_OF_IMAGE;
  const [endPrefix, endMarker] = bytes.subarray(-2);
  return hasStartMarker && endPrefix === MARKER_PREFIX && endMarker === END_OF_IMAGE;
}
