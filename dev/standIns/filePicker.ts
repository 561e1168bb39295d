import type { FilePicker } from '@/lib/services/filePicker';
import { getDocumentAsync } from 'expo-document-picker';

export function createBrowserFilePicker(): FilePicker {
  return {
    async pickFile() {
      const result = await getDocumentAsync({ base64: false });
      const file = result.assets?.[0]?.file;
      if (!file) return null;
      return {
        name: file.name,
        byteCount: file.size,
        readBytes: async (offset, length) =>
          new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
      };
    },
  };
}
