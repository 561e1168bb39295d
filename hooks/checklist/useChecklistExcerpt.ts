import type { UseQueryResult } from '@tanstack/react-query';

import { useProjectQuery } from '@/hooks/useProjectQuery';
import { getChecklistExcerpt, type ChecklistExcerpt } from '@/lib/queries/steps';

export function useChecklistExcerpt(): UseQueryResult<ChecklistExcerpt> {
  return useProjectQuery(['checklistExcerpt'], getChecklistExcerpt);
}
