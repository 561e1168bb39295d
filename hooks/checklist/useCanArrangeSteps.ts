import { useIsReadOnly, useProject } from '@/hooks/useProject';

/** Returns whether steps can be reordered and deleted. */
export function useCanArrangeSteps(): boolean {
  const isReadOnly = useIsReadOnly();
  return useProject().status === 'planning' && !isReadOnly;
}
