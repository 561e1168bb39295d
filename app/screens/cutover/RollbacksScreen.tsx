import { useState, type ReactElement } from 'react';

import { RollbackList } from '@/components/cutover/RollbackList';
import { ProjectScreen } from '@/components/navigation/ProjectScreen';
import { SegmentedControl } from '@/components/ui/forms/ChoiceField';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { FixedBody } from '@/components/ui/ScreenBody';
import { useProjectQuery } from '@/hooks/useProjectQuery';
import { formatNumber } from '@/lib/format/numbers';
import { getRollbackCounts } from '@/lib/queries/rollbacks';
import type { RollbackKind } from '@/types/entities';

export function RollbacksScreen(): ReactElement {
  const [kind, setKind] = useState<RollbackKind>('physical');
  const countsQuery = useProjectQuery(['rollbackCounts'], getRollbackCounts);
  return (
    <ProjectScreen title="Rollbacks" summary="Newest first" helpTopicId="cutover">
      <QueryBoundary query={countsQuery}>
        {(counts) => (
          <FixedBody isNarrow>
            <SegmentedControl<RollbackKind>
              label="Kind"
              options={[
                { value: 'physical', label: `Rollbacks ${formatNumber(counts.physical)}` },
                { value: 'correction', label: `Corrections ${formatNumber(counts.correction)}` },
              ]}
              value={kind}
              onChange={setKind}
            />
            <RollbackList key={kind} kind={kind} />
          </FixedBody>
        )}
      </QueryBoundary>
    </ProjectScreen>
  );
}
