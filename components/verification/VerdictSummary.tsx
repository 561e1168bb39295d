import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Divider } from '@/components/ui/Divider';
import { Column, Row } from '@/components/ui/Flex';
import type { Appearance } from '@/constants/appearance';
import type { VerdictEvidence } from '@/types/verification';

import { EvidenceTable } from './EvidenceTable';

interface VerdictSummaryProps {
  badge: Appearance & { label: string };
  description: string;
  evidence: VerdictEvidence | null;
}

/** A verdict in words, above the values that it compared. */
export function VerdictSummary({
  badge,
  description,
  evidence,
}: VerdictSummaryProps): ReactElement {
  return (
    <Column gap="md">
      <Row>
        <Badge {...badge} />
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
