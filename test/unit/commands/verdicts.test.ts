import { applyVerdicts, passUndecidedMappings } from '@/lib/commands/verdicts';
import { parseSwitchOutput } from '@/lib/import/switchOutput/parseSwitchOutput';
import { getVerificationPlan } from '@/lib/queries/verification';
import { calculateVerdicts } from '@/lib/rules/verification/verdicts';
import { insertPlan, updateRecord } from '@/test/factories/records';
import {
  createTestProject,
  readLastAuditEntry,
  readRows,
  setProjectStatus,
} from '@/test/factories/store';
import { createCiscoLog, createMacAddress } from '@/test/factories/switchOutput';

const PORT_BY_VERDICT = {
  passed: { macs: [1] },
  link_down: { status: 'notconnect' },
  mac_not_learned: {},
  not_in_output: { label: 'Te9/0/9' },
};

/** A project in cutover whose mapping n has state `states[n - 1]` and baseline address n. */
async function createCutover(states) {
  const context = await createTestProject();
  const { current, target, mappings } = await insertPlan(context, states);
  for (const port of current.ports) {
    await updateRecord(context, 'ports', port.id, {
      linkState: 'up',
      macAddresses: createMacAddress(port.index),
    });
  }
  await setProjectStatus(context, 'in_cutover');
  return { ...context, target, mappings };
}

async function checkPorts({ database, projectId, target }, ports) {
  const log = createCiscoLog(
    ports.map((port, index) => ({ label: `Te1/0/${index + 1}`, ...port })),
  );
  const targetOutput = {
    deviceId: target.id,
    deviceName: target.name,
    output: parseSwitchOutput(log),
  };
  return {
    results: calculateVerdicts(await getVerificationPlan(database, projectId), [targetOutput]),
  };
}

describe('applyVerdicts', () => {
  it.each([
    ['passed', 'moved', 'verified'],
    ['passed', 'failed', 'verified'],
    ['link_down', 'moved', 'failed'],
    ['link_down', 'verified', 'verified'],
    ['mac_not_learned', 'moved', 'moved'],
  ])('stores %s on a %s mapping and leaves it %s', async (verdict, initialState, state) => {
    const context = await createCutover([initialState]);

    await applyVerdicts(context, await checkPorts(context, [PORT_BY_VERDICT[verdict]]));

    expect(await readRows(context, 'mappings')).toMatchObject([{ state, verdict }]);
  });

  it.each([
    ['passed', 'mapped'],
    ['link_down', 'rolled_back'],
    ['not_in_output', 'moved'],
  ])('changes nothing for %s on a %s mapping', async (verdict, state) => {
    const context = await createCutover([state]);

    await applyVerdicts(context, await checkPorts(context, [PORT_BY_VERDICT[verdict]]));

    expect(await readRows(context, 'mappings')).toEqual(context.mappings);
  });

  it('records the retest of a failed mapping as a correction', async () => {
    const context = await createCutover(['failed']);

    await applyVerdicts(context, await checkPorts(context, [PORT_BY_VERDICT.passed]));

    expect(await readRows(context, 'rollbacks')).toMatchObject([{ kind: 'correction' }]);
  });

  it('keeps the evidence of a pass when the device later goes idle', async () => {
    const context = await createCutover(['moved']);
    await applyVerdicts(context, await checkPorts(context, [PORT_BY_VERDICT.passed]));

    await applyVerdicts(context, await checkPorts(context, [PORT_BY_VERDICT.mac_not_learned]));

    expect(await readRows(context, 'mappings')).toMatchObject([{ verdict: 'passed' }]);
  });

  it('writes one audit entry with the evidence of each mapping', async () => {
    const context = await createCutover(['moved', 'moved']);

    await applyVerdicts(
      context,
      await checkPorts(context, [PORT_BY_VERDICT.passed, PORT_BY_VERDICT.link_down]),
    );

    expect((await readLastAuditEntry(context)).payload).toMatchObject({
      summary: 'Checked new-1 from switch output: 1 verified, 1 failed',
      records: [
        { after: { state: 'verified', verdict: 'passed' } },
        { after: { state: 'failed', evidence: expect.stringContaining('Te1/0/2 has no link') } },
      ],
    });
  });

  it('writes no entry when the same output is checked again', async () => {
    const context = await createCutover(['moved']);
    await applyVerdicts(context, await checkPorts(context, [PORT_BY_VERDICT.link_down]));
    const lastEntry = await readLastAuditEntry(context);

    await applyVerdicts(context, await checkPorts(context, [PORT_BY_VERDICT.link_down]));

    expect(await readLastAuditEntry(context)).toEqual(lastEntry);
  });

  it.each(['passed', 'mac_not_learned'])(
    'rejects %s for a mapping that changed since the check',
    async (verdict) => {
      const context = await createCutover(['moved']);
      const input = await checkPorts(context, [PORT_BY_VERDICT[verdict]]);
      await updateRecord(context, 'mappings', context.mappings[0].id, { state: 'rolled_back' });

      await expect(applyVerdicts(context, input)).rejects.toMatchObject({
        errorCode: 'invalid_state',
      });
    },
  );
});

describe('passUndecidedMappings', () => {
  it.each([
    ['mac_not_learned', 'moved'],
    ['mac_not_learned', 'failed'],
    ['not_in_output', 'moved'],
    ['passed', 'mapped'],
    ['passed', 'rolled_back'],
  ])('verifies a mapping with %s that is %s, and keeps that verdict', async (verdict, state) => {
    const context = await createCutover([state]);

    await passUndecidedMappings(context, await checkPorts(context, [PORT_BY_VERDICT[verdict]]));

    expect(await readRows(context, 'mappings')).toMatchObject([{ state: 'verified', verdict }]);
  });

  it('does not pass a mapping with a failing verdict', async () => {
    const context = await createCutover(['moved']);

    await passUndecidedMappings(context, await checkPorts(context, [PORT_BY_VERDICT.link_down]));

    expect(await readRows(context, 'mappings')).toEqual(context.mappings);
  });
});
