const MAX_QUOTED_LENGTH = 60;

export function shortenText(text: string, maxLength: number): string {
  return text.length > maxLength ? `${text.slice(0, maxLength)}…` : text;
}

/** Quotes a user's value for a message, shortened so that the remedy stays visible. */
export function quoteValue(value: string): string {
  return `“${shortenText(value, MAX_QUOTED_LENGTH)}”`;
}
