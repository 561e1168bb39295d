import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { useDialogs } from '@/components/ui/dialogs/useDialogs';
import { Row } from '@/components/ui/Flex';
import { useCableActions } from '@/hooks/cutover/useCableActions';
import { useOpenSection } from '@/hooks/useOpenSection';
import { useProjectQuery } from '@/hooks/useProjectQuery';
import { listStepCables } from '@/lib/queries/stepMappings';
import type { StepRow } from '@/types/checklist';

/** Acts on all cables of a step at once, or opens the first one to move in Cutover. */
export function StepCableActions({ step }: { step: StepRow }): ReactElement {
  const dialogs = useDialogs();
  const openSection = useOpenSection();
  const { data: cables = [] } = useProjectQuery(['stepCables', step.id], (database, projectId) =>
    listStepCables(database, projectId, step.id),
  );
  const actions = useCableActions(cables);
  const nextCable = cables.find((cable) => cable.state === 'mapped');
  return (
    <Row isWrapping>
      <Button
        isFlexible
        label="Mark all"
        icon="playlist-check"
        isDisabled={actions.length === 0}
        onPress={() =>
          dialogs.showMenu({ title: 'All cables of this step', message: step.title, actions })
        }
      />
      {nextCable && (
        <Button
          isFlexible
          label="Next cable"
          icon="lightning-bolt"
          onPress={() => openSection('Cutover', { mappingId: nextCable.id })}
        />
      )}
    </Row>
  );
}
