import type { ReactElement } from 'react';

import { useCableActions } from '@/hooks/cutover/useCableActions';
import { useOtherPortAction } from '@/hooks/cutover/useOtherPortAction';
import { formatMappingSource } from '@/lib/format/recordLabels';
import type { MappingRow } from '@/types/mappingRow';

import { ActionButtons } from './ActionButtons';

/** The cutover actions of one mapping. Null unless the cutover is active and it has a destination. */
export function MappingActionBar({ mapping }: { mapping: MappingRow }): ReactElement | null {
  const actions = useCableActions([mapping]);
  const otherPortAction = useOtherPortAction(mapping);
  if (actions.length === 0) return null;
  return (
    <ActionButtons
      actions={[...actions, otherPortAction]}
      menuTitle={formatMappingSource(mapping)}
    />
  );
}
