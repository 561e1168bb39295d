/** A range of rows in an ordered query. */
export interface Page {
  offset: number;
  limit: number;
}
