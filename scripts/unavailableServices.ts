/** Services that a command's context requires, for scripts that never reach them. */

import type { FileStore } from '@/lib/services/fileStore';
import type { ImageEncoder } from '@/lib/services/imageEncoder';

export function rejectServiceCall(): Promise<never> {
  return Promise.reject(new Error('This device service is not available in a script'));
}

export const unavailableFileStore: FileStore = {
  writeFile: rejectServiceCall,
  readFile: rejectServiceCall,
  getFileUri: rejectServiceCall,
  listFiles: rejectServiceCall,
  deleteFile: rejectServiceCall,
  deleteDirectory: rejectServiceCall,
  writeExportFile: rejectServiceCall,
  deleteTemporaryFiles: rejectServiceCall,
};

export const unavailableImageEncoder: ImageEncoder = { encodeJpeg: rejectServiceCall };
