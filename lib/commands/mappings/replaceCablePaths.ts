import { insertRows } from '@/lib/database/bulkWrites';
import { belongsToProject, isInList } from '@/lib/database/predicates';
import type { CableHop } from '@/types/entities';

import type { CommandScope } from '../context';

interface CablePath {
  mappingId: string;
  hops: readonly Pick<CableHop, 'portId' | 'cableLabel'>[];
}

export async function replaceCablePaths(
  { transaction, project, createId }: CommandScope,
  paths: readonly CablePath[],
): Promise<void> {
  const mappingIds = paths.map((path) => path.mappingId);
  await transaction
    .deleteFrom('cableHops')
    .where(belongsToProject('cableHops', project.id))
    .where(isInList('mappingId', mappingIds))
    .execute();
  const rows = paths.flatMap(({ mappingId, hops }) =>
    hops.map(({ portId, cableLabel }, index) => ({
      id: createId(),
      projectId: project.id,
      mappingId,
      seq: index + 1,
      portId,
      cableLabel,
    })),
  );
  await insertRows(transaction, 'cableHops', rows);
}
