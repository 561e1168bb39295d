import { BYTES_PER_MB, MAX_IMPORT_BYTE_COUNT, MAX_IMPORT_ROW_COUNT } from '@/constants/limits';
import { AppError } from '@/lib/errors';
import { formatNumber } from '@/lib/format/numbers';

function createLimitError(problem: string): AppError {
  return new AppError('limit_exceeded', `${problem} Split it into smaller files.`);
}

/** Throws `limit_exceeded` when `byteCount` is over the limit of a CSV file or switch output. */
export function requireImportSize(byteCount: number): void {
  if (byteCount <= MAX_IMPORT_BYTE_COUNT) return;
  throw createLimitError(
    `This is larger than the limit of ${MAX_IMPORT_BYTE_COUNT / BYTES_PER_MB} MB.`,
  );
}

/** Throws `limit_exceeded` when `dataRowCount` is over the limit of a CSV file. */
export function requireImportRowCount(dataRowCount: number): void {
  if (dataRowCount <= MAX_IMPORT_ROW_COUNT) return;
  throw createLimitError(
    `This has more than the limit of ${formatNumber(MAX_IMPORT_ROW_COUNT)} rows.`,
  );
}
