import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Divider } from '@/components/ui/Divider';
import { Column, Row } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { VERDICT_LABELS } from '@/constants/labels';
import { VERDICT_APPEARANCE } from '@/constants/verdictAppearance';
import { describeVerdict } from '@/lib/rules/verdictEvidence';
import { FAILING_VERDICTS, type MappingState, type Verdict } from '@/types/entities';
import type { VerdictEvidence } from '@/types/verification';

import { EvidenceTable } from './EvidenceTable';

interface VerdictSummaryProps {
  state: MappingState;
  verdict: Verdict;
  evidence: VerdictEvidence | null;
}

/** A verdict in words, above the values that it compared. */
export function VerdictSummary({ state, verdict, evidence }: VerdictSummaryProps): ReactElement {
  return (
    <Column gap="md">
      <Row>
        <Badge label={VERDICT_LABELS[verdict]} {...VERDICT_APPEARANCE[verdict]} />
      </Row>
      {evidence && <AppText>{describeVerdict(verdict, evidence)}</AppText>}
      {state === 'verified' && FAILING_VERDICTS.includes(verdict) && (
        <Notice
          tone="warning"
          message="This cable is marked verified, but the switch shows a fault. Fix it and check again."
        />
      )}
      {evidence && (
        <>
          <Divider />
          <EvidenceTable evidence={evidence} />
        </>
      )}
    </Column>
  );
}
