import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { AppError } from '@/lib/errors';
import type { MappingDetail } from '@/lib/queries/mappingDetail';

import { useMappingDetail } from './useMappingDetail';

interface ActiveMapping {
  activeMappingId: string | null;
  setActiveMappingId: (mappingId: string) => void;
  detailQuery: UseQueryResult<MappingDetail>;
}

/**
 * Tracks the mapping in the detail pane. It starts as the first row and stays when it leaves the
 * filtered list, so that a second tap on Mark moved never reaches another cable.
 */
export function useActiveMapping(
  firstMappingId: string | null,
  isDetailVisible: boolean,
): ActiveMapping {
  const [activeMappingId, setActiveMappingId] = useState<string | null>(null);
  const detailQuery = useMappingDetail(isDetailVisible ? activeMappingId : null);
  const isDeleted =
    detailQuery.error instanceof AppError && detailQuery.error.errorCode === 'not_found';
  if ((activeMappingId === null || isDeleted) && activeMappingId !== firstMappingId) {
    setActiveMappingId(firstMappingId);
  }
  return { activeMappingId, setActiveMappingId, detailQuery };
}
