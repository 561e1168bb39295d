import { useIsReadOnly, useProject } from '@/hooks/useProject';

/** Returns whether the open project is in cutover and writable. */
export function useIsCutoverActive(): boolean {
  const isReadOnly = useIsReadOnly();
  return useProject().status === 'in_cutover' && !isReadOnly;
}
