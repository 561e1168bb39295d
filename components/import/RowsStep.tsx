import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { useCloseScreen } from '@/components/ui/useCloseScreen';
import { useImportJob } from '@/hooks/import/useImportJob';
import { useImportPreview } from '@/hooks/import/useImportPreview';
import { AppError } from '@/lib/errors';
import { countImportedRows, formatImportedCount } from '@/lib/format/importText';
import { IMPORT_STAGES, PLANNING_STAGES } from '@/types/importStage';
import type { ChoiceEditorProps, ImportReport } from '@/types/portImport';
import type { Action } from '@/types/ui';

import { ImportProgress } from './ImportProgress';
import { RowsPreview } from './RowsPreview';
import { StepScreen } from './StepScreen';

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

/** The third step: what each row would do, and the import itself. */
export function RowsStep({ request, onChange, onImported }: RowsStepProps): ReactElement {
  const { source } = request;
  const preview = useImportPreview(request);
  const job = useImportJob(request, onImported);
  const readyCount = preview.data ? countImportedRows(preview.data) : 0;
  const readyText = formatImportedCount(source, readyCount);
  const importAction: Action = {
    label: readyCount > 0 ? `Import ${readyText}` : 'Import',
    icon: 'tray-arrow-down',
    isDisabled: readyCount === 0 || preview.isFetching,
    isLoading: job.isPending,
    onPress: job.startImport,
  };

  function renderBody(): ReactElement {
    if (job.stage) {
      return (
        <ImportProgress
          title={`Importing ${readyText}`}
          message="They are saved together or not at all."
          stages={IMPORT_STAGES}
          currentStage={job.stage}
          onCancel={job.cancelImport}
        />
      );
    }
    if (preview.stage) {
      return (
        <ImportProgress
          title="Checking rows"
          message="Nothing is saved yet."
          stages={PLANNING_STAGES}
          currentStage={preview.stage}
        />
      );
    }
    if (preview.error instanceof AppError) {
      return <NothingToImport message={preview.error.message} />;
    }
    if (preview.data?.rows.length === 0) {
      return <NothingToImport message="This output lists no physical port." />;
    }
    return (
      <QueryBoundary query={preview}>
        {(report) => <RowsPreview request={request} report={report} onChange={onChange} />}
      </QueryBoundary>
    );
  }

  return (
    <StepScreen
      title="Check rows"
      summary={`${source.name} · step 3 of 3`}
      primaryAction={preview.error ? null : importAction}
    >
      {renderBody()}
    </StepScreen>
  );
}
