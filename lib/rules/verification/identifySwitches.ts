/** Decides which target switch each output of a terminal log came from. */

import { formatPortInSentence } from '@/lib/format/recordLabels';
import type { SwitchOutput } from '@/types/switchOutput';
import type { TargetOutput, VerificationPlan } from '@/types/verification';

import { groupBy } from '../groupBy';
import { normalizePortLabel } from '../portLabels';
import { foldCase } from '../text';

type Switch = VerificationPlan['switches'][number];

export interface IdentificationFailure {
  /** The user can resolve the two hostname statuses by choosing a target switch. */
  status: 'no_hostname' | 'other_hostname' | 'rejected';
  message: string;
}

export interface IdentifiedOutputs {
  status: 'identified';
  targetOutputs: TargetOutput[];
  /** Why other outputs of the same log are left out. */
  warnings: string[];
}

const NO_TABLE_FAILURE: IdentificationFailure = {
  status: 'rejected',
  message:
    'This text has no interface status or MAC table. Copy each table with its column headings.',
};

/** A prompt shows only the first label of a domain name. */
function findSwitch(plan: VerificationPlan, hostname: string | null): Switch | undefined {
  if (hostname === null) return undefined;
  const hostnameKey = foldCase(hostname);
  return (
    plan.switches.find(({ name }) => foldCase(name) === hostnameKey) ??
    plan.switches.find(({ name }) => foldCase(name).startsWith(`${hostnameKey}.`))
  );
}

/** Finds a current switch that has exactly the ports in `portKeys`. */
function findCurrentSwitchName(plan: VerificationPlan, portKeys: Set<string>): string | undefined {
  const mappingsBySwitch = groupBy(plan.mappings, (mapping) => mapping.sourceDeviceName);
  return [...mappingsBySwitch].find(
    ([, mappings]) =>
      mappings.length === portKeys.size &&
      mappings.every((mapping) => portKeys.has(mapping.sourcePortKey)),
  )?.[0];
}

/** Returns why `output` cannot be checked as output of `target`, or null if it can. */
function findRejection(
  plan: VerificationPlan,
  output: SwitchOutput,
  target: Switch,
): string | null {
  const mappings = plan.mappings.filter((mapping) => mapping.destDeviceId === target.id);
  const [firstMapping] = mappings;
  if (!firstMapping) return `No cable is mapped to ${target.name}, so there is nothing to check.`;

  const portKeys = new Set(output.ports.map((port) => normalizePortLabel(port.label)));
  const listedCount = mappings.filter((mapping) => portKeys.has(mapping.destPortKey ?? '')).length;
  if (listedCount === mappings.length) return null;
  // A like-for-like replacement has the same ports, so its own hostname outweighs them.
  const hasTargetHostname = findSwitch(plan, output.hostname) === target;
  const currentSwitchName = !hasTargetHostname && findCurrentSwitchName(plan, portKeys);
  if (currentSwitchName) {
    return `This output lists the ports of ${currentSwitchName}, a current switch. Run the commands on ${target.name}.`;
  }
  return listedCount === 0
    ? `This output lists none of the destination ports on ${target.name}, such as ${formatPortInSentence(firstMapping.destPortLabel ?? '')}. Check the switch, and that the plan uses its port names.`
    : null;
}

function identifySwitch(
  plan: VerificationPlan,
  output: SwitchOutput,
  chosenSwitch: Switch | undefined,
): TargetOutput | IdentificationFailure {
  const { hostname } = output;
  if (output.ports.length === 0) {
    const message = `The output${hostname ? ` of ${hostname}` : ''} has no interface status. Run both commands and copy both tables.`;
    return { status: 'rejected', message };
  }
  const device = chosenSwitch ?? findSwitch(plan, hostname);
  if (device?.role === 'target') {
    const message = findRejection(plan, output, device);
    if (message) return { status: 'rejected', message };
    return { deviceId: device.id, deviceName: device.name, output };
  }
  if (hostname === null) {
    return { status: 'no_hostname', message: 'The output has no prompt that names its switch.' };
  }
  const message = device
    ? `This is output of ${device.name}, a current switch. Run the commands on the target switch.`
    : `This is output of ${hostname}, which is not a switch of this project.`;
  return { status: 'other_hostname', message };
}

/** `chosenDeviceId` is the user's choice of switch for the last output, and overrides its hostname. */
export function identifySwitches(
  plan: VerificationPlan,
  outputs: readonly SwitchOutput[],
  chosenDeviceId: string | null,
): IdentifiedOutputs | IdentificationFailure {
  const chosenSwitch = plan.switches.find(({ id }) => id === chosenDeviceId);
  const targetOutputByDeviceId = new Map<string, TargetOutput>();
  const warnings: string[] = [];
  let failure = NO_TABLE_FAILURE;

  for (const output of outputs) {
    const result = identifySwitch(
      plan,
      output,
      output === outputs.at(-1) ? chosenSwitch : undefined,
    );
    if ('deviceId' in result) {
      targetOutputByDeviceId.set(result.deviceId, result);
    } else {
      failure = result;
      warnings.push(
        result.status === 'rejected'
          ? result.message
          : `The output of ${output.hostname} is left out: it is not a target switch.`,
      );
    }
  }
  const targetOutputs = [...targetOutputByDeviceId.values()];
  if (targetOutputs.length === 0) return failure;
  return { status: 'identified', targetOutputs, warnings };
}
