import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Divider } from '@/components/ui/Divider';
import { Column, Row } from '@/components/ui/Flex';
import { VERDICT_LABELS } from '@/constants/labels';
import { VERDICT_APPEARANCE } from '@/constants/verdicts';
import type { Verdict } from '@/types/entities';
import type { VerdictEvidence } from '@/types/verification';

import { EvidenceTable } from './EvidenceTable';

interface VerdictSummaryProps {
  verdict: Verdict;
  description: string;
  evidence: VerdictEvidence | null;
}

/** A verdict in words, above the values that it compared. */
export function VerdictSummary({
  verdict,
  description,
  evidence,
}: VerdictSummaryProps): ReactElement {
  return (
    <Column gap="md">
      <Row>
        <Badge label={VERDICT_LABELS[verdict]} {...VERDICT_APPEARANCE[verdict]} />
      </Row>
      <AppText>{description}</AppText>
      {evidence && (
        <>
          <Divider />
          <EvidenceTable evidence={evidence} />
        </>
      )}
    </Column>
  );
}
