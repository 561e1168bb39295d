import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingState } from '@/components/ui/LoadingState';
import { useCloseScreen } from '@/components/ui/useCloseScreen';
import { useImportPreview } from '@/hooks/import/useImportPreview';
import { useProjectCommand } from '@/hooks/useCommand';
import { importPorts } from '@/lib/commands/importPorts';
import { getUserMessage } from '@/lib/errors';
import { countImportedRows } from '@/lib/format/importText';
import { formatCount } from '@/lib/format/numbers';
import type { ChoiceEditorProps, ImportReport } from '@/types/portImport';

import { ImportProgress } from './ImportProgress';
import { RowsPreview } from './RowsPreview';
import { StepScreen } from './StepScreen';

/** Below this size, a progress message would only flash. */
const LARGE_SOURCE_ROW_COUNT = 500;

function NothingToImport({ message }: { message: string }): ReactElement {
  const closeScreen = useCloseScreen();
  return (
    <EmptyState
      icon="file-alert-outline"
      tone="warning"
      title="Nothing can be imported"
      message={message}
      actions={[{ label: 'Go back', icon: 'arrow-left', onPress: closeScreen }]}
    />
  );
}

interface RowsStepProps extends ChoiceEditorProps {
  onImported: (report: ImportReport) => void;
}

export function RowsStep({ request, onChange, onImported }: RowsStepProps): ReactElement {
  const { source } = request;
  const { data: report, error, isFetching } = useImportPreview(request);
  const command = useProjectCommand(importPorts);
  const readyCount = report ? countImportedRows(report) : 0;
  const readyText = formatCount(readyCount, source.kind === 'csv' ? 'row' : 'port');
  const isLarge =
    (source.kind === 'csv' ? source.rows : source.output.ports).length >= LARGE_SOURCE_ROW_COUNT;

  function renderBody(): ReactElement {
    if (error) return <NothingToImport message={getUserMessage(error)} />;
    if (!report) {
      return isLarge ? (
        <ImportProgress title="Checking rows" message="Nothing is saved yet." />
      ) : (
        <LoadingState />
      );
    }
    if (report.rows.length === 0) {
      return <NothingToImport message="This output lists no physical port." />;
    }
    if (isLarge && command.isPending) {
      return (
        <ImportProgress
          title={`Importing ${readyText}`}
          message="They are saved together or not at all."
        />
      );
    }
    return <RowsPreview request={request} report={report} onChange={onChange} />;
  }

  return (
    <StepScreen
      title="Check rows"
      summary={`${source.name} · step 3 of 3`}
      primaryAction={{
        label: readyCount > 0 ? `Import ${readyText}` : 'Import',
        icon: 'tray-arrow-down',
        isDisabled: readyCount === 0 || isFetching,
        isLoading: command.isPending,
        onPress: () => command.run(request, onImported),
      }}
    >
      {renderBody()}
    </StepScreen>
  );
}
