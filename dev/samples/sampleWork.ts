/** The technician's work in the sample projects, at a realistic pace. */

import { markMappingsMoved } from '@/lib/commands/cutover';
import { transitionStep } from '@/lib/commands/transitionSteps';
import { applyVerdicts } from '@/lib/commands/verdicts';
import { requireRecord } from '@/lib/errors';
import { parseSwitchOutput } from '@/lib/import/switchOutput/parseSwitchOutput';
import { listMappingRows } from '@/lib/queries/mappingRows';
import { listSteps } from '@/lib/queries/steps';
import { getVerificationPlan } from '@/lib/queries/verification';
import { listMappingsInWorkingOrder } from '@/lib/queries/workingOrder';
import { calculateVerdicts } from '@/lib/rules/verification/verdicts';
import type { Device } from '@/types/entities';
import type { MappingRow } from '@/types/mappingRow';

import { formatTerminalLog, type SamplePort } from './sampleCabling';
import type { SampleContext } from './sampleContext';

const SECONDS_PER_CABLE = 70;
const SECONDS_PER_STEP = 90;

export async function getSampleMapping(
  context: SampleContext,
  sourcePortLabel: string,
): Promise<MappingRow> {
  const rows = await listMappingRows(context.database, context.projectId);
  return requireRecord(
    rows.find((row) => row.sourcePortLabel === sourcePortLabel),
    'mapping',
  );
}

/** Moves cables and completes steps in order, stopping before the cable in `stopPortLabel`. */
export async function completeSteps(context: SampleContext, stopPortLabel?: string): Promise<void> {
  const mappings = await listMappingsInWorkingOrder(context.database, context.projectId);
  const steps = await listSteps(context.database, context.projectId);
  for (const { id, state } of steps) {
    if (state === 'done' || state === 'skipped') continue;
    if (state === 'pending') {
      await transitionStep(context, { step: { id, state }, action: 'start' });
    }
    for (const mapping of mappings.filter((row) => row.step?.id === id && row.state === 'mapped')) {
      if (mapping.sourcePortLabel === stopPortLabel) return;
      context.clock.advanceSeconds(SECONDS_PER_CABLE);
      await markMappingsMoved(context, { mappings: [mapping] });
    }
    context.clock.advanceSeconds(SECONDS_PER_STEP);
    await transitionStep(context, { step: { id, state: 'in_progress' }, action: 'complete' });
  }
}

/** Applies the verdicts of a target log in which every moved cable is where it belongs. */
export async function verifyMovedCables(
  context: SampleContext,
  target: Device,
  sourcePorts: readonly SamplePort[],
): Promise<void> {
  const plan = await getVerificationPlan(context.database, context.projectId);
  const targetPorts = plan.mappings.flatMap(({ state, sourcePortLabel, destPortLabel }) => {
    const sourcePort = sourcePorts.find((port) => port.label === sourcePortLabel);
    return state === 'moved' && sourcePort && destPortLabel
      ? { ...sourcePort, label: destPortLabel }
      : [];
  });
  const output = parseSwitchOutput(formatTerminalLog(target.name, targetPorts));
  if (!output) throw new Error(`The sample log of ${target.name} was not recognized`);
  const results = calculateVerdicts(plan, [
    { deviceId: target.id, deviceName: target.name, output },
  ]);
  await applyVerdicts(context, { results });
}
