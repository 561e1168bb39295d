/** The pending inserts and updates of one table. */
export class RowWrites<Row extends object> {
  readonly insertedRows = new Set<Row>();
  readonly updatedRows = new Set<Row>();

  insert(row: Row): Row {
    this.insertedRows.add(row);
    return row;
  }

  /** Changes `row` in place. */
  update(row: Row, fields: Partial<Row>): void {
    Object.assign(row, fields);
    this.markUpdated(row);
  }

  setField<Field extends keyof Row>(row: Row, field: Field, value: Row[Field]): void {
    row[field] = value;
    this.markUpdated(row);
  }

  /** A row that is still to be inserted needs no update. */
  private markUpdated(row: Row): void {
    if (!this.insertedRows.has(row)) this.updatedRows.add(row);
  }
}
