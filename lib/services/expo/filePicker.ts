import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';

import { AppError } from '@/lib/errors';

import type { FilePicker } from '../filePicker';

/** The picker's copy fails on a full disk, and for a cloud file while the device is offline. */
function throwCopyError(cause: unknown): never {
  throw new AppError(
    'invalid_file',
    'This file could not be opened. Check that it is stored on this device and that there is free space.',
    { cause },
  );
}

async function readByteRange(file: File, offset: number, length: number): Promise<Uint8Array> {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return await handle.readBytes(length);
  } finally {
    handle.close();
  }
}

export function createExpoFilePicker(): FilePicker {
  return {
    async pickFile() {
      // A `text/csv` filter disables real CSV files on Android.
      const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true }).catch(
        throwCopyError,
      );
      const asset = result.assets?.[0];
      if (!asset) return null;
      // The picker's own `size` can be missing, so the size is read from the copy.
      const file = new File(asset.uri);
      return {
        name: asset.name,
        byteCount: file.size,
        readBytes: (offset, length) => readByteRange(file, offset, length),
      };
    },
  };
}
