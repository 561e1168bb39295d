import type { ReactElement } from 'react';

import { ProjectScreen } from '@/components/navigation/ProjectScreen';
import { Button } from '@/components/ui/Button';
import { DoubleTapBlocker } from '@/components/ui/DoubleTapBlocker';
import { Row } from '@/components/ui/Flex';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import type { ScreenHeaderProps } from '@/components/ui/ScreenHeader';
import { useCloseScreen } from '@/components/ui/useCloseScreen';
import { useLayout } from '@/components/ui/useLayout';
import { useProjectQuery } from '@/hooks/useProjectQuery';
import { useVerdictActions } from '@/hooks/verification/useVerdictActions';
import { formatTime } from '@/lib/format/dates';
import { joinSummary } from '@/lib/format/recordLabels';
import { formatSwitchNames } from '@/lib/format/verdicts';
import { getVerificationPlan } from '@/lib/queries/verification';
import { groupResultsByOutcome } from '@/lib/rules/verification/verdictOutcomes';
import { calculateVerdicts } from '@/lib/rules/verification/verdicts';
import type { Action } from '@/types/ui';
import type { SwitchCheck } from '@/types/verification';

import { VerdictBrowser } from './VerdictBrowser';

interface VerdictsStepProps {
  check: SwitchCheck;
  onCheckAgain: () => void;
}

export function VerdictsStep({ check, onCheckAgain }: VerdictsStepProps): ReactElement {
  const closeScreen = useCloseScreen();
  const { isWide, isShort } = useLayout();
  // The verdicts follow the live plan, so an edit made from a result shows on return.
  const resultsQuery = useProjectQuery(['verdicts', check.readAt], async (database, projectId) =>
    calculateVerdicts(await getVerificationPlan(database, projectId), check.targetOutputs),
  );
  const results = resultsQuery.data ?? [];
  const resultsByOutcome = groupResultsByOutcome(results);
  const { applyAction, passUndecidedAction, guidance, passResult } =
    useVerdictActions(resultsByOutcome);

  const checkAgainAction: Action = { label: 'Check again', icon: 'refresh', onPress: onCheckAgain };
  const doneAction: Action = { label: 'Done', icon: 'check', onPress: closeScreen };

  function chooseActions(): [main: Action, secondary: Action | null] {
    if (applyAction) return [applyAction, checkAgainAction];
    if (resultsByOutcome.fault.length > 0) return [checkAgainAction, passUndecidedAction];
    return [passUndecidedAction ?? doneAction, checkAgainAction];
  }

  const [mainAction, secondaryAction] = chooseActions();
  const primaryAction = { ...mainAction, isDisabled: resultsQuery.isFetching };
  const headerProps: Pick<ScreenHeaderProps, 'actions' | 'primaryAction'> = {
    actions: secondaryAction ? [{ ...secondaryAction, display: 'labelled' }] : [],
    primaryAction,
  };
  const footer = (
    <Row align="stretch">
      {secondaryAction && <Button isLarge isFlexible {...secondaryAction} icon={undefined} />}
      <Button isLarge isFlexible variant="filled" {...primaryAction} />
    </Row>
  );
  const isLandscape = isWide || isShort;

  return (
    <>
      <ProjectScreen
        title="Switch check"
        summary={joinSummary([formatSwitchNames(results), `read at ${formatTime(check.readAt)}`])}
        helpTopicId="switchOutput"
        {...(isLandscape ? headerProps : { footer })}
      >
        <QueryBoundary query={resultsQuery}>
          {() => (
            <VerdictBrowser
              check={check}
              resultsByOutcome={resultsByOutcome}
              guidance={guidance}
              onPass={passResult}
            />
          )}
        </QueryBoundary>
      </ProjectScreen>
      <DoubleTapBlocker key={mainAction.label} />
    </>
  );
}
