import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useOpenLink } from '@/hooks/useAppNavigation';
import { useProjectQuery } from '@/hooks/useProjectQuery';
import { formatDateTime } from '@/lib/format/dates';
import { joinSummary } from '@/lib/format/recordLabels';
import { listEarlierSignatures, type EarlierSignature } from '@/lib/queries/signatures';

function describeSignature({ signOff, reopening }: EarlierSignature): string {
  const overrideReason = signOff.values?.overrideReason;
  const signOffLine = joinSummary([
    signOff.at && formatDateTime(signOff.at),
    Boolean(overrideReason) && `Override: ${overrideReason}`,
  ]);
  const reopeningLine = joinSummary([
    `Reopened by ${reopening.operator}`,
    reopening.at && formatDateTime(reopening.at),
  ]);
  const reasonLine = `Reason: ${reopening.values?.reason ?? 'not recorded'}`;
  return [signOffLine, reopeningLine, reasonLine].join('\n');
}

/** Null until the project has been reopened. */
export function EarlierSignatures(): ReactElement | null {
  const openLink = useOpenLink();
  const signatures = useProjectQuery(['earlierSignatures'], listEarlierSignatures, {
    isDeferred: true,
  }).data;
  if (!signatures?.length) return null;

  return (
    <Card title="Earlier signatures">
      {signatures.map((signature) => (
        <ListRow
          key={signature.signOff.seq}
          isMultiline
          hasChevron
          stripeTone="neutral"
          title={signature.signOff.summary}
          subtitle={describeSignature(signature)}
          onPress={() =>
            openLink({ screen: 'HistoryEntry', params: { seq: signature.signOff.seq } })
          }
        />
      ))}
    </Card>
  );
}
