import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/ui/Flex';
import { SegmentedControl, type ChoiceOption } from '@/components/ui/forms/ChoiceField';
import { Notice } from '@/components/ui/Notice';
import { useLayout } from '@/components/ui/useLayout';
import { DETAIL_PANE_WIDTH } from '@/constants/dimensions';
import { useBackOutEstimate } from '@/hooks/cutover/useBackOutEstimate';
import { useCutoverLayout } from '@/hooks/cutover/useCutoverLayout';

type PaneName = 'cable' | 'list';

const PANE_OPTIONS: readonly ChoiceOption<PaneName>[] = [
  { value: 'cable', label: 'Next cable' },
  { value: 'list', label: 'All cables' },
];

function EstimateNotice(): ReactElement | null {
  const estimate = useBackOutEstimate();
  return (
    estimate && (
      <Notice
        tone={estimate.isOverrun ? 'warning' : 'info'}
        icon="timer-outline"
        message={estimate.message}
      />
    )
  );
}

interface BackOutWorkspaceProps {
  cablePane: ReactElement;
  listPane: ReactElement;
}

/** Shows one pane at a time in a narrow window, and both where they fit. */
export function BackOutWorkspace({ cablePane, listPane }: BackOutWorkspaceProps): ReactElement {
  const { isWide } = useLayout();
  const { arrangement } = useCutoverLayout();
  const [paneName, setPaneName] = useState<PaneName>('cable');
  if (arrangement === 'tabsAbove') {
    return (
      <Column isFlexible gap="sm">
        <EstimateNotice />
        <SegmentedControl
          label="Back-out view"
          options={PANE_OPTIONS}
          value={paneName}
          onChange={setPaneName}
        />
        {paneName === 'cable' ? cablePane : listPane}
      </Column>
    );
  }
  if (isWide || arrangement === 'tabsBeside') {
    return (
      <Row isFlexible gap="md" align="stretch">
        {cablePane}
        <Column gap="md" style={styles.sidePane}>
          <EstimateNotice />
          {listPane}
        </Column>
      </Row>
    );
  }
  return (
    <>
      <EstimateNotice />
      {cablePane}
      <Column style={styles.bottomPane}>{listPane}</Column>
    </>
  );
}

const styles = StyleSheet.create({
  sidePane: { width: DETAIL_PANE_WIDTH, maxWidth: '42%' },
  bottomPane: { height: '37%' },
});
