import { readTextFile } from '@/lib/import/readTextFile';
import type { TextSource } from '@/types/textSource';

import { openPickedFile } from './openPickedFile';

/** Reads a file named on the command line as the app reads a picked one. */
export async function readTextSource(filePath: string): Promise<TextSource> {
  const file = await openPickedFile(filePath);
  return { name: file.name, text: await readTextFile(file) };
}
