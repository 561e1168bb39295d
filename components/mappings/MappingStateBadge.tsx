import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { MAPPING_STATE_APPEARANCE } from '@/constants/appearance';
import { MAPPING_STATE_LABELS } from '@/constants/labels';
import type { MappingState } from '@/types/entities';

interface MappingStateBadgeProps {
  state: MappingState;
  isExcluded?: boolean;
}

export function MappingStateBadge({ state, isExcluded }: MappingStateBadgeProps): ReactElement {
  if (isExcluded) return <Badge label="Not moving" tone="neutral" icon="cancel" />;
  return <Badge label={MAPPING_STATE_LABELS[state]} {...MAPPING_STATE_APPEARANCE[state]} />;
}
