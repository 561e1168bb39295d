/** The preview and the command compute the same plan. */

import { formatCount, formatNumber } from '@/lib/format/numbers';
import { formatPortReference, formatStandalonePort } from '@/lib/format/recordLabels';
import type { AutoMapPorts, AutoMapSource, AutoMapTarget } from '@/types/autoMap';

import { groupBy } from '../groupBy';
import { groupPortsByMember } from '../portLayout';
import type { AutoMapOptions, AutoMapSources } from './autoMapOptions';
import { createTargetFinder, type PositionedSource } from './targetFinder';

export interface AutoMapAssignment {
  source: AutoMapSource;
  target: AutoMapTarget;
}

export interface AutoMapProblem {
  source: AutoMapSource;
  /** A `conflict` has a counterpart that is taken or faulty; a `shortfall` has none. */
  kind: 'conflict' | 'shortfall';
  message: string;
}

export interface AutoMapPlan {
  assignments: AutoMapAssignment[];
  problems: AutoMapProblem[];
  /** The ports in scope that keep the destination they have. */
  alreadyMappedCount: number;
  /** The unmapped ports outside the scope that are not yet marked Not moving. */
  remainingPorts: AutoMapSource[];
}

export function formatAutoMapSource({ deviceName, label }: AutoMapSource): string {
  return formatPortReference(deviceName, label);
}

/** Only a selection includes ports that are marked Not moving. */
function createScopePredicate(sources: AutoMapSources): (port: AutoMapSource) => boolean {
  if (sources.scope !== 'selection') {
    return (port) => !port.isExcluded && (sources.scope === 'all' || port.isInUse);
  }
  const mappingIds = new Set(sources.mappingIds);
  return (port) => mappingIds.has(port.mappingId);
}

function listPositionedSources(sourcePorts: readonly AutoMapSource[]): PositionedSource[] {
  return [...groupBy(sourcePorts, (port) => port.deviceName).values()]
    .flatMap((devicePorts) => groupPortsByMember(devicePorts))
    .flatMap((member) =>
      member.ports.map(({ port, position }) => ({ port, position, memberIndex: member.index })),
    );
}

function describeShortfall(source: AutoMapSource, method: AutoMapOptions['method']): string {
  if (source.isUplink) return 'No free uplink';
  return method === 'same_position' ? 'No port at this position' : 'No free port left';
}

export function planAutoMap(
  { sourcePorts, targetPorts }: AutoMapPorts,
  options: AutoMapOptions,
): AutoMapPlan {
  const isInScope = createScopePredicate(options.sources);
  const candidates = listPositionedSources(sourcePorts).filter(
    ({ port }) => port.state === 'unmapped' && isInScope(port),
  );
  const findTarget = createTargetFinder(targetPorts, candidates[0]?.memberIndex ?? 0, options);
  const sourceByTarget = new Map<AutoMapTarget, AutoMapSource>();
  const assignments: AutoMapAssignment[] = [];
  const problems: AutoMapProblem[] = [];

  function describeConflict(target: AutoMapTarget): string | null {
    const { mappedFrom, isFaulty } = target;
    const earlierSource = sourceByTarget.get(target);
    if (earlierSource) return `goes to ${formatAutoMapSource(earlierSource)}`;
    if (mappedFrom !== null) return `is already mapped from ${mappedFrom}`;
    return isFaulty ? 'is marked faulty' : null;
  }

  for (const candidate of candidates) {
    const source = candidate.port;
    const target = findTarget(candidate);
    const conflict = target && describeConflict(target);
    if (!target) {
      problems.push({
        source,
        kind: 'shortfall',
        message: describeShortfall(source, options.method),
      });
    } else if (conflict) {
      const message = `${formatStandalonePort(target.label)} ${conflict}`;
      problems.push({ source, kind: 'conflict', message });
    } else {
      sourceByTarget.set(target, source);
      assignments.push({ source, target });
    }
  }

  return {
    assignments,
    problems,
    alreadyMappedCount: sourcePorts.filter(isInScope).length - candidates.length,
    remainingPorts: sourcePorts.filter(
      (port) => port.state === 'unmapped' && !port.isExcluded && !isInScope(port),
    ),
  };
}

/** Says how many ports the plan leaves without a destination, or returns null if all fit. */
export function describeAutoMapProblems(
  { assignments, problems }: AutoMapPlan,
  targetDeviceName: string,
): string | null {
  if (problems.length === 0) return null;
  const portCount = formatCount(assignments.length + problems.length, 'port');
  return `${formatNumber(problems.length)} of ${portCount} cannot be mapped to ${targetDeviceName}.`;
}

/** Returns whether applying the plan is allowed and would change anything. */
export function canApplyAutoMap(plan: AutoMapPlan, options: AutoMapOptions): boolean {
  if (plan.problems.length > 0 && !options.allowsPartial) return false;
  return (
    plan.assignments.length > 0 || (options.excludesRemaining && plan.remainingPorts.length > 0)
  );
}

/** A switch entered by hand has no port in use, and would otherwise have nothing to map. */
export function suggestScope(sourcePorts: readonly AutoMapSource[]): 'in_use' | 'all' {
  return sourcePorts.some((port) => port.isInUse) ? 'in_use' : 'all';
}
