/** A `PickedFile` with the given text or bytes. */
export function createPickedFile(name, content) {
  const bytes = new Uint8Array(Buffer.from(content));
  return {
    name,
    byteCount: bytes.length,
    readBytes: async (offset, length) => bytes.slice(offset, offset + length),
  };
}
