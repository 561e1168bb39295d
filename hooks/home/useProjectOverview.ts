import type { UseQueryResult } from '@tanstack/react-query';

import { getProjectOverview } from '@/lib/queries/projectOverview';
import type { ProjectOverview } from '@/types/projectOverview';

import { useProjectQuery } from '../useProjectQuery';

export function useProjectOverview(isEnabled = true): UseQueryResult<ProjectOverview> {
  return useProjectQuery(['projectOverview'], getProjectOverview, { isEnabled });
}
