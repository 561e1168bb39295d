import { useIsFocused } from '@react-navigation/native';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { createPdf, type CreatedPdf } from '@/lib/commands/pdf/createPdf';
import { delay } from '@/lib/delay';
import { CanceledError } from '@/lib/errors';
import type { PdfContent, PdfKind, PdfProgress } from '@/types/report';

import { usePreference } from '../usePreferences';
import { useProject } from '../useProject';
import { useServices } from '../useServices';

export type PdfJobState =
  | { status: 'running'; progress: PdfProgress }
  | { status: 'failed'; error: Error }
  | { status: 'ready'; kind: PdfKind; pdf: CreatedPdf };

export interface PdfJob {
  /** Null until a job is started. */
  state: PdfJobState | null;
  startJob: (content: PdfContent) => void;
  retryJob: () => void;
  /** Cancels a running job, or discards the result of a finished one. */
  clearJob: () => void;
}

/**
 * Creates one PDF at a time. The job is a query: a write or another paper size replaces a finished
 * PDF, and leaving the screen cancels a running one before a write can fall between its reads.
 */
export function usePdfJob(): PdfJob {
  const services = useServices();
  const projectId = useProject().id;
  const paperSize = usePreference('paperSize');
  const [content, setContent] = useState<PdfContent | null>(null);
  const [attemptCount, setAttemptCount] = useState(0);
  const [progress, setProgress] = useState<PdfProgress>({ stage: 'reading' });
  const request = useIsFocused() && content ? { ...content, paperSize } : null;

  async function showProgress(nextProgress: PdfProgress, signal: AbortSignal): Promise<void> {
    if (signal.aborted) throw new CanceledError();
    setProgress(nextProgress);
    await delay(0);
  }

  const { data, error, isFetching } = useQuery({
    queryKey: [projectId, 'pdf', request, attemptCount],
    queryFn: request
      ? ({ signal }) =>
          createPdf(
            { ...services, projectId, onProgress: (next) => showProgress(next, signal) },
            request,
          )
      : skipToken,
  });

  function getState(): PdfJobState | null {
    if (!request) return null;
    if (error && !isFetching) return { status: 'failed', error };
    if (data && !isFetching) return { status: 'ready', kind: request.kind, pdf: data };
    return { status: 'running', progress };
  }

  function retryJob(): void {
    setAttemptCount(attemptCount + 1);
  }

  function startJob(nextContent: PdfContent): void {
    setContent(nextContent);
    retryJob();
  }

  return {
    state: getState(),
    startJob,
    retryJob,
    clearJob: () => setContent(null),
  };
}
