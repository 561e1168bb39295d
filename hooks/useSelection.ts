import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { useAndroidBack } from '@/components/ui/useAndroidBack';

export interface Selection {
  /** True in selection mode, even with nothing selected. */
  isSelecting: boolean;
  selectedIds: ReadonlySet<string>;
  toggleId: (id: string) => void;
  /** Enters selection mode with exactly these ids. */
  selectIds: (ids: readonly string[]) => void;
  stopSelecting: () => void;
}

const NO_IDS: ReadonlySet<string> = new Set();

export function useSelection(): Selection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const isFocused = useIsFocused();
  const isSelecting = selectedIds !== null;

  function stopSelecting(): void {
    setSelectedIds(null);
  }
  useAndroidBack(isSelecting && isFocused, stopSelecting);

  function toggleId(id: string): void {
    setSelectedIds((currentIds) => {
      const nextIds = new Set(currentIds);
      if (!nextIds.delete(id)) nextIds.add(id);
      return nextIds;
    });
  }

  return {
    isSelecting,
    selectedIds: selectedIds ?? NO_IDS,
    toggleId,
    selectIds: (ids) => setSelectedIds(new Set(ids)),
    stopSelecting,
  };
}
