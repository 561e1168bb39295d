import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';

import { AppError } from '@/lib/errors';

import type { ExportFile } from '../fileStore';
import type { PdfPrinter, PrintJob } from '../pdfPrinter';
import { locateExportFile } from './exportDirectory';
import { getNativeErrorCode } from './nativeErrors';

const PRINT_TIMEOUT_MS = 180_000;
const PDF_MIME_TYPE = 'application/pdf';

async function printToExportFile(job: PrintJob): Promise<ExportFile> {
  try {
    const { uri } = await printToFileAsync({
      html: job.html,
      width: job.pageWidthPt,
      height: job.pageHeightPt,
      // Android's WebView otherwise applies the system font scale, which overflows the pages.
      textZoom: 100,
    });
    const destination = locateExportFile(job.fileName);
    await new File(uri).move(destination, { overwrite: true });
    return { uri: destination.uri, fileName: job.fileName };
  } catch (cause) {
    // The native errors do not distinguish a full disk from a failed render.
    throw new AppError(
      'storage_full',
      'The PDF could not be created. Check that the device has free space, then try again.',
      { cause },
    );
  }
}

/** A WebView that runs out of memory never reports back. */
function printWithTimeout(job: PrintJob): Promise<ExportFile> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new AppError('timeout', 'The PDF took too long. Try again with fewer sections.'));
    }, PRINT_TIMEOUT_MS);
    printToExportFile(job)
      .finally(() => clearTimeout(timer))
      .then(resolve, reject);
  });
}

async function showPrintDialog(uri: string): Promise<void> {
  try {
    await printAsync({ uri });
  } catch (error) {
    // iOS rejects when the user closes the dialog without printing.
    if (getNativeErrorCode(error) !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}

export function createExpoPdfPrinter(): PdfPrinter {
  let queueTail: Promise<unknown> = Promise.resolve();
  return {
    printPdf(job) {
      // The native renderer handles one job at a time.
      const result = queueTail.then(() => printWithTimeout(job));
      queueTail = Promise.allSettled([result]);
      return result;
    },
    async previewPdf({ uri, fileName }) {
      const file = new File(uri);
      if (await file.canPreview({ mimeType: PDF_MIME_TYPE })) {
        await file.preview({ title: fileName, mimeType: PDF_MIME_TYPE });
      } else {
        await showPrintDialog(uri);
      }
    },
  };
}
