import { formatCount } from '@/lib/format/numbers';
import type { ScreenLink } from '@/types/navigation';

export interface ReadinessCounts {
  /** Ports in use that are neither mapped nor marked Not moving. */
  undecidedCount: number;
  stepCount: number;
  /** Cables that no step links. */
  unlinkedCount: number;
  /** Cables whose source port has no recorded link state. */
  missingBaselineCount: number;
}

/** Advice before the cutover starts. None of it blocks the start. */
export interface ReadinessCheck {
  isReady: boolean;
  title: string;
  detail: string;
  link: ScreenLink;
}

function checkPortMap({ undecidedCount }: ReadinessCounts): ReadinessCheck {
  if (undecidedCount === 0) {
    return {
      isReady: true,
      title: 'The port map is complete',
      detail: 'Every port in use has a destination or is not moving.',
      link: { screen: 'PortMap' },
    };
  }
  return {
    isReady: false,
    title: `${formatCount(undecidedCount, 'port')} in use without a destination`,
    detail: 'Map each one, or mark it as not moving.',
    link: { screen: 'PortMap', params: { stateFilter: 'undecided' } },
  };
}

function checkSteps({ stepCount, unlinkedCount }: ReadinessCounts): ReadinessCheck {
  const link: ScreenLink = { screen: 'Checklist' };
  if (stepCount === 0) {
    return {
      isReady: false,
      title: 'No checklist',
      detail: 'Without one, the cables come in port order.',
      link,
    };
  }
  if (unlinkedCount > 0) {
    const title = `${formatCount(unlinkedCount, 'cable')} in no step`;
    return { isReady: false, title, detail: 'Such cables come after the last step.', link };
  }
  return {
    isReady: true,
    title: 'Every cable is in a step',
    detail: 'The order of the steps is locked once you start.',
    link,
  };
}

function checkBaseline({ missingBaselineCount }: ReadinessCounts): ReadinessCheck {
  const isReady = missingBaselineCount === 0;
  return {
    isReady,
    title: isReady
      ? 'Link states are recorded'
      : `${formatCount(missingBaselineCount, 'cable')} without a baseline`,
    detail: isReady
      ? 'Import newer output if devices were added or moved since.'
      : 'Import the output of the current switches, to check the target against it.',
    link: { screen: 'Import' },
  };
}

export function listReadinessChecks(counts: ReadinessCounts): ReadinessCheck[] {
  return [checkPortMap(counts), checkSteps(counts), checkBaseline(counts)];
}
