import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { STEP_STATE_APPEARANCE, type Appearance } from '@/constants/appearance';
import { STEP_STATE_LABELS } from '@/constants/labels';
import type { StepRow } from '@/types/checklist';

export function getStepStatus({ state, isFlagged }: StepRow): Appearance & { label: string } {
  if (isFlagged) return { label: 'Done, check again', tone: 'danger', icon: 'flag-outline' };
  return { label: STEP_STATE_LABELS[state], ...STEP_STATE_APPEARANCE[state] };
}

export function StepStateBadge({ step }: { step: StepRow }): ReactElement {
  return <Badge {...getStepStatus(step)} />;
}

export function StepStateIcon({ step }: { step: StepRow }): ReactElement {
  const { icon, tone } = getStepStatus(step);
  return <Icon name={icon} tone={tone} />;
}
