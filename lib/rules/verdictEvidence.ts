/** Reads stored evidence and puts it in the technician's words. */

import { z } from 'zod';

import { VERDICT_LABELS } from '@/constants/labels';
import { formatCount } from '@/lib/format/numbers';
import { formatPortInSentence, formatStandalonePort } from '@/lib/format/recordLabels';
import { LINK_STATES, type Verdict } from '@/types/entities';
import type { VerdictEvidence } from '@/types/verification';

import { parseJson } from './parseJson';
import { formatSpeed } from './speeds';
import { formatVlan } from './vlans';

const miswiringSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('on_other_port'), otherPort: z.string() }),
  z.object({ kind: z.literal('swapped'), otherPort: z.string(), otherEndpoint: z.string() }),
  z.object({
    kind: z.literal('destination_taken'),
    otherPort: z.string().nullable(),
    otherEndpoint: z.string(),
  }),
]);

const evidenceSchema: z.ZodType<VerdictEvidence> = z.object({
  endpoint: z.string(),
  portLabel: z.string(),
  baselineLinkState: z.enum(LINK_STATES).nullable(),
  linkState: z.enum(LINK_STATES).nullable(),
  expectedVlan: z.string().nullable(),
  vlan: z.string().nullable(),
  baselineSpeedMbps: z.number().nullable(),
  speedMbps: z.number().nullable(),
  baselineMacCount: z.number(),
  matchedMacCount: z.number().nullable(),
  macAddress: z.string().nullable(),
  miswiring: miswiringSchema.nullable(),
});

/** Returns null for missing or malformed evidence, which a project file can contain. */
export function parseEvidence(verdictEvidence: string | null): VerdictEvidence | null {
  return parseJson(evidenceSchema, verdictEvidence ?? 'null') ?? null;
}

function describePortVlan(vlan: string | null): string {
  if (vlan === null) return 'no VLAN';
  return /^\d/.test(vlan) ? `VLAN ${formatVlan(vlan)}` : `${vlan} mode`;
}

function describeMiswiring({ endpoint, portLabel, miswiring }: VerdictEvidence): string {
  const port = formatPortInSentence(portLabel);
  if (miswiring === null) return `${endpoint} is not on ${port}.`;
  const otherPort = miswiring.otherPort && formatPortInSentence(miswiring.otherPort);
  switch (miswiring.kind) {
    case 'on_other_port':
      return `${endpoint} is on ${otherPort}. Move it to ${port}.`;
    case 'swapped':
      return `${endpoint} and ${miswiring.otherEndpoint} are swapped. Exchange the cables in ${port} and ${otherPort}.`;
    case 'destination_taken': {
      const remedy = otherPort === null ? 'Unplug it' : `Move it to ${otherPort}`;
      return `${miswiring.otherEndpoint} is on ${port}. ${remedy}, then plug in ${endpoint}.`;
    }
  }
}

function describeUnconfirmedLink({ baselineMacCount, matchedMacCount }: VerdictEvidence): string {
  if (baselineMacCount === 0) return 'the old port had no MAC address to compare';
  if (matchedMacCount === null) return 'the output has no MAC table';
  return 'it shows more MAC addresses of another cable than of its own';
}

/** Names only the values that were compared. */
function describePass(evidence: VerdictEvidence): string {
  const { vlan, speedMbps } = evidence;
  const comparedValues = [
    'link up',
    `${evidence.matchedMacCount} of ${formatCount(evidence.baselineMacCount, 'MAC address', 'MAC addresses')}`,
    evidence.expectedVlan !== null && vlan !== null && describePortVlan(vlan),
    evidence.baselineSpeedMbps !== null && speedMbps !== null && formatSpeed(String(speedMbps)),
  ];
  return `${evidence.endpoint} is on ${formatPortInSentence(evidence.portLabel)}: ${comparedValues.filter(Boolean).join(', ')}.`;
}

/** Says what the output showed and, for a failing verdict, how to fix it. */
export function describeVerdict(verdict: Verdict, evidence: VerdictEvidence): string {
  const { endpoint, portLabel } = evidence;
  const port = formatStandalonePort(portLabel);
  switch (verdict) {
    case 'not_in_output':
      return `The output has no status line for ${formatPortInSentence(portLabel)}.`;
    case 'port_mismatch':
      return describeMiswiring(evidence);
    case 'baseline_link_down':
      return `${port} is ${evidence.linkState}, and the old port was ${evidence.baselineLinkState} before the move.`;
    case 'link_down':
      return evidence.linkState === 'disabled'
        ? `${port} is disabled. Enable it on the switch.`
        : `${port} has no link. Reseat the cable and check that ${endpoint} has power.`;
    case 'vlan_mismatch':
      return `${port} is in ${describePortVlan(evidence.vlan)}. Set it to ${describePortVlan(evidence.expectedVlan)}.`;
    case 'speed_downgrade':
      return `${port} runs at ${formatSpeed(String(evidence.speedMbps))}, down from ${formatSpeed(String(evidence.baselineSpeedMbps))}. Check the cable and the port’s speed setting.`;
    case 'mac_not_learned':
      return `${port} is up, but the switch has not seen ${endpoint} on it.`;
    case 'link_only':
      return `${port} is up, but ${describeUnconfirmedLink(evidence)}.`;
    case 'passed':
      return describePass(evidence);
  }
}

/** `describeVerdict` for the columns stored on a mapping. */
export function describeEvidence(verdict: Verdict, verdictEvidence: string | null): string {
  const evidence = parseEvidence(verdictEvidence);
  return evidence ? describeVerdict(verdict, evidence) : `${VERDICT_LABELS[verdict]}.`;
}
