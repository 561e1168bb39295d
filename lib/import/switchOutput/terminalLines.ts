/** Turns a raw terminal log into the lines that were on screen. */

/** ProCurve ends lines with the escape sequence NEL. */
const LINE_BREAK = /\r{0,2}\n|\r|\x1BE/;
const ESCAPE_SEQUENCE = /(?:\x1B|\^\[)(?:\[[\d;?]{0,32}[@-~]|\][^\x07\x1B]{0,256}\x07|[=>78M])/g;
const BACKSPACE = /[\b]|\^H/;
const SPACE_OR_CONTROL = /[\s\0-\x1F\x7F]+/g;
const PAGER_PROMPT =
  /<?-{2,3} ?\(?more(?: \d{1,3}%)?\)? ?-{2,3}>?(?:, next page: space, next line: enter, quit: (?:control-c|q))? ?/gi;
/** What a terminal program puts before each line: `[2027-01-16 22:04:05.120]` or `22:04:05:`. */
const LOG_TIMESTAMP =
  /^(?:\[[^\]]{0,24}\d:\d\d:\d\d[^\]]{0,16}\]|(?:[\d/-]{8,10}[ T])?\d\d:\d\d:\d\d(?:\.\d{1,6})?:?(?= |$))/;

function applyBackspaces(rawLine: string): string {
  if (!BACKSPACE.test(rawLine)) return rawLine;
  const characters: string[] = [];
  for (const segment of rawLine.split(BACKSPACE)) {
    characters.pop();
    for (const character of segment) characters.push(character);
  }
  return characters.join('');
}

function cleanLine(rawLine: string): string {
  return applyBackspaces(rawLine.replace(ESCAPE_SEQUENCE, ''))
    .replace(SPACE_OR_CONTROL, ' ')
    .replace(PAGER_PROMPT, '')
    .trim()
    .replace(LOG_TIMESTAMP, '')
    .trim();
}

/**
 * Yields every line, trimmed and with single spaces between its words. Column alignment is dropped
 * because mail and chat programs lose it, so no parser may depend on it.
 */
export function* generateTerminalLines(text: string): Generator<string> {
  for (const rawLine of text.split(LINE_BREAK)) yield rawLine && cleanLine(rawLine);
}
