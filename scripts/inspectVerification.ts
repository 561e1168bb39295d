/** Prints, as JSON, the verdict that a target switch's output gives each mapping of a cut sheet. */

import { importText } from '@/lib/commands/importPorts';
import { AppError } from '@/lib/errors';
import { createImportRequest, readPortRecords } from '@/lib/import/importRequest';
import { parseTerminalLog } from '@/lib/import/switchOutput/parseSwitchOutput';
import { getVerificationPlan } from '@/lib/queries/verification';
import { identifySwitches } from '@/lib/rules/verification/identifySwitches';
import { calculateVerdicts } from '@/lib/rules/verification/verdicts';
import type { TextSource } from '@/types/textSource';
import type { VerdictResult, VerificationPlan } from '@/types/verification';

import { readTextSource } from './readTextSource';
import { runScript } from './runScript';
import { createScratchProject } from './scratchProject';

const USAGE =
  'Usage: npm run inspect:verification -- CUT_SHEET_FILE BASELINE_FILE TARGET_OUTPUT_FILE';

function findDeviceName(source: TextSource): string | undefined {
  return readPortRecords(createImportRequest(source)).find((record) => record.device)?.device;
}

/** Where the app would ask for the current switch's name, the other file supplies it. */
async function importPlan(cutSheet: TextSource, baseline: TextSource): Promise<VerificationPlan> {
  const deviceName = findDeviceName(baseline) ?? findDeviceName(cutSheet) ?? 'Current switch';
  const context = await createScratchProject();
  await importText(context, { ...baseline, deviceName });
  await importText(context, { ...cutSheet, deviceName });
  return getVerificationPlan(context.database, context.projectId);
}

/** Output without a prompt counts as that of the cut sheet's first target switch. */
function checkOutput(plan: VerificationPlan, { text }: TextSource): VerdictResult[] {
  const targetName = plan.switches.find(({ role }) => role === 'target')?.name ?? null;
  const outputs = parseTerminalLog(text).map((output) => ({
    ...output,
    hostname: output.hostname ?? targetName,
  }));
  const result = identifySwitches(plan, outputs, null);
  if (result.status !== 'identified') throw new AppError('invalid_file', result.message);
  return calculateVerdicts(plan, result.targetOutputs);
}

async function inspectVerification(): Promise<void> {
  const [cutSheet, baseline, targetOutput, ...otherSources] = await Promise.all(
    process.argv.slice(2).map((filePath) => readTextSource(filePath)),
  );
  if (!cutSheet || !baseline || !targetOutput || otherSources.length > 0) {
    throw new AppError('invalid_input', USAGE);
  }
  const plan = await importPlan(cutSheet, baseline);
  const verdictByMapping = new Map(
    checkOutput(plan, targetOutput).map(({ mapping, verdict }) => [mapping, verdict]),
  );
  const rows = plan.mappings
    .filter((mapping) => mapping.destPortId !== null)
    .map((mapping) => ({
      sourcePort: mapping.sourcePortLabel,
      verdict: verdictByMapping.get(mapping) ?? 'not_in_output',
    }));
  console.log(JSON.stringify(rows, null, 2));
}

runScript(inspectVerification);
