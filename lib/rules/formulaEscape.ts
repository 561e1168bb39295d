/**
 * Keeps text from running as a spreadsheet formula. Apostrophes already before a formula are part
 * of the match, so that unescaping restores them.
 */

const FORMULA_START = /^'*[=+\-@\t\r\n＝＋－＠]/;

export function escapeFormula(text: string): string {
  return FORMULA_START.test(text) ? `'${text}` : text;
}

export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_START.test(text) ? text.slice(1) : text;
}
