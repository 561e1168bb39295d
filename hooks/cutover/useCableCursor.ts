import { useState } from 'react';

import { useSessionStore } from '@/hooks/sessionStore';
import { useProject } from '@/hooks/useProject';
import type { CableCursor } from '@/lib/queries/cutoverCables';
import type { ProjectRoutes } from '@/types/navigation';

/**
 * Holds which cable Cutover shows. It starts at the cable last shown, and jumps to the cable of
 * each new `params` object.
 */
export function useCableCursor(
  params: ProjectRoutes['Cutover'],
): [CableCursor, (cursor: CableCursor) => void] {
  const projectId = useProject().id;
  const sessionStore = useSessionStore();
  const [cursor, setCursor] = useState<CableCursor>(() => {
    const { cutoverCursor } = sessionStore.getState().preferences;
    const mappingId = cutoverCursor?.projectId === projectId ? cutoverCursor.mappingId : null;
    return { mappingId, isExact: false };
  });

  const [appliedParams, setAppliedParams] = useState<typeof params>();
  if (params && params !== appliedParams) {
    setAppliedParams(params);
    setCursor({ mappingId: params.mappingId, isExact: true });
  }
  return [cursor, setCursor];
}
