import { formatChainStatus } from '@/lib/format/auditText';
import { formatCount } from '@/lib/format/numbers';

import type { AuditHead } from '../auditChain';

/** How the history in a project file relates to the same project on this device. */
export type HistoryRelation =
  { kind: 'new_project' } | { kind: 'file_ahead'; addedEntryCount: number } | UpdateConflict;

export type UpdateConflict =
  | { kind: 'file_broken'; brokenAtSeq: number }
  | { kind: 'identical' }
  | { kind: 'file_behind'; localEntryCount: number }
  | { kind: 'diverged'; commonEntryCount: number; localEntryCount: number; fileEntryCount: number };

interface LocalHistory extends AuditHead {
  /** The hashes of the entries before the head, in order of `seq`. */
  earlierHashes: readonly string[];
}

/** The head decides, so that local work is not overwritten after its entries were deleted. */
function countCommonEntries(local: LocalHistory, fileHashes: readonly string[]): number {
  if (fileHashes[local.auditHeadSeq - 1] === local.auditHeadHash) return local.auditHeadSeq;
  const differentIndex = local.earlierHashes.findIndex((hash, index) => hash !== fileHashes[index]);
  return differentIndex < 0 ? local.earlierHashes.length : differentIndex;
}

/** `fileHashes` are those of an intact chain, in order of `seq`. */
export function compareHistories(
  local: LocalHistory,
  fileHashes: readonly string[],
): HistoryRelation {
  const commonEntryCount = countCommonEntries(local, fileHashes);
  const localEntryCount = local.auditHeadSeq - commonEntryCount;
  const fileEntryCount = fileHashes.length - commonEntryCount;

  if (localEntryCount === 0 && fileEntryCount === 0) return { kind: 'identical' };
  if (localEntryCount === 0) return { kind: 'file_ahead', addedEntryCount: fileEntryCount };
  if (fileEntryCount === 0) return { kind: 'file_behind', localEntryCount };
  return { kind: 'diverged', commonEntryCount, localEntryCount, fileEntryCount };
}

export function isUpdateConflict(relation: HistoryRelation): relation is UpdateConflict {
  return relation.kind !== 'new_project' && relation.kind !== 'file_ahead';
}

/** Explains, in the user's words, why the file does not update the local project. */
export function describeUpdateConflict(conflict: UpdateConflict): {
  title: string;
  message: string;
} {
  switch (conflict.kind) {
    case 'identical':
      return {
        title: 'Already up to date',
        message: 'This project is already on this device, with the same history as the file.',
      };
    case 'file_behind':
      return {
        title: 'This file is older',
        message: `The project on this device has ${formatCount(conflict.localEntryCount, 'change')} that the file lacks, so nothing was changed.`,
      };
    case 'diverged':
      return {
        title: 'Both copies were changed',
        message: `After entry #${conflict.commonEntryCount}, this device recorded ${formatCount(conflict.localEntryCount, 'change')} and the file ${formatCount(conflict.fileEntryCount, 'different change')}. They cannot be merged, so nothing was changed. To use the file instead, save this device’s copy as a project file, delete the project, and open the file again.`,
      };
    case 'file_broken':
      return {
        title: formatChainStatus(conflict),
        message:
          'The history in this file was altered, so it cannot update the project on this device. Nothing was changed.',
      };
  }
}
