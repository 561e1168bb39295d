import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { VERDICT_APPEARANCE } from '@/constants/verdicts';
import { useStoredVerdict } from '@/hooks/verification/useStoredVerdict';
import { describeEvidence } from '@/lib/rules/verdictEvidence';
import { FAILING_VERDICTS } from '@/types/entities';

/** The fault that the last switch check found on a mapping, with its remedy. */
export function FaultNotice({ mappingId }: { mappingId: string }): ReactElement | null {
  const mapping = useStoredVerdict(mappingId);
  if (!mapping?.verdict || !FAILING_VERDICTS.includes(mapping.verdict)) return null;
  return (
    <Notice
      tone="danger"
      icon={VERDICT_APPEARANCE[mapping.verdict].icon}
      message={describeEvidence(mapping.verdict, mapping.verdictEvidence)}
    />
  );
}
