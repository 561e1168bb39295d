/** Splits a terminal log at its prompts and parses the tables that each command printed. */

import { isLogicalInterface } from '@/lib/rules/portLabels';
import type { UnreadLine } from '@/types/switchOutput';

import { parsePrompt } from './prompts';
import { createRowCounter } from './rowLimits';
import { aosCxBriefParser } from './tables/aosCxBrief';
import { ciscoStatusParser } from './tables/ciscoStatus';
import { junosTerseParser } from './tables/junosTerse';
import { namedPortMacParser, procurveMacParser } from './tables/macTables';
import { procurveBriefParser, procurveStatusParser } from './tables/procurveStatus';
import type { TableParser, TableRow } from './tables/tableParser';
import { generateTerminalLines } from './terminalLines';

const TABLE_PARSERS: readonly TableParser[] = [
  ciscoStatusParser,
  aosCxBriefParser,
  procurveStatusParser,
  procurveBriefParser,
  junosTerseParser,
  namedPortMacParser,
  procurveMacParser,
];

/** No table has longer lines. The bound keeps backtracking in the row patterns constant. */
const MAX_LINE_LENGTH = 400;
const INTERFACE_NAME = /^(?:[a-z][a-z-]*)?\d[\w/:.-]*$/i;
/** Tells a damaged row from a title or legend: it starts with a port or VLAN, or has an address. */
const ROW_FRAGMENT =
  /^(?:[*+] )?(?:[a-z][a-z-]*)?\d[\w/*-]*(?: |$)|[\da-f]{4}\.[\da-f]{4}|(?:^| )(?:[\da-f]{2}:){3}/i;

export interface CommandOutput {
  /** Null when the log has no prompt. */
  hostname: string | null;
  /** Empty for the text before the first prompt. */
  command: string;
  tableContents: Set<TableParser['content']>;
  rows: { row: TableRow; lineNumber: number }[];
  unreadLines: UnreadLine[];
}

function createCommandOutput(hostname: string | null, command: string): CommandOutput {
  return { hostname, command, tableContents: new Set(), rows: [], unreadLines: [] };
}

function parseTableLine(parser: TableParser, line: string): TableRow | null {
  const [firstWord = ''] = line.split(' ', 1);
  // Logical interfaces leave columns empty, so they are recognized by name alone.
  if (
    parser.content === 'status' &&
    INTERFACE_NAME.test(firstWord) &&
    isLogicalInterface(firstWord)
  ) {
    return { kind: 'logical_interface', label: firstWord };
  }
  const row = parser.parseRow(line);
  return row?.kind === 'port' && !INTERFACE_NAME.test(row.port.label) ? null : row;
}

/** Yields the output of each command that printed a recognized table. */
export function* scanCommands(text: string): Generator<CommandOutput> {
  let output = createCommandOutput(null, '');
  let parser: TableParser | undefined;
  let lineNumber = 0;
  const { countRow, countUnreadLine } = createRowCounter();

  for (const fullLine of generateTerminalLines(text)) {
    lineNumber += 1;
    if (fullLine === '') continue;
    const line = fullLine.slice(0, MAX_LINE_LENGTH);

    const row = parser && line === fullLine ? parseTableLine(parser, line) : null;
    if (row) {
      countRow(output.hostname, row);
      output.rows.push({ row, lineNumber });
      continue;
    }
    const nextParser = TABLE_PARSERS.find(({ headerPattern }) => headerPattern.test(line));
    const prompt = parsePrompt(line);
    if (nextParser) {
      parser = nextParser;
      output.tableContents.add(parser.content);
    } else if (prompt) {
      // A selection often starts below the first prompt, so the closing prompt names the switch.
      if (parser) yield { ...output, hostname: output.hostname ?? prompt.hostname };
      output = createCommandOutput(prompt.hostname ?? output.hostname, prompt.command);
      parser = undefined;
    } else if (parser && ROW_FRAGMENT.test(line)) {
      countUnreadLine();
      output.unreadLines.push({ lineNumber, text: line });
    }
  }
  if (parser) yield output;
}
