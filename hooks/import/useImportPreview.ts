import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useId } from 'react';

import type { QueryState } from '@/components/ui/QueryBoundary';
import { useProject } from '@/hooks/useProject';
import { useServices } from '@/hooks/useServices';
import { previewImport } from '@/lib/queries/importPlan';
import type { ImportStage } from '@/types/importStage';
import type { ImportReport, ImportRequest } from '@/types/portImport';

import { useImportStage } from './useImportStage';

interface ImportPreview extends QueryState<ImportReport> {
  isFetching: boolean;
  /** Null unless a large source is being planned. */
  stage: ImportStage | null;
}

/** Plans the import again whenever a choice changes. The source must not change while mounted. */
export function useImportPreview(request: ImportRequest): ImportPreview {
  const { database } = useServices();
  const projectId = useProject().id;
  const { stage, startTracking } = useImportStage(request.source);
  // The source is too large to serialize into the key.
  const sourceId = useId();
  const { data, error, refetch, isFetching } = useQuery({
    queryKey: [projectId, 'importPreview', sourceId, request.choices],
    queryFn: ({ signal }) => previewImport(database, projectId, request, startTracking(signal)),
    placeholderData: keepPreviousData,
    // The only write while it is shown is the import itself, after which it is discarded.
    staleTime: 'static',
    gcTime: 0,
    structuralSharing: false,
  });
  return { data, error, refetch, isFetching, stage: isFetching ? stage : null };
}
