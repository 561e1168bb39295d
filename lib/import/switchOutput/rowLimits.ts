import { MAX_IMPORT_ROW_COUNT } from '@/constants/limits';
import { AppError } from '@/lib/errors';
import { formatNumber } from '@/lib/format/numbers';

import type { TableRow } from './tables/tableParser';

/** Each method throws an `AppError` as soon as its count exceeds `MAX_IMPORT_ROW_COUNT`. */
interface RowCounter {
  /** Counts distinct interfaces per kind of row, so a repeated command or address adds none. */
  countRow: (hostname: string | null, row: TableRow) => void;
  countUnreadLine: () => void;
}

function getInterfaceLabel(row: TableRow): string | null {
  switch (row.kind) {
    case 'port':
      return row.port.label;
    case 'mac_entry':
      return row.macEntry.portLabel;
    case 'logical_interface':
      return row.label;
    case 'ignored':
      return null;
  }
}

function requireCountWithinLimit(count: number, pluralNoun: string): void {
  if (count <= MAX_IMPORT_ROW_COUNT) return;
  throw new AppError(
    'limit_exceeded',
    `This output has too many ${pluralNoun}. The limit is ${formatNumber(MAX_IMPORT_ROW_COUNT)} at a time.`,
  );
}

export function createRowCounter(): RowCounter {
  const interfaceKeysByKind: Partial<Record<TableRow['kind'], Set<string>>> = {};
  let unreadLineCount = 0;
  return {
    countRow(hostname, row) {
      const interfaceKeys = (interfaceKeysByKind[row.kind] ??= new Set());
      interfaceKeys.add(`${hostname} ${getInterfaceLabel(row)}`);
      requireCountWithinLimit(interfaceKeys.size, 'ports');
    },
    countUnreadLine() {
      unreadLineCount += 1;
      requireCountWithinLimit(unreadLineCount, 'unreadable lines');
    },
  };
}
