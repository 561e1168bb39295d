import type { UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';

import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { formatChainStatus } from '@/lib/format/auditText';
import { verifyAuditChain } from '@/lib/queries/auditChainStatus';
import type { AuditChainStatus } from '@/types/audit';

import { useProjectQuery } from '../useProjectQuery';
import { useServices } from '../useServices';

/** Verifies the chain once the screen has painted. Each mount verifies again, under its own key. */
export function useChainStatus(): UseQueryResult<AuditChainStatus> {
  const { crypto } = useServices();
  const query = useProjectQuery(
    ['auditChainStatus', useId()],
    (database, projectId) => verifyAuditChain(database, crypto, projectId),
    { isDeferred: true },
  );
  useAnnouncement(query.data && formatChainStatus(query.data));

  return query;
}
