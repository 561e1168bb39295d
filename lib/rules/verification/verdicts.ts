import type { Verdict } from '@/types/entities';
import type { SwitchOutputPort } from '@/types/switchOutput';
import type {
  PlannedMapping,
  TargetOutput,
  VerdictEvidence,
  VerdictResult,
  VerificationPlan,
} from '@/types/verification';

import { findMiswiring, getEndpointLabel, showsMoreOfAnotherMapping } from './miswiring';
import { indexObservations, type Observations } from './observations';
import { getSpeedMbps } from '../speeds';
import { compareVlans } from '../vlans';

/**
 * Aruba prints a trunk with its untagged VLAN, and a desk port with a voice VLAN is such a trunk.
 * Returns whichever of the two values `expectedVlan` names.
 */
function getComparableVlan(port: SwitchOutputPort, expectedVlan: string | null): string | null {
  const candidates = port.isTrunk ? [port.nativeVlan, 'trunk'] : [];
  return candidates.find((vlan) => compareVlans(vlan, expectedVlan) === 'match') ?? port.vlan;
}

function collectEvidence(
  mapping: PlannedMapping,
  observations: Observations,
  hasMacTable: boolean,
): VerdictEvidence {
  const { status, matchedMacAddresses = [] } =
    observations.destinationByMappingId.get(mapping.id) ?? {};
  const mismatch = findMiswiring(mapping, observations);
  const wasUp = mapping.baselineLinkState === 'up';
  return {
    endpoint: getEndpointLabel(mapping),
    portLabel: mapping.destPortLabel ?? '',
    baselineLinkState: mapping.baselineLinkState,
    linkState: status?.linkState ?? null,
    expectedVlan: mapping.expectedVlan,
    vlan: status ? getComparableVlan(status, mapping.expectedVlan) : null,
    baselineSpeedMbps: wasUp ? getSpeedMbps(mapping.baselineSpeed) : null,
    speedMbps: status?.linkState === 'up' ? getSpeedMbps(status.speed) : null,
    baselineMacCount: mapping.baselineMacAddresses.length,
    matchedMacCount: hasMacTable ? matchedMacAddresses.length : null,
    macAddress: matchedMacAddresses[0] ?? mismatch?.macAddress ?? null,
    miswiring: mismatch?.miswiring ?? null,
  };
}

export function isSpeedDowngrade({ baselineSpeedMbps, speedMbps }: VerdictEvidence): boolean {
  return baselineSpeedMbps !== null && speedMbps !== null && speedMbps < baselineSpeedMbps;
}

function decideVerdict(evidence: VerdictEvidence, isOutnumbered: boolean): Verdict {
  const { linkState, baselineLinkState, baselineMacCount, matchedMacCount } = evidence;
  if (linkState === null) return 'not_in_output';
  if (evidence.miswiring) return 'port_mismatch';
  if (linkState !== 'up') {
    const wasDown = baselineLinkState === 'down' || baselineLinkState === 'disabled';
    return wasDown ? 'baseline_link_down' : 'link_down';
  }
  if (compareVlans(evidence.vlan, evidence.expectedVlan) === 'mismatch') return 'vlan_mismatch';
  if (isSpeedDowngrade(evidence)) return 'speed_downgrade';
  if (baselineMacCount === 0 || matchedMacCount === null) return 'link_only';
  if (matchedMacCount === 0) return 'mac_not_learned';
  return isOutnumbered ? 'link_only' : 'passed';
}

/** Gives a verdict to each mapping whose destination is on one of `targetOutputs`, in plan order. */
export function calculateVerdicts(
  plan: VerificationPlan,
  targetOutputs: readonly TargetOutput[],
): VerdictResult[] {
  const observations = indexObservations(plan, targetOutputs);
  const outputByDeviceId = new Map(targetOutputs.map(({ deviceId, output }) => [deviceId, output]));

  return plan.mappings.flatMap((mapping) => {
    const output = mapping.destDeviceId && outputByDeviceId.get(mapping.destDeviceId);
    if (!output) return [];
    const evidence = collectEvidence(mapping, observations, output.hasMacTable);
    const destination = observations.destinationByMappingId.get(mapping.id);
    const isOutnumbered =
      destination !== undefined && showsMoreOfAnotherMapping(destination, observations);
    return { mapping, verdict: decideVerdict(evidence, isOutnumbered), evidence };
  });
}
