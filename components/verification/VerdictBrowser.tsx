import { useState, type ReactElement } from 'react';

import { Chip, ChipRow } from '@/components/ui/Chip';
import { DialogCard } from '@/components/ui/dialogs/DialogCard';
import { useDialogs } from '@/components/ui/dialogs/useDialogs';
import { FixedBody } from '@/components/ui/ScreenBody';
import { SplitView } from '@/components/ui/SplitView';
import { useLayout } from '@/components/ui/useLayout';
import { VirtualList } from '@/components/ui/VirtualList';
import { OUTCOME_APPEARANCE } from '@/constants/verdicts';
import { useOpenLink } from '@/hooks/useAppNavigation';
import { formatNumber } from '@/lib/format/numbers';
import { formatMappingEnds } from '@/lib/format/recordLabels';
import {
  VERDICT_OUTCOMES,
  type ResultsByOutcome,
  type SwitchCheck,
  type VerdictOutcome,
  type VerdictResult,
} from '@/types/verification';

import { DestinationPane } from './DestinationPane';
import { OutputNotices } from './OutputNotices';
import { VerdictDetail, type VerdictDetailAction } from './VerdictDetail';
import { VerdictPanel } from './VerdictPanel';
import { VerdictRow } from './VerdictRow';

interface VerdictBrowserProps {
  check: SwitchCheck;
  resultsByOutcome: ResultsByOutcome;
  guidance: string;
  onPass: ((result: VerdictResult) => void) | null;
}

/** The results of a check, worst first, with a filter and the evidence of the selected one. */
export function VerdictBrowser(props: VerdictBrowserProps): ReactElement {
  const { check, resultsByOutcome, onPass } = props;
  const { isWide, isShort } = useLayout();
  const dialogs = useDialogs();
  const openLink = useOpenLink();
  const [chosenOutcome, setChosenOutcome] = useState<VerdictOutcome | null>(null);
  const [selectedMappingId, setSelectedMappingId] = useState<string | null>(null);

  const outcomes = VERDICT_OUTCOMES.filter((outcome) => resultsByOutcome[outcome].length > 0);
  const allResults = outcomes.flatMap((outcome) => resultsByOutcome[outcome]);
  // Passing the last undecided cable removes that filter, and the list returns to All.
  const activeOutcome = outcomes.find((outcome) => outcome === chosenOutcome);
  const results = activeOutcome ? resultsByOutcome[activeOutcome] : allResults;
  const selectedResult =
    results.find(({ mapping }) => mapping.id === selectedMappingId) ?? results[0];

  function runAction(result: VerdictResult, action: VerdictDetailAction): void {
    if (action === 'pass') onPass?.(result);
    else openLink({ screen: 'MappingDetail', params: { mappingId: result.mapping.id } });
  }

  async function showDetailDialog(result: VerdictResult): Promise<void> {
    const action = await dialogs.openDialog<VerdictDetailAction>((close) => (
      <DialogCard
        title={result.evidence.endpoint}
        message={formatMappingEnds(result.mapping)}
        cancelLabel="Close"
        onCancel={() => close(null)}
      >
        <VerdictDetail result={result} canPass={onPass !== null} onAction={close} />
      </DialogCard>
    ));
    if (action) runAction(result, action);
  }

  function selectResult(result: VerdictResult): void {
    if (isWide) setSelectedMappingId(result.mapping.id);
    else void showDetailDialog(result);
  }

  const detail = selectedResult ? (
    <DestinationPane title={selectedResult.evidence.endpoint} mapping={selectedResult.mapping}>
      <VerdictDetail
        result={selectedResult}
        canPass={onPass !== null}
        onAction={(action) => runAction(selectedResult, action)}
      />
    </DestinationPane>
  ) : null;

  return (
    <SplitView detail={detail}>
      <FixedBody>
        {!isShort && <VerdictPanel resultsByOutcome={resultsByOutcome} guidance={props.guidance} />}
        <ChipRow>
          <Chip
            label={`All ${formatNumber(allResults.length)}`}
            isSelected={!activeOutcome}
            onPress={() => setChosenOutcome(null)}
          />
          {outcomes.map((outcome) => (
            <Chip
              key={outcome}
              label={`${OUTCOME_APPEARANCE[outcome].label} ${formatNumber(resultsByOutcome[outcome].length)}`}
              swatchTone={OUTCOME_APPEARANCE[outcome].tone}
              isSelected={outcome === activeOutcome}
              onPress={() => setChosenOutcome(outcome)}
            />
          ))}
        </ChipRow>
        <VirtualList
          key={activeOutcome}
          data={results}
          keyExtractor={(result) => result.mapping.id}
          ListHeaderComponent={<OutputNotices check={check} />}
          renderItem={({ item }) => (
            <VerdictRow
              result={item}
              hasSwitchName={check.targetOutputs.length > 1}
              isSelected={isWide && item === selectedResult}
              onPress={selectResult}
            />
          )}
        />
      </FixedBody>
    </SplitView>
  );
}
