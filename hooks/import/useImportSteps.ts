import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import type { ImportReport, ImportRequest } from '@/types/portImport';

export type ImportStep =
  | { name: 'file' }
  | { name: 'columns' | 'rows'; request: ImportRequest }
  | { name: 'summary'; request: ImportRequest; report: ImportReport };

function getPreviousStep(step: ImportStep): ImportStep | null {
  if (step.name === 'rows') return { name: 'columns', request: step.request };
  return step.name === 'columns' ? { name: 'file' } : null;
}

/** Holds the current step. Going back, by button or by gesture, returns to the step before it. */
export function useImportSteps(): [ImportStep, (step: ImportStep) => void] {
  const navigation = useNavigation();
  const [step, setStep] = useState<ImportStep>({ name: 'file' });
  const previousStep = getPreviousStep(step);

  usePreventRemove(previousStep !== null, ({ data: { action } }) => {
    const isGoingBack = action.type === 'GO_BACK' || action.type === 'POP';
    if (previousStep && isGoingBack) setStep(previousStep);
    else navigation.dispatch(action);
  });

  return [step, setStep];
}
