import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { VirtualList } from '@/components/ui/VirtualList';
import { useCanArrangeSteps } from '@/hooks/checklist/useCanArrangeSteps';
import { useStepMenu } from '@/hooks/checklist/useStepMenu';
import type { StepRow } from '@/types/checklist';

import { DragHandle, SortableSteps } from './SortableSteps';
import { StepListRow } from './StepListRow';

/** A sortable list cannot be virtualized, so a longer checklist is reordered through the menu. */
const MAX_SORTABLE_STEP_COUNT = 100;

interface StepListProps {
  /** The pages loaded so far. */
  steps: StepRow[];
  stepCount: number;
  selectedStepId?: string;
  onSelect?: (stepId: string) => void;
  onEndReached: () => void;
}

export function StepList({
  steps,
  stepCount,
  selectedStepId,
  onSelect,
  onEndReached,
}: StepListProps): ReactElement {
  const canArrangeSteps = useCanArrangeSteps();
  const showStepMenu = useStepMenu(stepCount);
  const isSortable = canArrangeSteps && stepCount <= MAX_SORTABLE_STEP_COUNT;

  function renderRow(step: StepRow): ReactElement {
    const controls = canArrangeSteps && (
      <>
        <IconButton
          isBorderless
          label={`Actions for step ${step.order}`}
          icon="dots-vertical"
          tone="secondaryText"
          onPress={() => showStepMenu(step)}
        />
        {isSortable && <DragHandle />}
      </>
    );
    return (
      <StepListRow
        step={step}
        isSelected={step.id === selectedStepId}
        controls={controls}
        onPress={onSelect}
      />
    );
  }

  if (isSortable) return <SortableSteps steps={steps} renderRow={renderRow} />;
  return (
    <VirtualList
      data={steps}
      keyExtractor={(step) => step.id}
      renderItem={({ item }) => renderRow(item)}
      onEndReached={onEndReached}
    />
  );
}
