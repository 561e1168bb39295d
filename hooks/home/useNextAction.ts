import { SECTIONS } from '@/constants/sections';
import { listPlanningTasks } from '@/lib/rules/planningGuide';
import { calculateProgressPercent } from '@/lib/rules/progress';
import type { ProjectOverview } from '@/types/projectOverview';
import type { Action } from '@/types/ui';

import { useOpenLink } from '../useAppNavigation';
import { useOpenSection } from '../useOpenSection';
import { useIsReadOnly, useProject } from '../useProject';
import { useStartCutover } from '../useStartCutover';

/** Returns Home's main action: the next thing to do in the project's current phase. */
export function useNextAction(overview: ProjectOverview | undefined): Action | null {
  const project = useProject();
  const isReadOnly = useIsReadOnly();
  const openLink = useOpenLink();
  const openSection = useOpenSection();
  const startCutoverAction = useStartCutover(() => openSection('Cutover'));
  if (!overview) return null;

  if (isReadOnly) {
    return {
      label: 'Open reports',
      icon: SECTIONS.Reports.icon,
      onPress: () => openSection('Reports'),
    };
  }

  if (project.status === 'in_cutover') {
    return calculateProgressPercent(overview.mappingCounts) === 100
      ? {
          label: 'Review and sign',
          icon: SECTIONS.SignOff.icon,
          onPress: () => openSection('SignOff'),
        }
      : {
          label: 'Continue cutover',
          icon: SECTIONS.Cutover.icon,
          onPress: () => openSection('Cutover'),
        };
  }

  // A checklist is optional, so the cutover can start as soon as a port is mapped.
  const nextTask = listPlanningTasks(overview).find((task) => !task.isDone);
  if (!nextTask || overview.mappingCounts.withDestination > 0) return startCutoverAction;
  return {
    label: nextTask.actionLabel,
    icon: 'arrow-right',
    onPress: () => openLink(nextTask.link),
  };
}
