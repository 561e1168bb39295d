import type { ExportFile } from './fileStore';

export interface PrintJob {
  html: string;
  fileName: string;
  pageWidthPt: number;
  pageHeightPt: number;
}

export interface PdfPrinter {
  printPdf(job: PrintJob): Promise<ExportFile>;
  previewPdf(file: ExportFile): Promise<void>;
}
