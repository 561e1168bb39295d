import type { ReactElement } from 'react';

import { StepForm } from '@/components/checklist/StepForm';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { useProjectCommand } from '@/hooks/useCommand';
import { useProjectQuery } from '@/hooks/useProjectQuery';
import { createStep, updateStep } from '@/lib/commands/steps';
import { getStep } from '@/lib/queries/steps';
import type { RouteProps } from '@/types/navigation';

function NewStepEditor(): ReactElement {
  const command = useProjectCommand(createStep);
  return <StepForm step={null} onSubmit={command.execute} />;
}

function ExistingStepEditor({ stepId }: { stepId: string }): ReactElement {
  const command = useProjectCommand(updateStep);
  const query = useProjectQuery(['stepEditor', stepId], (database, projectId) =>
    getStep(database, projectId, stepId),
  );
  return (
    <QueryScreen title="Edit step" query={query}>
      {(step) => (
        <StepForm step={step} onSubmit={(input) => command.execute({ ...input, stepId })} />
      )}
    </QueryScreen>
  );
}

export function StepEditorScreen({ route }: RouteProps<'StepEditor'>): ReactElement {
  return route.params ? <ExistingStepEditor stepId={route.params.stepId} /> : <NewStepEditor />;
}
