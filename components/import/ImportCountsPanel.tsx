import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Figure } from '@/components/ui/Figure';
import { Row } from '@/components/ui/Flex';
import { InversePanel } from '@/components/ui/InversePanel';
import { SegmentBar } from '@/components/ui/SegmentBar';
import { countImportedRows, listImportEffects } from '@/lib/format/importText';
import { formatNumber } from '@/lib/format/numbers';
import { joinSummary } from '@/lib/format/recordLabels';
import type { ImportReport } from '@/types/portImport';

interface ImportCountsPanelProps {
  report: ImportReport;
  isImported?: boolean;
  /** Replaces the bar's legend with what the import adds and changes. */
  listsEffects?: boolean;
}

export function ImportCountsPanel({
  report,
  isImported,
  listsEffects,
}: ImportCountsPanelProps): ReactElement {
  const { created, updated, unchanged, skipped, error } = report.rowCounts;
  const importedCount = countImportedRows(report);
  return (
    <InversePanel>
      <Row>
        <Figure
          label={isImported ? 'Imported' : 'Ready'}
          value={formatNumber(importedCount)}
          tone={importedCount > 0 ? 'success' : undefined}
        />
        <Figure
          label={isImported ? 'Rejected' : 'With errors'}
          value={formatNumber(error)}
          tone={error > 0 ? 'danger' : undefined}
        />
        <Figure label="New devices" value={formatNumber(report.createdDevices.length)} />
      </Row>
      <SegmentBar
        hasLegend={!listsEffects}
        segments={[
          { label: 'new', count: created, tone: 'success' },
          { label: 'updated', count: updated, tone: 'info' },
          { label: 'skipped', count: unchanged + skipped, tone: 'neutral' },
          { label: 'with errors', count: error, tone: 'danger' },
        ]}
      />
      {listsEffects && (
        <AppText variant="secondary">
          {joinSummary(listImportEffects(report).map((effect) => effect.title))}
        </AppText>
      )}
    </InversePanel>
  );
}
