import { readFileSync } from 'node:fs';

import Papa from 'papaparse';

import { importText } from '@/lib/commands/importPorts';
import { parseTerminalLog } from '@/lib/import/switchOutput/parseSwitchOutput';
import { getVerificationPlan } from '@/lib/queries/verification';
import { groupBy } from '@/lib/rules/groupBy';
import { identifySwitches } from '@/lib/rules/verification/identifySwitches';
import { calculateVerdicts } from '@/lib/rules/verification/verdicts';
import { createTestProject } from '@/test/factories/store';

function readFixture(name) {
  return readFileSync(`test/fixtures/reference-job/${name}`, 'utf8');
}

async function checkReferenceJob(outputName) {
  const context = await createTestProject();
  for (const name of ['before.txt', 'cut-sheet.csv']) {
    await importText(context, { name, text: readFixture(name) });
  }
  const plan = await getVerificationPlan(context.database, context.projectId);
  const { targetOutputs } = identifySwitches(plan, parseTerminalLog(readFixture(outputName)), null);
  return calculateVerdicts(plan, targetOutputs).map(({ mapping, verdict }) => ({
    sourcePort: mapping.sourcePortLabel,
    verdict,
  }));
}

describe('the reference job', () => {
  it('gets the expected verdict for each cable of the faulty cutover', async () => {
    const expected = Papa.parse(readFixture('expected-verdicts.csv').trim(), { header: true });

    expect(await checkReferenceJob('after.txt')).toEqual(expected.data);
  });

  it('passes all but the uplinks and the idle desks once corrected', async () => {
    const groups = groupBy(await checkReferenceJob('after-corrected.txt'), (row) => row.verdict);

    expect([...groups].map(([verdict, rows]) => [verdict, rows.length])).toEqual([
      ['passed', 64],
      ['link_only', 2],
      ['baseline_link_down', 2],
    ]);
  });
});
