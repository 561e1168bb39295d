import { BYTES_PER_MB, MAX_PROJECT_FILE_BYTE_COUNT } from '@/constants/limits';
import { AppError } from '@/lib/errors';
import { formatNumber } from '@/lib/format/numbers';

import {
  MAX_ARCHIVE_ENTRY_BYTE_COUNT,
  MAX_ARCHIVE_ENTRY_COUNT,
  PROJECT_FILE_EXTENSION,
} from './format';

const BYTES_PER_GB = 1024 * BYTES_PER_MB;

export function createWrongFileError(): AppError {
  return new AppError(
    'invalid_file',
    `This is not a Patchover project file. Choose a file that ends in .${PROJECT_FILE_EXTENSION}.`,
  );
}

/** `cause` names the technical fault; the user does not see it. */
export function createDamagedFileError(cause: unknown): AppError {
  return new AppError(
    'invalid_file',
    'This project file is damaged or incomplete, so nothing was changed. Save it again on the device it came from.',
    { cause },
  );
}

interface ArchiveSize {
  entryCount: number;
  /** Unpacked. */
  totalByteCount: number;
  /** The unpacked size of the entry that was counted last. */
  entryByteCount: number;
}

function findExceededLimit(size: ArchiveSize): string | null {
  if (size.totalByteCount > MAX_PROJECT_FILE_BYTE_COUNT) {
    return `${MAX_PROJECT_FILE_BYTE_COUNT / BYTES_PER_GB} GB when unpacked`;
  }
  if (size.entryByteCount > MAX_ARCHIVE_ENTRY_BYTE_COUNT) {
    return `${MAX_ARCHIVE_ENTRY_BYTE_COUNT / BYTES_PER_MB} MB for one photo or history entry`;
  }
  if (size.entryCount > MAX_ARCHIVE_ENTRY_COUNT) {
    return `${formatNumber(MAX_ARCHIVE_ENTRY_COUNT)} photos and data files`;
  }
  return null;
}

/** The writer and the reader share this check, so that every exported file can be opened. */
export function requireArchiveWithinLimits(size: ArchiveSize): void {
  const limit = findExceededLimit(size);
  if (limit === null) return;
  throw new AppError('limit_exceeded', `This project is over a project file’s limit of ${limit}.`);
}
