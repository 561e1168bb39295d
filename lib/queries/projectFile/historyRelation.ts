import type { Database } from '@/lib/database/schema';
import type { ProjectFile } from '@/lib/import/projectFile/readProjectFile';
import { compareHistories, type HistoryRelation } from '@/lib/rules/projectFile/historyRelation';

import { findProject } from '../projects';

export async function getHistoryRelation(
  database: Database,
  { manifest, brokenAtSeq, auditHashes }: ProjectFile,
): Promise<HistoryRelation> {
  const localProject = await findProject(database, manifest.project.id);
  if (!localProject) return { kind: 'new_project' };
  if (brokenAtSeq !== null) return { kind: 'file_broken', brokenAtSeq };

  const localEntries = await database
    .selectFrom('auditEntries')
    .select('hash')
    .where('projectId', '=', localProject.id)
    .where('seq', '<', localProject.auditHeadSeq)
    .orderBy('seq')
    .execute();
  const earlierHashes = localEntries.map((entry) => entry.hash);
  return compareHistories({ ...localProject, earlierHashes }, auditHashes);
}
