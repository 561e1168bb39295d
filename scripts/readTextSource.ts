import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';

import { readTextFile } from '@/lib/import/readTextFile';
import type { TextSource } from '@/types/textSource';

/** Reads a file named on the command line as the app reads a picked one. */
export async function readTextSource(filePath: string): Promise<TextSource> {
  const name = basename(filePath);
  const text = await readTextFile({
    name,
    byteCount: (await stat(filePath)).size,
    readBytes: async (offset, length) =>
      (await readFile(filePath)).subarray(offset, offset + length),
  });
  return { name, text };
}
