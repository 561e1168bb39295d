export type CloseOutRoutes = {
  /** `record` limits the log to the entries that changed one record. */
  History: { record: { id: string; label: string } } | undefined;
  HistoryEntry: {
    seq: number;
    /** Listed first among the entry's records. */
    recordId?: string;
    searchWords?: string[];
    /** The first entry that fails verification. */
    isBroken?: boolean;
  };
  SignOff: undefined;
};
