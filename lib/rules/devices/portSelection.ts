/** Adds to `selectedIds` every port from the one selected last up to `endPortId`. */
export function extendPortSelection(
  orderedPortIds: readonly string[],
  selectedIds: ReadonlySet<string>,
  endPortId: string,
): string[] {
  const startIndex = orderedPortIds.indexOf([...selectedIds].at(-1) ?? endPortId);
  const endIndex = orderedPortIds.indexOf(endPortId);
  const range = orderedPortIds.slice(
    Math.min(startIndex, endIndex),
    Math.max(startIndex, endIndex) + 1,
  );
  return [...selectedIds, ...range];
}
