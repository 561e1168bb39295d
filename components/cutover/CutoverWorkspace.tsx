import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Column, Row } from '@/components/ui/Flex';
import { SegmentedControl } from '@/components/ui/forms/ChoiceField';
import { FixedBody } from '@/components/ui/ScreenBody';
import { useLayout } from '@/components/ui/useLayout';
import { SPACING } from '@/constants/dimensions';
import { useCableCursor } from '@/hooks/cutover/useCableCursor';
import { useCutoverLayout } from '@/hooks/cutover/useCutoverLayout';
import { useKeepAwake } from '@/hooks/cutover/useKeepAwake';
import { useMappingCounts } from '@/hooks/useMappingCounts';
import { formatNumber } from '@/lib/format/numbers';
import type { CableCursor } from '@/lib/queries/cutoverCables';
import type { ProjectRoutes } from '@/types/navigation';

import { BackOutWarning } from './BackOutWarning';
import { CutoverStatusPanel } from './CutoverStatusPanel';
import { DueStepCard } from './DueStepCard';
import { InlineResult, InlineResultProvider } from './InlineResult';
import { MovePane } from './MovePane';
import { QueuePane } from './QueuePane';
import { StepsPane } from './StepsPane';

const SIDE_PANE_WIDTH = 360;

type PaneName = 'move' | 'verify' | 'steps';

interface PaneLayoutProps {
  cursor: CableCursor;
  onCursorChange: (cursor: CableCursor) => void;
}

function PaneTabs(props: {
  value: PaneName;
  onChange: (paneName: PaneName) => void;
}): ReactElement {
  const counts = useMappingCounts().data;
  return (
    <SegmentedControl
      label="Cutover view"
      options={[
        { value: 'move', label: counts ? `Move ${formatNumber(counts.mapped)}` : 'Move' },
        {
          value: 'verify',
          label: counts ? `Verify ${formatNumber(counts.moved + counts.failed)}` : 'Verify',
          swatchTone: counts?.failed ? 'danger' : undefined,
        },
        { value: 'steps', label: 'Steps' },
      ]}
      {...props}
    />
  );
}

function TabbedPanes({ cursor, onCursorChange }: PaneLayoutProps): ReactElement {
  const { arrangement } = useCutoverLayout();
  const [paneName, setPaneName] = useState<PaneName>('move');
  const [previousCursor, setPreviousCursor] = useState(cursor);
  if (cursor !== previousCursor) {
    setPreviousCursor(cursor);
    // An exact cursor is a cable that the user scanned or tapped.
    if (cursor.isExact) setPaneName('move');
  }

  const paneHeader = (
    <>
      <BackOutWarning />
      <PaneTabs value={paneName} onChange={setPaneName} />
      {paneName === 'move' && <DueStepCard />}
    </>
  );
  const pane =
    paneName === 'move' ? (
      <MovePane cursor={cursor} onCursorChange={onCursorChange} />
    ) : (
      <Column isFlexible>
        {paneName === 'verify' ? (
          <QueuePane onCablePress={(mappingId) => onCursorChange({ mappingId, isExact: true })} />
        ) : (
          <StepsPane />
        )}
        <InlineResult isSpaceReserved />
      </Column>
    );

  if (arrangement === 'tabsAbove') {
    return (
      <Column isFlexible gap="sm">
        <CutoverStatusPanel />
        {paneHeader}
        {pane}
      </Column>
    );
  }
  return (
    <Row isFlexible gap="md" align="stretch">
      {pane}
      <ScrollView style={styles.sideColumn}>
        <Column gap="sm">
          {paneHeader}
          <CutoverStatusPanel isVertical />
        </Column>
      </ScrollView>
    </Row>
  );
}

/** All panes at once: the lists beside the cable, or under it in portrait. */
function TiledPanes({ cursor, onCursorChange }: PaneLayoutProps): ReactElement {
  const { isWide } = useLayout();
  return (
    <>
      <CutoverStatusPanel />
      {!isWide && <BackOutWarning />}
      <View style={[styles.panes, isWide && styles.widePanes]}>
        <MovePane cursor={cursor} onCursorChange={onCursorChange} />
        <View style={isWide ? styles.sideLists : styles.bottomLists}>
          {isWide && <BackOutWarning />}
          <QueuePane onCablePress={(mappingId) => onCursorChange({ mappingId, isExact: true })} />
          <View style={isWide ? styles.sideSteps : styles.bottomSteps}>
            <StepsPane />
          </View>
        </View>
      </View>
    </>
  );
}

/** The cutover in progress. */
export function CutoverWorkspace({ params }: { params: ProjectRoutes['Cutover'] }): ReactElement {
  const { arrangement } = useCutoverLayout();
  const [cursor, setCursor] = useCableCursor(params);
  useKeepAwake();
  const PaneLayout = arrangement === 'tiled' ? TiledPanes : TabbedPanes;
  return (
    <InlineResultProvider>
      <FixedBody>
        <PaneLayout cursor={cursor} onCursorChange={setCursor} />
      </FixedBody>
    </InlineResultProvider>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, gap: SPACING.md },
  widePanes: { flexDirection: 'row' },
  sideLists: { width: SIDE_PANE_WIDTH, gap: SPACING.md },
  sideSteps: { flex: 1.3 },
  bottomLists: { flexDirection: 'row', height: '34%', gap: SPACING.md },
  sideColumn: { flexGrow: 0, width: 270 },
  bottomSteps: { flex: 1 },
});
