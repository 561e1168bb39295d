import type { PdfPrinter } from '@/lib/services/pdfPrinter';

import { usePreviewStore } from '../previewStore';
import { writeBlob } from './fileStore';

/** A page cannot render a PDF, so the file holds the paginated HTML for the browser to print. */
export function createBrowserPdfPrinter(): PdfPrinter {
  return {
    async printPdf({ html, fileName }) {
      const blob = await writeBlob([new TextEncoder().encode(html)], 'text/html;charset=utf-8');
      return { uri: URL.createObjectURL(blob), fileName };
    },
    async previewPdf(previewedFile) {
      usePreviewStore.setState({ previewedFile });
    },
  };
}
