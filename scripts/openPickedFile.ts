import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';

import type { PickedFile } from '@/lib/services/filePicker';

/** Presents the file at `filePath` as the file picker would. It is read on first use. */
export async function openPickedFile(filePath: string): Promise<PickedFile> {
  let bytes: Uint8Array | undefined;
  return {
    name: basename(filePath),
    byteCount: (await stat(filePath)).size,
    async readBytes(offset, length) {
      bytes ??= await readFile(filePath);
      return bytes.subarray(offset, offset + length);
    },
  };
}
