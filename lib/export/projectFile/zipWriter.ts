import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';

import { requireArchiveWithinLimits } from '@/lib/rules/projectFile/errors';

/** The fastest level: Hermes has no JIT, and higher levels gain little on rows full of ids. */
const DEFLATE_LEVEL = 1;
/** ZIP cannot store a date before 1980, which a tablet with a reset clock would report. */
const ENTRY_DATE = new Date(2020, 0, 1);

export interface ArchiveEntry {
  path: string;
  bytes: Uint8Array;
  isCompressible: boolean;
}

/** Yields the bytes of a ZIP archive, holding one entry in memory at a time. */
export async function* generateZipChunks(
  entries: AsyncIterable<ArchiveEntry>,
): AsyncGenerator<Uint8Array> {
  const pendingChunks: Uint8Array[] = [];
  // With synchronous streams, fflate calls back before `push` and `end` return.
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });

  let entryCount = 0;
  let totalByteCount = 0;
  for await (const { path, bytes, isCompressible } of entries) {
    entryCount += 1;
    totalByteCount += bytes.length;
    requireArchiveWithinLimits({ entryCount, totalByteCount, entryByteCount: bytes.length });

    const stream = isCompressible
      ? new ZipDeflate(path, { level: DEFLATE_LEVEL })
      : new ZipPassThrough(path);
    stream.mtime = ENTRY_DATE;
    zip.add(stream);
    stream.push(bytes, true);
    yield* pendingChunks.splice(0);
  }
  zip.end();
  yield* pendingChunks;
}
