/** One draw in this many returns rows that a command may have to reject. */
const INVALID_ROW_PERIOD = 12;
const MAX_SELECTION_SIZE = 4;

/**
 * Builds command inputs from `drawInteger`, which returns non-negative integers. Rows usually come
 * from `rowsByTable` and match the requested fields. Otherwise they are any of `staleRowsByTable`,
 * which may be outdated, deleted or in another project. Drawing only 0 gives valid inputs.
 */
export function createInputPicker(rowsByTable, staleRowsByTable, drawInteger) {
  function pickValue(...values) {
    return values[drawInteger() % values.length];
  }

  /** `fields` of a port may also be those of its device. */
  function hasFields(row, fields) {
    const values = { ...rowsByTable.devices.find(({ id }) => id === row.deviceId), ...row };
    return Object.entries(fields).every(([name, value]) => [value].flat().includes(values[name]));
  }

  /** An array in `fields` matches any of its values. */
  function pickRow(table, fields = {}) {
    const matchingRows = rowsByTable[table].filter((row) => hasFields(row, fields));
    const isStale = drawInteger() % INVALID_ROW_PERIOD === 1 || matchingRows.length === 0;
    return pickValue(...(isStale ? staleRowsByTable[table] : matchingRows));
  }

  function pickRows(table, fields = {}) {
    const length = 1 + (drawInteger() % MAX_SELECTION_SIZE);
    return Array.from({ length }, () => pickRow(table, fields));
  }

  return {
    pickValue,
    pickRow,
    pickRows,
    pickId: (table, fields = {}) => pickRow(table, fields).id,
    pickIds: (table, fields = {}) => pickRows(table, fields).map(({ id }) => id),
  };
}
