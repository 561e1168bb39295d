import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Figure } from '@/components/ui/Figure';
import { Row } from '@/components/ui/Flex';
import { InversePanel } from '@/components/ui/InversePanel';
import { SegmentBar } from '@/components/ui/SegmentBar';
import { OUTCOME_APPEARANCE } from '@/constants/verdicts';
import { formatNumber } from '@/lib/format/numbers';
import type { ResultsByOutcome, VerdictOutcome } from '@/types/verification';

const FIGURE_OUTCOMES: readonly VerdictOutcome[] = ['passed', 'undecided', 'fault'];
const SEGMENT_OUTCOMES: readonly VerdictOutcome[] = [
  'passed',
  'accepted',
  'undecided',
  'fault',
  'not_moved',
];

interface VerdictPanelProps {
  resultsByOutcome: ResultsByOutcome;
  guidance: string;
}

export function VerdictPanel({ resultsByOutcome, guidance }: VerdictPanelProps): ReactElement {
  const segments = SEGMENT_OUTCOMES.map((outcome) => ({
    ...OUTCOME_APPEARANCE[outcome],
    count: resultsByOutcome[outcome].length,
    isRemaining: outcome === 'not_moved',
  }));
  return (
    <InversePanel>
      <Row align="flex-start">
        {FIGURE_OUTCOMES.map((outcome) => {
          const { label, tone } = OUTCOME_APPEARANCE[outcome];
          const count = resultsByOutcome[outcome].length;
          return (
            <Figure
              key={outcome}
              label={label}
              value={formatNumber(count)}
              tone={count > 0 ? tone : 'secondaryText'}
            />
          );
        })}
      </Row>
      <SegmentBar segments={segments} />
      <AppText variant="secondary" tone="text">
        {guidance}
      </AppText>
    </InversePanel>
  );
}
