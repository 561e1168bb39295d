import { AppError } from '@/lib/errors';
import { getIssue } from '@/lib/queries/issues';
import { getLabeledRecord } from '@/lib/queries/recordLabels';
import { diffValues } from '@/lib/rules/auditValues';
import { parseInput } from '@/lib/rules/inputSchemas';
import {
  getDowngradedAt,
  getIssueTarget,
  issueInputSchema,
  type IssueInput,
} from '@/lib/rules/issues';
import type { AuditChange, AuditRecord, AuditValues } from '@/types/audit';
import type { Issue, IssueStatus, IssueTarget } from '@/types/entities';

import type { CommandScope, ProjectContext } from './context';
import { insertPhotoRows, runPhotoCommand, type PhotoContext } from './photoFiles';
import { runProjectCommand } from './runProjectCommand';

type TargetColumns = Pick<Issue, 'targetType' | 'targetId' | 'targetLabel'>;

async function getTargetColumns(
  { transaction, project }: CommandScope,
  target: IssueTarget | null,
): Promise<TargetColumns> {
  if (!target) return { targetType: 'none', targetId: null, targetLabel: null };
  const reference = { entity: target.targetType, id: target.targetId };
  const { label } = await getLabeledRecord(transaction, project.id, reference);
  return { ...target, targetLabel: label };
}

async function writeIssue({ transaction }: CommandScope, issue: Issue): Promise<void> {
  const { id, projectId, ...columns } = issue;
  await transaction
    .updateTable('issues')
    .set(columns)
    .where('projectId', '=', projectId)
    .where('id', '=', id)
    .execute();
}

/** Lists the linked record too, so that the entry appears in its history. */
function getAuditSubject(issue: Issue): Pick<AuditChange, 'entity' | 'entityId' | 'records'> {
  const records: AuditRecord[] = [{ entity: 'issue', id: issue.id, label: issue.title }];
  const target = getIssueTarget(issue);
  if (target && issue.targetLabel !== null) {
    records.push({ entity: target.targetType, id: target.targetId, label: issue.targetLabel });
  }
  return { entity: 'issue', entityId: issue.id, records };
}

function getAuditValues({ title, description, severity, targetLabel }: Issue): AuditValues {
  return { title, description, severity, linkedTo: targetLabel };
}

function getPhotoAuditValues(photoCount: number): AuditValues {
  return photoCount > 0 ? { photosAdded: photoCount } : {};
}

/** Stores the issue together with its photos, or nothing. */
export async function createIssue(context: PhotoContext, input: IssueInput): Promise<Issue> {
  const { target, photoUris, ...fields } = parseInput(issueInputSchema, input);
  return runPhotoCommand(context, photoUris, async (scope, files) => {
    const issue: Issue = {
      id: scope.createId(),
      projectId: scope.project.id,
      ...fields,
      ...(await getTargetColumns(scope, target)),
      status: 'open',
      createdAt: scope.now,
      resolvedAt: null,
      downgradedAt: null,
    };
    await scope.transaction.insertInto('issues').values(issue).execute();
    await insertPhotoRows(scope, { ownerType: 'issue', ownerId: issue.id }, files);
    return {
      result: issue,
      audit: {
        ...getAuditSubject(issue),
        action: 'create',
        summary: `Added the issue “${issue.title}”`,
        after: { ...getAuditValues(issue), ...getPhotoAuditValues(files.length) },
      },
    };
  });
}

export async function updateIssue(
  context: PhotoContext,
  { issueId, ...input }: IssueInput & { issueId: string },
): Promise<Issue> {
  const { target, photoUris, ...fields } = parseInput(issueInputSchema, input);
  return runPhotoCommand(context, photoUris, async (scope, files) => {
    const storedIssue = await getIssue(scope.transaction, scope.project.id, issueId);
    // An unchanged link keeps its columns, which preserves the label of a deleted target.
    const isTargetChanged = (target?.targetId ?? null) !== storedIssue.targetId;
    const issue: Issue = {
      ...storedIssue,
      ...fields,
      ...(isTargetChanged && (await getTargetColumns(scope, target))),
      downgradedAt: getDowngradedAt(storedIssue, fields.severity, scope.now),
    };
    const changes = diffValues(getAuditValues(storedIssue), getAuditValues(issue));
    if (!changes && !isTargetChanged && files.length === 0) return { result: issue, audit: null };

    await writeIssue(scope, issue);
    await insertPhotoRows(scope, { ownerType: 'issue', ownerId: issueId }, files);
    return {
      result: issue,
      audit: {
        ...getAuditSubject(issue),
        action: 'update',
        summary: `Edited the issue “${issue.title}”`,
        before: changes?.before,
        after: { ...changes?.after, ...getPhotoAuditValues(files.length) },
      },
    };
  });
}

/** Resolves or reopens an issue. Issues are never deleted. */
export function setIssueStatus(
  context: ProjectContext,
  { issueId, status }: { issueId: string; status: IssueStatus },
): Promise<void> {
  return runProjectCommand(context, async (scope) => {
    const issue = await getIssue(scope.transaction, scope.project.id, issueId);
    if (issue.status === status) {
      throw new AppError('invalid_state', `This issue is already ${status}.`);
    }
    const isResolved = status === 'resolved';
    await writeIssue(scope, { ...issue, status, resolvedAt: isResolved ? scope.now : null });
    return {
      result: undefined,
      audit: {
        ...getAuditSubject(issue),
        action: isResolved ? 'resolve' : 'reopen',
        summary: `${isResolved ? 'Resolved' : 'Reopened'} the issue “${issue.title}”`,
        before: { status: issue.status },
        after: { status },
      },
    };
  });
}
