import { AppError } from '@/lib/errors';
import { formatCount } from '@/lib/format/numbers';
import { getSignOffBlockers } from '@/lib/queries/signOffReview';
import { parseInput, reasonSchema } from '@/lib/rules/inputSchemas';
import { getReadOnlyReason } from '@/lib/rules/projects';
import { createSignOffSchema, type SignOffInput } from '@/lib/rules/signOff';
import { listSignOffBlockers } from '@/lib/rules/signOffFindings';
import type { AuditChange, AuditValues } from '@/types/audit';

import { changeProjectFields } from './changeProjectFields';
import type { ProjectContext } from './context';
import { runProjectCommand } from './runProjectCommand';

/** Records values that have no column on the project row. */
function addAuditValues(change: AuditChange | null, values: AuditValues): AuditChange | null {
  return change && { ...change, after: { ...change.after, ...values } };
}

/** Counts the blockers again in the transaction, and records those that an override accepts. */
export function signOffProject(context: ProjectContext, input: SignOffInput): Promise<void> {
  return runProjectCommand(context, async (scope) => {
    const blockers = await getSignOffBlockers(scope.transaction, scope.project.id);
    const hasBlockers = blockers.totalCount > 0;
    const signature = parseInput(createSignOffSchema(hasBlockers), input);

    const overrideText = `, overriding ${formatCount(blockers.totalCount, 'blocker')}`;
    const change = await changeProjectFields(
      scope,
      { status: 'signed_off', signedAt: scope.now, ...signature },
      {
        action: 'sign_off',
        summary: `Signed off by ${signature.signedBy}${hasBlockers ? overrideText : ''}`,
      },
    );
    const messages = listSignOffBlockers(blockers).map((blocker) => blocker.message);
    const audit = hasBlockers ? addAuditValues(change, { blockers: messages.join('; ') }) : change;
    return { result: undefined, audit };
  });
}

/** Returns the project to the status that it had before signing. The log keeps the signature. */
export function reopenProject(context: ProjectContext, input: { reason: string }): Promise<void> {
  return runProjectCommand(
    context,
    async (scope) => {
      const { project } = scope;
      if (project.status !== 'signed_off') {
        throw new AppError('invalid_state', 'This project is not signed off.');
      }
      const status = project.cutoverStartedAt === null ? 'planning' : 'in_cutover';
      const archivedReason = getReadOnlyReason({ archived: project.archived, status });
      if (archivedReason) throw new AppError('read_only', archivedReason);
      const reason = parseInput(reasonSchema, input.reason);

      const change = await changeProjectFields(
        scope,
        { status, signedBy: null, signedAt: null, overrideReason: null },
        { action: 'reopen', summary: 'Reopened the project' },
      );
      return { result: undefined, audit: addAuditValues(change, { reason }) };
    },
    { allowsReadOnlyProject: true },
  );
}
