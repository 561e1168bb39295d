import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Divider';
import { Row } from '@/components/ui/Flex';
import { FixedBody, ScrollBody } from '@/components/ui/ScreenBody';
import { useLayout } from '@/components/ui/useLayout';
import { useOpenSection } from '@/hooks/useOpenSection';
import { createRejectedRowsCsv } from '@/lib/export/csv/rejectedRowsCsv';
import { countImportedRows } from '@/lib/format/importText';
import { formatCount } from '@/lib/format/numbers';
import { isErrorRow } from '@/lib/import/rowFilters';
import type { ImportReport, ImportRequest } from '@/types/portImport';
import type { Action } from '@/types/ui';

import { CsvShareRow } from './CsvShareRow';
import { ImportCountsPanel } from './ImportCountsPanel';
import { ImportEffectsCard } from './ImportEffectsCard';
import { PlannedRowList } from './PlannedRowList';
import { StepScreen } from './StepScreen';

interface SummaryProps {
  request: ImportRequest;
  report: ImportReport;
}

function RejectedRowsBody({ request: { source, choices }, report }: SummaryProps): ReactElement {
  const { isShort } = useLayout();
  const exportRow =
    source.kind === 'csv' ? (
      <>
        <CsvShareRow
          title="Rejected rows"
          description="Export them with their messages, to fix and import again"
          icon="file-alert-outline"
          loadDocument={() => createRejectedRowsCsv(source.rows, choices, report.rows)}
        />
        <Divider />
      </>
    ) : null;
  return (
    <FixedBody>
      {!isShort && <ImportCountsPanel isImported report={report} listsEffects />}
      <PlannedRowList rows={report.rows.filter(isErrorRow)} header={exportRow} />
    </FixedBody>
  );
}

export function SummaryStep({
  request,
  report,
  onRestart,
}: SummaryProps & { onRestart: () => void }): ReactElement {
  const { isPhone } = useLayout();
  const openSection = useOpenSection();
  const restartAction: Action = { label: 'Import another', icon: 'plus', onPress: onRestart };
  const portMapAction: Action = {
    label: 'Open port map',
    icon: 'ethernet',
    onPress: () => openSection('PortMap'),
  };
  const importedText = formatCount(
    countImportedRows(report),
    request.source.kind === 'csv' ? 'row' : 'port',
  );

  return (
    <StepScreen
      title={`Imported ${importedText}`}
      summary={request.source.name}
      actions={isPhone ? [] : [{ ...restartAction, display: 'labelled' }]}
      primaryAction={portMapAction}
      footer={
        isPhone ? (
          <Row>
            <Button {...restartAction} isLarge isFlexible />
            <Button {...portMapAction} isLarge isFlexible variant="filled" />
          </Row>
        ) : null
      }
    >
      {report.rowCounts.error > 0 ? (
        <RejectedRowsBody request={request} report={report} />
      ) : (
        <ScrollBody isNarrow>
          <ImportCountsPanel isImported report={report} />
          <ImportEffectsCard title="What changed" report={report} />
        </ScrollBody>
      )}
    </StepScreen>
  );
}
