import type { SectionName } from '@/constants/sections';
import { describeSections, SECTION_PURPOSES } from '@/lib/format/sectionSummaries';
import { getSignOffBlockers } from '@/lib/queries/signOffReview';
import { countFindingsToReview } from '@/lib/rules/comparison';

import { useComparison } from './comparison/useComparison';
import { useProjectOverview } from './home/useProjectOverview';
import { useNow } from './useNow';
import { useProject } from './useProject';
import { useProjectQuery } from './useProjectQuery';

/** Returns the drawer's descriptions. They are read only while `isVisible`. */
export function useSectionSummaries(isVisible: boolean): Record<SectionName, string> {
  const project = useProject();
  const now = useNow();
  const overview = useProjectOverview(isVisible).data;
  const comparison = useComparison(isVisible).data;
  const blockers = useProjectQuery(['drawerBlockers'], getSignOffBlockers, {
    isDeferred: true,
    isEnabled: isVisible,
  }).data;
  if (!overview) return SECTION_PURPOSES;

  const reviewCount = comparison && countFindingsToReview(comparison);
  return describeSections({
    project,
    overview,
    reviewCount,
    blockerCount: blockers?.totalCount,
    now,
  });
}
