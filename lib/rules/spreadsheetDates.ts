const MONTH = '(?:jan|feb|m[aä]r|mrz|apr|ma[iy]|jun|jul|aug|sept?|o[ck]t|nov|de[cz])';
const YEAR = '(?:19|20)\\d\\d';

const SPREADSHEET_DATE = new RegExp(
  `^(?:${[
    `\\d\\d?[-./ ] ?${MONTH}(?:[-./ ]\\d{2,4})?`,
    `${MONTH}[-./ ]\\d{1,4}`,
    `\\d\\d?[-./]\\d\\d?[-./]${YEAR}`,
    `${YEAR}[-/]\\d\\d?[-/]\\d\\d?`,
  ].join('|')})(?:[ t]\\d\\d?:\\d\\d.*)?$`,
  'i',
);

/** Recognizes what a spreadsheet makes of the port `1/1/5` or the VLAN range `10-20`. */
export function isSpreadsheetDate(text: string): boolean {
  return SPREADSHEET_DATE.test(text);
}
