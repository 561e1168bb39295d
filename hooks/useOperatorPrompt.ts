import { useDialogs } from '@/components/ui/dialogs/useDialogs';
import { CanceledError } from '@/lib/errors';
import { operatorNameSchema } from '@/lib/rules/inputSchemas';
import type { Project } from '@/types/entities';

import { useSessionStore } from './sessionStore';

type ProjectOperator = Pick<Project, 'id' | 'operatorName'>;

interface OperatorPrompt {
  /** Asks for the operator's name. Resolves to null if the user cancels. */
  promptForOperator: (project: ProjectOperator) => Promise<string | null>;
  /** Returns this launch's operator, asking once. Throws `CanceledError` if the user cancels. */
  requireOperator: (project: ProjectOperator) => Promise<string>;
}

export function useOperatorPrompt(): OperatorPrompt {
  const dialogs = useDialogs();
  const sessionStore = useSessionStore();

  function getConfirmedOperator(project: ProjectOperator): string | undefined {
    return sessionStore.getState().operatorByProjectId[project.id];
  }

  async function promptForOperator(project: ProjectOperator): Promise<string | null> {
    const operator = await dialogs.promptText({
      title: 'Who is working?',
      message: 'History records this name with every change you make.',
      fieldLabel: 'Operator',
      fieldKind: 'name',
      initialValue: getConfirmedOperator(project) ?? project.operatorName,
      schema: operatorNameSchema,
      confirmLabel: 'Continue',
    });
    if (operator !== null) sessionStore.getState().setOperator(project.id, operator);
    return operator;
  }

  async function requireOperator(project: ProjectOperator): Promise<string> {
    const operator = getConfirmedOperator(project) ?? (await promptForOperator(project));
    if (operator === null) throw new CanceledError();
    return operator;
  }

  return { promptForOperator, requireOperator };
}
