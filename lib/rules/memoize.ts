export const MAX_MEMOIZED_RESULT_COUNT = 10_000;

/** Caches `compute` by its argument. A full cache is emptied, so its memory is bounded. */
export function memoize<Result>(compute: (text: string) => Result): (text: string) => Result {
  const entryByText = new Map<string, { result: Result }>();
  return (text) => {
    let entry = entryByText.get(text);
    if (!entry) {
      entry = { result: compute(text) };
      if (entryByText.size >= MAX_MEMOIZED_RESULT_COUNT) entryByText.clear();
      entryByText.set(text, entry);
    }
    return entry.result;
  };
}
