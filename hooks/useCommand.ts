import { useMutation, useQueryClient } from '@tanstack/react-query';

import type { ProjectContext } from '@/lib/commands/context';

import { refreshQueries } from './refreshQueries';
import { useOperatorPrompt } from './useOperatorPrompt';
import { useProject } from './useProject';
import { useServices, type AppServices } from './useServices';
import { useShowError } from './useShowError';

interface CommandRunner<Input, Result> {
  /** Runs the command and shows a failure as a toast: for buttons. */
  run: (input: Input, onSuccess?: (result: Result) => void) => void;
  /** Runs the command and rejects on failure: for forms and prompts, which show it inline. */
  execute: (input: Input) => Promise<Result>;
  isPending: boolean;
}

/** Binds a write to the app's services, and marks all queries stale once it has settled. */
export function useCommand<Input = void, Result = void>(
  command: (services: AppServices, input: Input) => Promise<Result>,
): CommandRunner<Input, Result> {
  const services = useServices();
  const queryClient = useQueryClient();
  const showError = useShowError();
  const { mutateAsync, isPending } = useMutation({
    mutationFn: (input: Input) => command(services, input),
    onSettled: () => void refreshQueries(queryClient),
  });
  return {
    run: (input, onSuccess) => void mutateAsync(input).then(onSuccess, showError),
    execute: (input) => mutateAsync(input),
    isPending,
  };
}

/** Binds a write to the open project. The first write of a launch asks for the operator. */
export function useProjectCommand<Input = void, Result = void>(
  command: (context: AppServices & ProjectContext, input: Input) => Promise<Result>,
): CommandRunner<Input, Result> {
  const project = useProject();
  const { requireOperator } = useOperatorPrompt();
  return useCommand(async (services, input: Input) => {
    const operator = await requireOperator(project);
    return command({ ...services, projectId: project.id, operator }, input);
  });
}
