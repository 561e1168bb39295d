import { hashKey } from '@tanstack/react-query';
import { useState } from 'react';

import type { PagedProjectQuery } from './useProjectQuery';

/**
 * Tracks the row in a detail pane. A new filter replaces a row that it does not list with its
 * first one. A write never does, so that the second tap of a double tap cannot reach another record.
 * Setting null selects the first row.
 */
export function useActiveRow(
  { data: rows = [], isPlaceholderData }: PagedProjectQuery<{ id: string }>,
  filter: object,
): [string | null, (id: string | null) => void] {
  const filterHash = hashKey([filter]);
  const [activeId, setActiveId] = useState<string | null>(null);
  const [appliedFilterHash, setAppliedFilterHash] = useState(filterHash);
  const [firstRow] = rows;
  if (firstRow && !isPlaceholderData && (activeId === null || appliedFilterHash !== filterHash)) {
    setAppliedFilterHash(filterHash);
    if (!rows.some(({ id }) => id === activeId)) setActiveId(firstRow.id);
  }
  return [activeId, setActiveId];
}
