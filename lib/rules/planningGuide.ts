import type { ScreenLink } from '@/types/navigation';
import type { ProjectOverview } from '@/types/projectOverview';

export interface PlanningTask {
  title: string;
  description: string;
  /** The label of the button that starts the task. */
  actionLabel: string;
  link: ScreenLink;
  isDone: boolean;
}

/** Lists what a planner does before the cutover, in order. */
export function listPlanningTasks(overview: ProjectOverview): PlanningTask[] {
  return [
    {
      title: 'Bring in the current switch',
      description: 'Import a cut sheet or the switch’s own output, or add it by hand.',
      actionLabel: 'Import',
      link: { screen: 'Import' },
      isDone: overview.currentSwitchCount > 0,
    },
    {
      title: 'Add the target switch',
      description: 'Choose its model, and the ports are filled in for you.',
      actionLabel: 'Add target switch',
      link: { screen: 'DeviceEditor', params: { defaults: { type: 'switch', role: 'target' } } },
      isDone: overview.targetSwitchCount > 0,
    },
    {
      title: 'Map the ports',
      description: 'Auto-map gives every cable its new port in one go.',
      actionLabel: 'Auto-map',
      link: { screen: 'AutoMap' },
      isDone: overview.mappingCounts.withDestination > 0,
    },
    {
      title: 'Build the checklist',
      description: 'Start from the standard steps, and generate one for each group of cables.',
      actionLabel: 'Build checklist',
      link: { screen: 'Checklist' },
      isDone: overview.stepCount > 0,
    },
  ];
}
