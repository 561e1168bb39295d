import type { ExportFile } from './fileStore';

type ExportMimeType = 'text/csv' | 'application/pdf' | 'application/zip';

export interface ShareSheet {
  /** Resolves when the sheet closes; the platforms do not report a cancellation. */
  shareFile(file: ExportFile, mimeType: ExportMimeType): Promise<void>;
}
