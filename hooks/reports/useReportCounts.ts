import type { UseQueryResult } from '@tanstack/react-query';

import { getMappingCounts } from '@/lib/queries/mappingCounts';
import { getReportSectionCounts } from '@/lib/queries/reportSections';
import type { ReportSectionCounts } from '@/types/report';

import { useProjectQuery } from '../useProjectQuery';

interface ReportCounts {
  sectionCounts: ReportSectionCounts;
  /** Mappings with a destination. */
  cableCount: number;
}

export function useReportCounts(): UseQueryResult<ReportCounts> {
  return useProjectQuery(['reportCounts'], async (database, projectId) => ({
    sectionCounts: await getReportSectionCounts(database, projectId),
    cableCount: (await getMappingCounts(database, projectId)).withDestination,
  }));
}
