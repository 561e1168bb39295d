import { AppError } from '@/lib/errors';
import type { PickedFile } from '@/lib/services/filePicker';

import { requireImportSize } from './importLimits';

const SIGNATURE_LENGTH = 8;

function createEncodingError(fileName: string, cause?: unknown): AppError {
  return new AppError(
    'invalid_file',
    `${fileName} is not UTF-8 text. Workbooks, photos and other encodings cannot be read. In your spreadsheet, choose Save As, then CSV UTF-8. Save a terminal log as UTF-8 text.`,
    { cause },
  );
}

/** Decodes a file as strict UTF-8, without its BOM. */
export async function readTextFile(file: PickedFile): Promise<string> {
  requireImportSize(file.byteCount);
  const bytes = await file.readBytes(0, file.byteCount);
  // NUL is valid UTF-8, so the decoder alone would accept UTF-16 that has no BOM.
  if (bytes.subarray(0, SIGNATURE_LENGTH).includes(0)) throw createEncodingError(file.name);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    throw createEncodingError(file.name, error);
  }
}
