import { useState } from 'react';

import { delay } from '@/lib/delay';
import { CanceledError } from '@/lib/errors';
import type { ImportStage, ImportStageListener } from '@/types/importStage';
import type { ImportSource } from '@/types/portImport';

/** Below this row count, the stages would only flash. */
const MIN_PROGRESS_ROW_COUNT = 500;

interface ImportStageTracker {
  /** The stage that was last reported. Always null for a small source. */
  stage: ImportStage | null;
  /** Clears `stage` and returns the listener for one run, which `signal` cancels. */
  startTracking: (signal: AbortSignal) => ImportStageListener;
}

export function useImportStage(source: ImportSource): ImportStageTracker {
  const [stage, setStage] = useState<ImportStage | null>(null);
  const rowCount = source.kind === 'csv' ? source.rows.length : source.output.ports.length;

  function startTracking(signal: AbortSignal): ImportStageListener {
    setStage(null);
    return async (nextStage) => {
      if (rowCount < MIN_PROGRESS_ROW_COUNT) return;
      setStage(nextStage);
      // A stage blocks the thread, so its name must paint first.
      await delay(0);
      if (signal.aborted) throw new CanceledError();
    };
  }

  return { stage, startTracking };
}
