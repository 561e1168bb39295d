import type { ReactElement } from 'react';

import { FindingList } from '@/components/comparison/FindingList';
import { ProjectScreen } from '@/components/navigation/ProjectScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { useComparisonQueries } from '@/hooks/comparison/useComparison';
import { useIsReadOnly } from '@/hooks/useProject';
import { describeReviewCount } from '@/lib/format/sectionSummaries';
import { countFindingsToReview } from '@/lib/rules/comparison';
import type { RouteProps } from '@/types/navigation';
import type { Action } from '@/types/ui';

export function ComparisonScreen({ navigation }: RouteProps<'Comparison'>): ReactElement {
  const { sidesQuery, comparisonQuery } = useComparisonQueries();
  const comparison = comparisonQuery.data;
  const isReadOnly = useIsReadOnly();
  const startActions: Action[] = [
    { label: 'Import', icon: 'tray-arrow-down', onPress: () => navigation.navigate('Import') },
    { label: 'Add device', icon: 'plus', onPress: () => navigation.navigate('DeviceEditor', {}) },
  ];

  return (
    <ProjectScreen
      title="Comparison"
      summary={describeReviewCount(comparison && countFindingsToReview(comparison))}
      helpTopicId="comparison"
    >
      <QueryBoundary query={sidesQuery}>
        {(sides) =>
          sides.current.switches.length + sides.target.switches.length === 0 ? (
            <EmptyState
              icon="compare-horizontal"
              title="Nothing to compare yet"
              message="Add the current and target switches to check ports, VLANs, speeds and capacity."
              actions={isReadOnly ? [] : startActions}
            />
          ) : (
            <FindingList sides={sides} query={comparisonQuery} />
          )
        }
      </QueryBoundary>
    </ProjectScreen>
  );
}
