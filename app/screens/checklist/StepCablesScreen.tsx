import type { ReactElement } from 'react';

import { StepCablesEditor } from '@/components/checklist/StepCablesEditor';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { useProjectQuery } from '@/hooks/useProjectQuery';
import { listStepCables } from '@/lib/queries/stepMappings';
import { getStep } from '@/lib/queries/steps';
import type { RouteProps } from '@/types/navigation';

export function StepCablesScreen({ route }: RouteProps<'StepCables'>): ReactElement {
  const { stepId } = route.params;
  const query = useProjectQuery(['stepCablesEditor', stepId], async (database, projectId) => ({
    step: await getStep(database, projectId, stepId),
    linkedIds: (await listStepCables(database, projectId, stepId)).map((cable) => cable.id),
  }));
  return (
    <QueryScreen title="Choose cables" query={query}>
      {(data) => <StepCablesEditor {...data} />}
    </QueryScreen>
  );
}
