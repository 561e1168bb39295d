/**
 * Reads ZIP entries one at a time through the central directory. fflate's `unzipSync` needs the
 * whole archive in memory. Its streaming `Unzip` ends an entry at the next byte sequence that looks
 * like a header, which a JPEG can contain. Neither checks the CRC.
 */

import { inflateSync, strFromU8, ZipPassThrough } from 'fflate';

import {
  createDamagedFileError,
  createWrongFileError,
  requireArchiveWithinLimits,
} from '@/lib/rules/projectFile/errors';
import { MAX_ARCHIVE_ENTRY_BYTE_COUNT } from '@/lib/rules/projectFile/format';
import type { PickedFile } from '@/lib/services/filePicker';

// The signature, fixed length and field offsets of each ZIP record. Fields are little-endian.
const LOCAL_HEADER = { signature: 0x04034b50, length: 30, nameLength: 26, extraLength: 28 };
const END_RECORD = { signature: 0x06054b50, length: 22, directoryLength: 12, directoryOffset: 16 };
const DIRECTORY_RECORD = {
  signature: 0x02014b50,
  length: 46,
  method: 10,
  crc: 16,
  storedByteCount: 20,
  byteCount: 24,
  nameLength: 28,
  extraLength: 30,
  commentLength: 32,
  headerOffset: 42,
};
const MAX_COMMENT_LENGTH = 0xffff;
const DEFLATE_METHOD = 8;

export interface ZipEntry {
  path: string;
  isDeflated: boolean;
  crc: number;
  storedByteCount: number;
  /** Unpacked. */
  byteCount: number;
  headerOffset: number;
}

async function readRange(file: PickedFile, offset: number, length: number): Promise<DataView> {
  const bytes = offset + length <= file.byteCount ? await file.readBytes(offset, length) : null;
  if (bytes?.length !== length) {
    throw createDamagedFileError(`${length} bytes at offset ${offset} are outside the file`);
  }
  return new DataView(bytes.buffer, bytes.byteOffset, length);
}

function getBytes(view: DataView): Uint8Array {
  return new Uint8Array(view.buffer, view.byteOffset, view.byteLength);
}

async function readDirectoryBytes(file: PickedFile): Promise<DataView> {
  const tailLength = Math.min(file.byteCount, END_RECORD.length + MAX_COMMENT_LENGTH);
  const tail = await readRange(file, file.byteCount - tailLength, tailLength);
  for (let offset = tailLength - END_RECORD.length; offset >= 0; offset -= 1) {
    if (tail.getUint32(offset, true) !== END_RECORD.signature) continue;
    const length = tail.getUint32(offset + END_RECORD.directoryLength, true);
    if (length > MAX_ARCHIVE_ENTRY_BYTE_COUNT) break;
    return readRange(file, tail.getUint32(offset + END_RECORD.directoryOffset, true), length);
  }
  throw createDamagedFileError('No valid end of central directory record');
}

function* parseDirectory(directory: DataView): Generator<ZipEntry> {
  let offset = 0;
  const readUint16 = (fieldOffset: number): number =>
    directory.getUint16(offset + fieldOffset, true);
  const readUint32 = (fieldOffset: number): number =>
    directory.getUint32(offset + fieldOffset, true);

  while (offset < directory.byteLength) {
    const nameStart = offset + DIRECTORY_RECORD.length;
    if (nameStart > directory.byteLength || readUint32(0) !== DIRECTORY_RECORD.signature) {
      throw createDamagedFileError(`No central directory record at offset ${offset}`);
    }
    const nameEnd = nameStart + readUint16(DIRECTORY_RECORD.nameLength);
    yield {
      path: strFromU8(getBytes(directory).subarray(nameStart, nameEnd), true),
      isDeflated: readUint16(DIRECTORY_RECORD.method) === DEFLATE_METHOD,
      crc: readUint32(DIRECTORY_RECORD.crc),
      storedByteCount: readUint32(DIRECTORY_RECORD.storedByteCount),
      byteCount: readUint32(DIRECTORY_RECORD.byteCount),
      headerOffset: readUint32(DIRECTORY_RECORD.headerOffset),
    };
    offset =
      nameEnd +
      readUint16(DIRECTORY_RECORD.extraLength) +
      readUint16(DIRECTORY_RECORD.commentLength);
  }
}

/** Returns the entries by path. Refuses an archive over the size limits without unpacking it. */
export async function readZipDirectory(file: PickedFile): Promise<Map<string, ZipEntry>> {
  const isZip =
    file.byteCount >= LOCAL_HEADER.length &&
    (await readRange(file, 0, LOCAL_HEADER.length)).getUint32(0, true) === LOCAL_HEADER.signature;
  if (!isZip) throw createWrongFileError();

  const entryByPath = new Map<string, ZipEntry>();
  let totalByteCount = 0;
  let storedByteCount = 0;
  for (const entry of parseDirectory(await readDirectoryBytes(file))) {
    entryByPath.set(entry.path, entry);
    totalByteCount += entry.byteCount;
    storedByteCount += entry.storedByteCount;
    requireArchiveWithinLimits({
      entryCount: entryByPath.size,
      totalByteCount,
      entryByteCount: entry.byteCount,
    });
  }
  if (storedByteCount > file.byteCount) throw createDamagedFileError('Entries overlap');
  return entryByPath;
}

/** fflate exposes its CRC-32 only as a property of a ZIP stream. */
function calculateCrc(bytes: Uint8Array): number {
  const stream = new ZipPassThrough('');
  stream.ondata = () => undefined;
  stream.push(bytes, true);
  return stream.crc >>> 0;
}

/** The fixed output buffer bounds memory when an entry understates its size. */
function inflateEntry(storedBytes: Uint8Array, entry: ZipEntry): Uint8Array {
  try {
    return inflateSync(storedBytes, { out: new Uint8Array(entry.byteCount) });
  } catch (error) {
    throw createDamagedFileError(error);
  }
}

export async function readZipEntry(file: PickedFile, entry: ZipEntry): Promise<Uint8Array> {
  const header = await readRange(file, entry.headerOffset, LOCAL_HEADER.length);
  const dataOffset =
    entry.headerOffset +
    LOCAL_HEADER.length +
    header.getUint16(LOCAL_HEADER.nameLength, true) +
    header.getUint16(LOCAL_HEADER.extraLength, true);
  const storedBytes = getBytes(await readRange(file, dataOffset, entry.storedByteCount));
  const bytes = entry.isDeflated ? inflateEntry(storedBytes, entry) : storedBytes;
  if (bytes.length !== entry.byteCount || calculateCrc(bytes) !== entry.crc) {
    throw createDamagedFileError(`${entry.path} does not match its size or CRC`);
  }
  return bytes;
}
