import { CSV_FIELDS, type ColumnMapping, type CsvField } from '@/types/portImport';

export function hasPortColumn(mapping: ColumnMapping): boolean {
  return mapping.port !== undefined || mapping.deviceAndPort !== undefined;
}

export function hasDeviceColumn(mapping: ColumnMapping): boolean {
  return mapping.device !== undefined || mapping.deviceAndPort !== undefined;
}

export function lacksDestinationDeviceColumn(mapping: ColumnMapping): boolean {
  return mapping.destinationPort !== undefined && mapping.destinationDevice === undefined;
}

export function listMappedColumns(mapping: ColumnMapping): { field: CsvField; index: number }[] {
  return CSV_FIELDS.flatMap((field) => {
    const index = mapping[field];
    return index === undefined ? [] : [{ field, index }];
  });
}

export function findMappedField(mapping: ColumnMapping, columnIndex: number): CsvField | undefined {
  return CSV_FIELDS.find((field) => mapping[field] === columnIndex);
}

/** Gives a column to `field`, or to none. The column and the field each lose their earlier partner. */
export function assignColumn(
  mapping: ColumnMapping,
  columnIndex: number,
  field: CsvField | undefined,
): ColumnMapping {
  const nextMapping = { ...mapping };
  const previousField = findMappedField(mapping, columnIndex);
  if (previousField) delete nextMapping[previousField];
  if (field) nextMapping[field] = columnIndex;
  return nextMapping;
}
