import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { VERDICT_LABELS } from '@/constants/labels';
import { VERDICT_APPEARANCE } from '@/constants/verdicts';
import { useStoredVerdict } from '@/hooks/verification/useStoredVerdict';
import { formatDateTime } from '@/lib/format/dates';
import { joinSummary } from '@/lib/format/recordLabels';
import { describeEvidence, parseEvidence } from '@/lib/rules/verdictEvidence';
import { FAILING_VERDICTS } from '@/types/entities';

import { VerdictSummary } from './VerdictSummary';

/** The last verdict applied to a mapping. Renders nothing without one. */
export function MappingEvidence({ mappingId }: { mappingId: string }): ReactElement | null {
  const mapping = useStoredVerdict(mappingId);
  if (!mapping?.verdict) return null;

  const checkedAt = mapping.verdictAt && formatDateTime(mapping.verdictAt);
  return (
    <Card title={joinSummary(['Switch check', checkedAt])} layout="padded">
      {mapping.state === 'verified' && FAILING_VERDICTS.includes(mapping.verdict) && (
        <Notice
          tone="warning"
          message="This cable is marked verified, but the switch showed a fault."
        />
      )}
      <VerdictSummary
        description={describeEvidence(mapping.verdict, mapping.verdictEvidence)}
        badge={{ label: VERDICT_LABELS[mapping.verdict], ...VERDICT_APPEARANCE[mapping.verdict] }}
        evidence={parseEvidence(mapping.verdictEvidence)}
      />
    </Card>
  );
}
