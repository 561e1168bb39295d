import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Divider';
import { Row } from '@/components/ui/Flex';
import { ScrollBody } from '@/components/ui/ScreenBody';
import { useLayout } from '@/components/ui/useLayout';
import { useOpenSection } from '@/hooks/useOpenSection';
import { createRejectedRowsCsv } from '@/lib/export/csv/rejectedRowsCsv';
import { countImportedRows, formatImportedCount } from '@/lib/format/importText';
import { isErrorRow } from '@/lib/import/rowFilters';
import type { ImportReport, ImportRequest } from '@/types/portImport';
import type { Action } from '@/types/ui';

import { CsvShareRow } from './CsvShareRow';
import { ImportCountsPanel } from './ImportCountsPanel';
import { ImportEffectsCard } from './ImportEffects';
import { ImportReportView } from './ImportReportView';
import { StepScreen } from './StepScreen';

interface SummaryProps {
  request: ImportRequest;
  report: ImportReport;
}

function RejectedRowsBody({ request: { source, choices }, report }: SummaryProps): ReactElement {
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
  const rejectedGroup = { label: 'Rejected', rows: report.rows.filter(isErrorRow) };
  return (
    <ImportReportView
      isImported
      report={report}
      shownGroup={rejectedGroup}
      listHeader={exportRow}
    />
  );
}

export function SummaryStep({
  request,
  report,
  onRestart,
}: SummaryProps & { onRestart: () => void }): ReactElement {
  const { isNarrow } = useLayout();
  const openSection = useOpenSection();
  const restartAction: Action = { label: 'Import another', icon: 'plus', onPress: onRestart };
  const portMapAction: Action = {
    label: 'Open port map',
    icon: 'ethernet',
    onPress: () => openSection('PortMap'),
  };
  const importedText = formatImportedCount(request.source, countImportedRows(report));

  return (
    <StepScreen
      title={`Imported ${importedText}`}
      summary={request.source.name}
      actions={isNarrow ? [] : [{ ...restartAction, display: 'labelled' }]}
      primaryAction={isNarrow ? null : portMapAction}
      footer={
        isNarrow ? (
          <Row align="stretch">
            <Button label={restartAction.label} onPress={onRestart} isLarge isFlexible />
            <Button
              label={portMapAction.label}
              onPress={portMapAction.onPress}
              isLarge
              isFlexible
              variant="filled"
            />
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
