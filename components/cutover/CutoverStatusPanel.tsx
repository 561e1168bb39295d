import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { MappingProgressBar } from '@/components/mappings/MappingProgressBar';
import { Figure } from '@/components/ui/Figure';
import { Column, Row } from '@/components/ui/Flex';
import { InversePanel } from '@/components/ui/InversePanel';
import { SPACING } from '@/constants/dimensions';
import { useChecklistExcerpt } from '@/hooks/checklist/useChecklistExcerpt';
import { useCutoverLayout } from '@/hooks/cutover/useCutoverLayout';
import { useMappingCounts } from '@/hooks/useMappingCounts';
import { formatNumber } from '@/lib/format/numbers';
import { countCablesAtDestination } from '@/lib/rules/mappingTransitions';
import { sumMappingCounts } from '@/lib/rules/progress';

import { ElapsedFigure } from './ElapsedFigure';
import { FinishFigure } from './FinishFigure';

/** On a smaller tablet in landscape, the faceplates need the legend's height. */
const LEGEND_MIN_WINDOW_HEIGHT = 810;
const ZERO_COUNTS = sumMappingCounts([]);

interface CountFigureProps {
  label: string;
  /** Undefined while loading, as is `total`. */
  count: number | undefined;
  total: number | undefined;
}

function CountFigure({ label, count, total }: CountFigureProps): ReactElement {
  if (count === undefined || total === undefined) {
    return <Figure label={label} value="–" tone="secondaryText" />;
  }
  return <Figure label={label} value={formatNumber(count)} caption={`of ${formatNumber(total)}`} />;
}

/** `isVertical` fills a narrow column beside the content. */
export function CutoverStatusPanel({ isVertical }: { isVertical?: boolean }): ReactElement {
  const { arrangement } = useCutoverLayout();
  const { height } = useWindowDimensions();
  const counts = useMappingCounts().data;
  const checklist = useChecklistExcerpt().data;
  const isNarrow = arrangement === 'tabsAbove' || isVertical;
  const hasLegend = !isNarrow && height >= LEGEND_MIN_WINDOW_HEIGHT;
  const FigureGroup = isVertical ? Column : Row;

  const secondFigure =
    checklist?.stepCount === 0 ? (
      <CountFigure
        label="Moved"
        count={counts && countCablesAtDestination(counts)}
        total={counts?.withDestination}
      />
    ) : (
      <CountFigure label="Steps done" count={checklist?.doneCount} total={checklist?.stepCount} />
    );
  return (
    <InversePanel style={[!hasLegend && styles.compact, isVertical && styles.vertical]}>
      <FigureGroup isFlexible={isVertical}>
        <CountFigure label="Verified" count={counts?.verified} total={counts?.withDestination} />
        {!isNarrow && secondFigure}
        <ElapsedFigure />
        <FinishFigure />
      </FigureGroup>
      <MappingProgressBar counts={counts ?? ZERO_COUNTS} hasLegend={hasLegend} />
    </InversePanel>
  );
}

const styles = StyleSheet.create({
  compact: { gap: SPACING.sm, padding: SPACING.md },
  vertical: { minHeight: 232 },
});
