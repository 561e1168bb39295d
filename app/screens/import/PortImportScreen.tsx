import { Activity, type ReactElement } from 'react';

import { ColumnsStep } from '@/components/import/ColumnsStep';
import { FileStep } from '@/components/import/FileStep';
import { RowsStep } from '@/components/import/RowsStep';
import { SummaryStep } from '@/components/import/SummaryStep';
import { useShowToast } from '@/components/ui/toastStore';
import { useImportSteps } from '@/hooks/import/useImportSteps';
import { describeImportResult } from '@/lib/format/importText';
import { createImportRequest } from '@/lib/import/importRequest';
import type { RouteProps } from '@/types/navigation';
import type { ImportChoices, ImportReport, ImportRequest } from '@/types/portImport';

export function PortImportScreen({ navigation }: RouteProps<'Import'>): ReactElement {
  const showToast = useShowToast();
  const [step, setStep] = useImportSteps();
  if (step.name === 'summary') {
    return (
      <SummaryStep
        request={step.request}
        report={step.report}
        onRestart={() => setStep({ name: 'file' })}
      />
    );
  }

  function changeChoices(changes: Partial<ImportChoices>): void {
    if (step.name === 'file') return;
    const { source, choices } = step.request;
    setStep({ ...step, request: { source, choices: { ...choices, ...changes } } });
  }

  function showResult(request: ImportRequest, report: ImportReport): void {
    setStep({ name: 'summary', request, report });
    // An import continues after the user has left the screen.
    if (!navigation.isFocused()) {
      showToast({ message: describeImportResult(request.source, report) });
    }
  }

  return (
    <>
      {/* Hidden rather than unmounted, so that typed text is still there after going back. */}
      <Activity mode={step.name === 'file' ? 'visible' : 'hidden'}>
        <FileStep
          onSource={(source) => setStep({ name: 'columns', request: createImportRequest(source) })}
        />
      </Activity>
      {step.name === 'columns' && (
        <ColumnsStep
          request={step.request}
          onChange={changeChoices}
          onContinue={() => setStep({ ...step, name: 'rows' })}
        />
      )}
      {step.name === 'rows' && (
        <RowsStep
          request={step.request}
          onChange={changeChoices}
          onImported={(report) => showResult(step.request, report)}
        />
      )}
    </>
  );
}
