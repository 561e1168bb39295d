export type CloseOutRoutes = {
  /** `record` limits the log to the entries that changed one record. */
  History: { record: { id: string; label: string } } | undefined;
  SignOff: undefined;
};
