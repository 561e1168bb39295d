/** Caches `compute` by its argument for as long as the returned function lives. */
export function memoize<Result>(compute: (text: string) => Result): (text: string) => Result {
  const entryByText = new Map<string, { result: Result }>();
  return (text) => {
    let entry = entryByText.get(text);
    if (!entry) {
      entry = { result: compute(text) };
      entryByText.set(text, entry);
    }
    return entry.result;
  };
}
