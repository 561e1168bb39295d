import { AppError } from '@/lib/errors';
import { groupBy } from '@/lib/rules/groupBy';
import { sanitizeText } from '@/lib/rules/text';
import type { SwitchOutput } from '@/types/switchOutput';

import { mergeCommandOutputs } from './mergeCommandOutputs';
import { scanCommands } from './scanCommands';
import { requireImportSize } from '../importLimits';

/** Parses a terminal log into one result per switch that printed a recognized table. */
export function parseTerminalLog(text: string): SwitchOutput[] {
  requireImportSize(text.length);
  const allCommands = [...scanCommands(sanitizeText(text))];
  const firstHostname = allCommands.find(({ hostname }) => hostname)?.hostname ?? null;
  return Array.from(
    groupBy(allCommands, ({ hostname }) => hostname ?? firstHostname),
    ([hostname, commands]) => mergeCommandOutputs(hostname, commands),
  );
}

/**
 * Parses the terminal log of one switch. Returns null when it has no recognized table, and throws
 * an `AppError` when it exceeds a limit or covers several switches.
 */
export function parseSwitchOutput(text: string): SwitchOutput | null {
  const [output, otherOutput] = parseTerminalLog(text);
  if (output && otherOutput) {
    throw new AppError(
      'invalid_file',
      `This log has output of both ${output.hostname} and ${otherOutput.hostname}. Import one switch at a time.`,
    );
  }
  return output ?? null;
}
