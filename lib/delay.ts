/** Resolves after `durationMs`; with 0, after the UI has had a turn. Rejects if `signal` aborts. */
export function delay(durationMs: number, signal?: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, durationMs);
    signal?.addEventListener('abort', () => {
      clearTimeout(timer);
      reject(new Error(`Delay of ${durationMs} ms was aborted`));
    });
  });
}
