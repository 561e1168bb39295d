const MAX_QUOTED_LENGTH = 60;

/** Quotes a user's value for a message, shortened so that the remedy stays visible. */
export function quoteValue(value: string): string {
  return value.length > MAX_QUOTED_LENGTH
    ? `“${value.slice(0, MAX_QUOTED_LENGTH)}…”`
    : `“${value}”`;
}
