/** Formats an integer with thousands separators: "5,000". */
export function formatNumber(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

export function pluralize(count: number, singular: string, plural = `${singular}s`): string {
  return count === 1 ? singular : plural;
}

/** Formats a count with its noun: "1 cable", "2 cables", "2 switches". */
export function formatCount(count: number, singular: string, plural?: string): string {
  return `${formatNumber(count)} ${pluralize(count, singular, plural)}`;
}

/** Formats a row number with at least two digits: "07". */
export function formatRowNumber(rowNumber: number): string {
  return String(rowNumber).padStart(2, '0');
}
