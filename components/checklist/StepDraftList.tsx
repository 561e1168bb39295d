import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { VirtualList } from '@/components/ui/VirtualList';
import { formatCount, formatRowNumber } from '@/lib/format/numbers';
import { joinSummary } from '@/lib/format/recordLabels';
import type { StepDraft } from '@/types/checklist';

export function StepDraftList({ drafts }: { drafts: readonly StepDraft[] }): ReactElement {
  const cableCount = drafts.reduce((sum, draft) => sum + draft.mappingIds.length, 0);
  return (
    <VirtualList
      title={joinSummary(['Preview', formatCount(cableCount, 'cable')])}
      data={drafts}
      renderItem={({ item, index }) => (
        <ListRow
          isMultiline
          title={item.title}
          leading={<AppText variant="secondary">{formatRowNumber(index + 1)}</AppText>}
          trailing={
            <AppText variant="secondary">{formatCount(item.mappingIds.length, 'cable')}</AppText>
          }
        />
      )}
    />
  );
}
