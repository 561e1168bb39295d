import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';

import { useProject } from '@/hooks/useProject';
import { useServices } from '@/hooks/useServices';
import { delay } from '@/lib/delay';
import { previewImport } from '@/lib/queries/importPlan';
import type { ImportReport, ImportRequest } from '@/types/portImport';

/** Plans the import again whenever a choice changes. The source must not change while mounted. */
export function useImportPreview(request: ImportRequest): UseQueryResult<ImportReport> {
  const { database } = useServices();
  const projectId = useProject().id;
  // The source is too large to serialize into the key.
  const sourceId = useId();
  return useQuery({
    queryKey: [projectId, 'importPreview', sourceId, request.choices],
    async queryFn({ signal }) {
      // Planning blocks the thread, so the progress message must paint first.
      await delay(0, signal);
      return previewImport(database, projectId, request);
    },
    placeholderData: keepPreviousData,
    // The only write while it is shown is the import itself, after which it is discarded.
    staleTime: 'static',
    gcTime: 0,
    structuralSharing: false,
  });
}
