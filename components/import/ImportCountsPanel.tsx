import type { ReactElement } from 'react';

import { Figure } from '@/components/ui/Figure';
import { Row } from '@/components/ui/Flex';
import { InversePanel } from '@/components/ui/InversePanel';
import { SegmentBar } from '@/components/ui/SegmentBar';
import { countImportedRows } from '@/lib/format/importText';
import { formatNumber } from '@/lib/format/numbers';
import type { ImportReport } from '@/types/portImport';

interface ImportCountsPanelProps {
  report: ImportReport;
  isImported?: boolean;
}

export function ImportCountsPanel({ report, isImported }: ImportCountsPanelProps): ReactElement {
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
        // Before the import, the filter chips are the legend.
        hasLegend={isImported}
        segments={[
          { label: 'new', count: created, tone: 'success' },
          { label: 'updated', count: updated, tone: 'info' },
          { label: 'skipped', count: unchanged + skipped, tone: 'neutral' },
          { label: 'rejected', count: error, tone: 'danger' },
        ]}
      />
    </InversePanel>
  );
}
