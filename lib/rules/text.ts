const NUL_OR_LONE_SURROGATE = /[\0\uD800-\uDFFF]/gu;
const FULL_WIDTH_FORMS = /[\uFF01-\uFF5E]+/g;

/** Removes what SQLite cannot store faithfully: iOS truncates at NUL, and UTF-8 has no surrogates. */
export function sanitizeText(text: string): string {
  return text.replace(NUL_OR_LONE_SURROGATE, '');
}

/** Returns the key under which two names, tags or codes are equal, ignoring case and padding. */
export function foldCase(text: string): string {
  return text.trim().toLowerCase();
}

/** Converts the full-width forms that an East Asian keyboard types: `１／０／５` to `1/0/5`. */
export function foldWidth(text: string): string {
  return text.replace(FULL_WIDTH_FORMS, (forms) => forms.normalize('NFKC'));
}

/** Encodes a run of digits so that encodings compare, as text, in numeric order. */
function encodeSortableNumber(digits: string): string {
  const significantDigits = digits.replace(/^0+(?=\d)/, '');
  return String(Math.min(significantDigits.length, 9)) + significantDigits;
}

/** Returns a key whose binary order is the natural order of `text`: `sw2` before `sw10`. */
export function createNaturalSortKey(text: string): string {
  return foldCase(text).replace(/\d+/g, encodeSortableNumber);
}

/** Compares by code unit. `localeCompare` is very slow in Hermes on Android. */
export function compareText(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

/** Splits a search query into its case-folded words. */
export function splitSearchWords(query: string): string[] {
  return foldCase(sanitizeText(query)).split(/\s+/).filter(Boolean);
}

/** Returns whether every word from `splitSearchWords` is a substring of `text`, ignoring case. */
export function matchesSearchWords(text: string, words: readonly string[]): boolean {
  const foldedText = text.toLowerCase();
  return words.every((word) => foldedText.includes(word));
}
