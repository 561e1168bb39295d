import type { UseQueryResult } from '@tanstack/react-query';

import {
  getSignOffBlockers,
  getSignOffReview,
  type SignOffReview,
} from '@/lib/queries/signOffReview';
import type { SignOffBlockers } from '@/lib/rules/signOffFindings';

import { useProjectQuery } from '../useProjectQuery';
import { useServices } from '../useServices';

/** Has its own key, so that it never waits for a deferred query of Home or the drawer. */
export function useSigningBlockers(): UseQueryResult<SignOffBlockers> {
  return useProjectQuery(['signingBlockers'], getSignOffBlockers);
}

export function useSignOffReview(): UseQueryResult<SignOffReview> {
  const { crypto } = useServices();
  return useProjectQuery(
    ['signOffReview'],
    (database, projectId) => getSignOffReview(database, crypto, projectId),
    { isDeferred: true },
  );
}
