import { useRef } from 'react';

import { useProjectCommand } from '@/hooks/useCommand';
import { useShowPrefixedError } from '@/hooks/useShowError';
import { importPorts } from '@/lib/commands/importPorts';
import type { ImportStage, ImportStageListener } from '@/types/importStage';
import type { ImportReport, ImportRequest } from '@/types/portImport';

import { useImportStage } from './useImportStage';

interface ImportJob {
  isPending: boolean;
  /** Null unless a large import is running. */
  stage: ImportStage | null;
  startImport: () => void;
  /** Rolls the import back before its next stage. */
  cancelImport: () => void;
}

export function useImportJob(
  request: ImportRequest,
  onImported: (report: ImportReport) => void,
): ImportJob {
  const { stage, startTracking } = useImportStage(request.source);
  const showError = useShowPrefixedError();
  const abortController = useRef<AbortController>(null);
  const command = useProjectCommand((context, onStage: ImportStageListener) =>
    importPorts(context, request, onStage),
  );

  function startImport(): void {
    abortController.current = new AbortController();
    command
      .execute(startTracking(abortController.current.signal))
      .then(onImported, (error: unknown) => showError(error, 'Nothing was imported.'));
  }

  return {
    isPending: command.isPending,
    stage: command.isPending ? stage : null,
    startImport,
    cancelImport: () => abortController.current?.abort(),
  };
}
