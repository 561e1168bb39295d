import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { MAPPING_STATE_APPEARANCE } from '@/constants/appearance';
import { MAPPING_STATE_LABELS } from '@/constants/labels';
import type { MappingState } from '@/types/entities';

export function MappingStateBadge({ state }: { state: MappingState }): ReactElement {
  return <Badge label={MAPPING_STATE_LABELS[state]} {...MAPPING_STATE_APPEARANCE[state]} />;
}
