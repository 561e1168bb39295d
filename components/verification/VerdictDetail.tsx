import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Flex';
import { describeResult, getResultBadge } from '@/lib/format/verdicts';
import { getVerdictOutcome } from '@/lib/rules/verification/verdictOutcomes';
import type { VerdictResult } from '@/types/verification';

import { VerdictSummary } from './VerdictSummary';

interface VerdictDetailProps {
  result: VerdictResult;
  canPass: boolean;
  onAction: (action: VerdictDetailAction) => void;
}

export type VerdictDetailAction = 'open' | 'pass';

/** One result with its evidence and actions, for the detail pane or a dialog. */
export function VerdictDetail({ result, canPass, onAction }: VerdictDetailProps): ReactElement {
  return (
    <Column gap="lg">
      <VerdictSummary
        badge={getResultBadge(result)}
        evidence={result.evidence}
        description={describeResult(result)}
      />
      <Row>
        <Button isFlexible label="Open cable" icon="ethernet" onPress={() => onAction('open')} />
        {canPass && getVerdictOutcome(result) === 'undecided' && (
          <Button label="Pass" icon="check" tone="success" onPress={() => onAction('pass')} />
        )}
      </Row>
    </Column>
  );
}
