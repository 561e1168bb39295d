import { Fragment, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { StepButtons } from '@/components/checklist/StepButtons';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Column } from '@/components/ui/Flex';
import { SPACING } from '@/constants/dimensions';
import { useAddStepActions } from '@/hooks/checklist/useAddStepActions';
import { useChecklistExcerpt } from '@/hooks/checklist/useChecklistExcerpt';
import { useCutoverLayout } from '@/hooks/cutover/useCutoverLayout';
import { useOpenLink } from '@/hooks/useAppNavigation';
import type { ChecklistExcerpt } from '@/lib/queries/steps';

import { CutoverStepRow } from './CutoverStepRow';
import { PaneBoundary } from './PaneBoundary';
import { PaneMessage } from './PaneMessage';

function NoStepsMessage(): ReactElement {
  const { menuAction } = useAddStepActions();
  return (
    <PaneMessage
      icon="format-list-checks"
      message="This cutover has no checklist, so the cables come in port order."
    >
      <Button {...menuAction} />
    </PaneMessage>
  );
}

function StepExcerpt({ steps, currentStep }: ChecklistExcerpt): ReactElement {
  const { arrangement } = useCutoverLayout();
  return (
    <>
      {/* The key resets the scroll offset, so that a new current step is in view. */}
      <ScrollView key={currentStep?.id}>
        {steps.map((step) => (
          <Fragment key={step.id}>
            <CutoverStepRow
              step={step}
              isCurrent={step.id === currentStep?.id}
              isMultiline={step.id === currentStep?.id}
            />
            <Divider />
          </Fragment>
        ))}
      </ScrollView>
      {currentStep && (
        <>
          <Divider />
          <Column style={styles.buttons}>
            <StepButtons step={currentStep} isLarge={arrangement === 'tabsAbove'} />
          </Column>
        </>
      )}
    </>
  );
}

/** The steps around the current one, and its actions. */
export function StepsPane(): ReactElement {
  const openLink = useOpenLink();
  const query = useChecklistExcerpt();
  return (
    <Card
      title="Steps"
      link={{ label: 'All steps', onPress: () => openLink({ screen: 'Checklist' }) }}
      style={styles.card}
    >
      <PaneBoundary query={query}>
        {(excerpt) => (excerpt.stepCount === 0 ? <NoStepsMessage /> : <StepExcerpt {...excerpt} />)}
      </PaneBoundary>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flex: 1 }, buttons: { padding: SPACING.md } });
