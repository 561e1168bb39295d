import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { QueryBoundary, type QueryState } from '@/components/ui/QueryBoundary';
import { useLayout } from '@/components/ui/useLayout';
import { SPACING } from '@/constants/dimensions';
import type { Comparison, ComparisonSides, FindingKind } from '@/types/comparison';

import { CheckCards } from './CheckCards';
import { FindingKindChips } from './FindingKindChips';
import { FindingRow } from './FindingRow';
import { SidePanels } from './SidePanels';

interface FindingListProps {
  sides: ComparisonSides;
  /** The checks and findings, which load after `sides`. */
  query: QueryState<Comparison>;
}

/** The findings under the two sides and their checks, as one scrolling list. */
export function FindingList({ sides, query }: FindingListProps): ReactElement {
  const { isPhone } = useLayout();
  const [selectedKind, setSelectedKind] = useState<FindingKind | null>(null);
  const findings = query.data?.findings ?? [];
  const selectedFindings = findings.filter((finding) => finding.kind === selectedKind);
  // Fixing the last finding of the selected kind returns the list to all findings.
  const isFiltered = selectedFindings.length > 0;

  const header = (
    <Column gap="md" style={styles.header}>
      <SidePanels sides={sides} />
      <QueryBoundary query={query}>
        {(comparison) => (
          <>
            <CheckCards comparison={comparison} />
            {findings.length === 0 ? (
              <Notice
                tone="success"
                title="Nothing to review"
                message="Every port in use has a decision, and no recorded value conflicts."
              />
            ) : (
              <FindingKindChips
                findings={findings}
                selectedKind={isFiltered ? selectedKind : null}
                onSelect={setSelectedKind}
              />
            )}
          </>
        )}
      </QueryBoundary>
    </Column>
  );

  return (
    <FlashList
      data={isFiltered ? selectedFindings : findings}
      ListHeaderComponent={header}
      contentContainerStyle={isPhone ? styles.phoneContent : styles.content}
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item }) => (
        <Card style={styles.finding}>
          <FindingRow finding={item} />
        </Card>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg },
  phoneContent: { padding: SPACING.md },
  header: { paddingBottom: SPACING.md },
  finding: { marginBottom: SPACING.xs },
});
