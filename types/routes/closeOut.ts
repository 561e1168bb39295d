export type CloseOutRoutes = {
  /** `record` limits the log to the entries that changed one record. */
  History: { record: { id: string; label: string } } | undefined;
  /** The records that have `recordId` or contain `searchWords` are listed first. */
  HistoryEntry: { seq: number; recordId?: string; searchWords?: string[] };
  SignOff: undefined;
};
