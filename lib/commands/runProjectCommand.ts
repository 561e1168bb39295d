import { AppError } from '@/lib/errors';
import { getProject } from '@/lib/queries/projects';
import { createIdSequence } from '@/lib/rules/idSequence';
import { operatorNameSchema, parseInput } from '@/lib/rules/inputSchemas';
import { getReadOnlyReason } from '@/lib/rules/projects';
import type { AuditChange } from '@/types/audit';

import { appendAuditEntry } from './appendAuditEntry';
import type { CommandScope, ProjectContext } from './context';

export interface CommandOutcome<Result> {
  result: Result;
  /** Null only when the command wrote nothing, such as a save without a change. */
  audit: AuditChange | null;
}

interface CommandOptions {
  /** For reopen, archive and restore, which apply to a read-only project. */
  allowsReadOnlyProject?: boolean;
}

/**
 * The write path of a project: in one transaction, rejects a read-only project, runs `execute`
 * and appends the audit entry that it describes. An error rolls everything back.
 */
export function runProjectCommand<Result>(
  context: ProjectContext,
  execute: (scope: CommandScope) => Promise<CommandOutcome<Result>>,
  options: CommandOptions = {},
): Promise<Result> {
  return context.database.transaction().execute(async (transaction) => {
    const project = await getProject(transaction, context.projectId);
    const readOnlyReason = getReadOnlyReason(project);
    if (readOnlyReason && !options.allowsReadOnlyProject) {
      throw new AppError('read_only', readOnlyReason);
    }

    const scope: CommandScope = {
      transaction,
      project,
      operator: parseInput(operatorNameSchema, context.operator),
      now: context.clock.getNow().toISOString(),
      createId: createIdSequence(context.crypto.createId),
    };
    const { result, audit } = await execute(scope);
    if (audit) await appendAuditEntry(scope, context.crypto, audit);
    return result;
  });
}
