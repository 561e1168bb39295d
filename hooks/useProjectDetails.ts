import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getProject } from '@/lib/queries/projects';
import type { Project, ProjectDetails } from '@/types/entities';

import { useServices } from './useServices';

function omitAuditHead({ auditHeadSeq, auditHeadHash, ...details }: Project): ProjectDetails {
  return details;
}

/** Reads a project. The result keeps its identity across writes that only extend the audit chain. */
export function useProjectDetails(projectId: string): UseQueryResult<ProjectDetails> {
  const { database } = useServices();
  return useQuery({
    queryKey: [projectId, 'project'],
    queryFn: () => getProject(database, projectId),
    select: omitAuditHead,
  });
}
