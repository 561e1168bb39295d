import { createContext } from 'react';

import { useProvidedValue } from '@/components/ui/useProvidedValue';
import { getReadOnlyReason } from '@/lib/rules/projects';
import type { ProjectDetails } from '@/types/entities';

export const OpenProjectContext = createContext<ProjectDetails | null>(null);

export function useProject(): ProjectDetails {
  return useProvidedValue(OpenProjectContext, 'OpenProjectContext');
}

/** Returns why the open project cannot be changed, or null if it can. */
export function useReadOnlyReason(): string | null {
  return getReadOnlyReason(useProject());
}

export function useIsReadOnly(): boolean {
  return useReadOnlyReason() !== null;
}
