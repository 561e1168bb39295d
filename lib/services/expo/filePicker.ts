import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';

import type { FilePicker } from '../filePicker';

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
      const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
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
