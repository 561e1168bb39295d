import type { ReactElement } from 'react';

import { FindingList } from '@/components/comparison/FindingList';
import { ProjectScreen } from '@/components/navigation/ProjectScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { useComparisonQueries } from '@/hooks/comparison/useComparison';
import { useAddDevice } from '@/hooks/devices/useAddDevice';
import { useImportAction } from '@/hooks/import/useImportAction';
import { formatCount } from '@/lib/format/numbers';
import { joinSummary } from '@/lib/format/recordLabels';
import { describeReviewCount, SECTION_PURPOSES } from '@/lib/format/sectionSummaries';
import { countFindingsToReview } from '@/lib/rules/comparison';
import type { Comparison } from '@/types/comparison';

/** "3 to review · 1 note" */
function describeFindings(comparison: Comparison): string {
  const reviewCount = countFindingsToReview(comparison);
  const noteCount = comparison.findings.length - reviewCount;
  return joinSummary([
    describeReviewCount(reviewCount),
    noteCount > 0 && formatCount(noteCount, 'note'),
  ]);
}

export function ComparisonScreen(): ReactElement {
  const { sidesQuery, comparisonQuery } = useComparisonQueries();
  const comparison = comparisonQuery.data;
  const addAction = useAddDevice();
  const importAction = useImportAction();

  return (
    <ProjectScreen
      title="Comparison"
      summary={comparison ? describeFindings(comparison) : SECTION_PURPOSES.Comparison}
      helpTopicId="comparison"
    >
      <QueryBoundary query={sidesQuery}>
        {(sides) =>
          sides.current.switches.length + sides.target.switches.length === 0 ? (
            <EmptyState
              icon="compare-horizontal"
              title="Nothing to compare yet"
              message="Add the current and target switches to check ports, VLANs, speeds and capacity."
              actions={addAction ? [importAction, addAction] : []}
            />
          ) : (
            <FindingList sides={sides} query={comparisonQuery} />
          )
        }
      </QueryBoundary>
    </ProjectScreen>
  );
}
