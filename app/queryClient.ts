import { QueryClient } from '@tanstack/react-query';

/** A pending mutation whose screen has closed is checked again at this interval, so 0 would spin. */
const MUTATION_GC_TIME_MS = 1000;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Data changes only through commands, which invalidate it. Dropping unused results at once
      // means that a form never opens with the values from before a write.
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 },
      mutations: { networkMode: 'always', gcTime: MUTATION_GC_TIME_MS },
    },
  });
}
