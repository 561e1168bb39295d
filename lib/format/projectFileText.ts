import type { ProjectFile } from '@/lib/import/projectFile/readProjectFile';
import type { HistoryRelation } from '@/lib/rules/projectFile/historyRelation';

import { formatChainStatus } from './auditText';
import { formatDateTime } from './dates';
import { formatCount } from './numbers';

interface ImportConfirmation {
  title: string;
  message: string;
  confirmLabel: string;
}

/** Returns what to ask before storing the file; null for a new project with an intact history. */
export function describeImportConfirmation(
  projectFile: ProjectFile,
  relation: HistoryRelation,
): ImportConfirmation | null {
  const { project, exportedAt } = projectFile.manifest;
  if (relation.kind === 'file_ahead') {
    return {
      title: `Update ${project.name}?`,
      message: `This file, saved ${formatDateTime(exportedAt)}, continues the history on this device with ${formatCount(relation.addedEntryCount, 'newer change')}. Its history is intact.`,
      confirmLabel: 'Update project',
    };
  }
  if (projectFile.brokenAtSeq === null) return null;
  return {
    title: formatChainStatus(projectFile),
    message: `The history of ${project.name} was changed outside Patchover. You can still work on it; History and every report will carry this warning.`,
    confirmLabel: 'Open anyway',
  };
}
