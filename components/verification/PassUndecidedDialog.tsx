import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { DialogCard } from '@/components/ui/dialogs/DialogCard';
import type { CloseDialog } from '@/components/ui/dialogs/dialogStore';
import { CheckRow } from '@/components/ui/forms/CheckRow';
import { UNDECIDED_VERDICT_ADVICE } from '@/constants/verdicts';
import { formatCount, formatNumber } from '@/lib/format/numbers';
import { getResultBadge } from '@/lib/format/verdicts';
import { groupBy } from '@/lib/rules/groupBy';
import type { Verdict } from '@/types/entities';
import type { VerdictResult } from '@/types/verification';

/** The other undecided verdicts can hide a fault, so passing them takes a deliberate tap. */
const PRESELECTED_VERDICTS: readonly Verdict[] = ['link_only', 'baseline_link_down', 'passed'];

interface PassUndecidedDialogProps {
  results: readonly VerdictResult[];
  close: CloseDialog<VerdictResult[]>;
}

export function PassUndecidedDialog({ results, close }: PassUndecidedDialogProps): ReactElement {
  const [selectedVerdicts, setSelectedVerdicts] = useState(PRESELECTED_VERDICTS);
  const selectedResults = results.filter(({ verdict }) => selectedVerdicts.includes(verdict));

  function toggleVerdict(verdict: Verdict): void {
    const otherVerdicts = selectedVerdicts.filter((selected) => selected !== verdict);
    setSelectedVerdicts(
      selectedVerdicts.includes(verdict) ? otherVerdicts : [...otherVerdicts, verdict],
    );
  }

  return (
    <DialogCard
      title="Pass undecided cables?"
      message="They are verified on your word, and the report shows what the switch said."
      onCancel={() => close(null)}
      confirmAction={{
        label: `Pass ${formatCount(selectedResults.length, 'cable')}`,
        isDisabled: selectedResults.length === 0,
        onPress: () => close(selectedResults),
      }}
    >
      <Card>
        {[...groupBy(results, (result) => result.verdict)].map(([verdict, group]) => (
          <CheckRow
            key={verdict}
            label={getResultBadge(group[0]).label}
            description={UNDECIDED_VERDICT_ADVICE[verdict]}
            trailing={<AppText variant="bodyStrong">{formatNumber(group.length)}</AppText>}
            isChecked={selectedVerdicts.includes(verdict)}
            onPress={() => toggleVerdict(verdict)}
          />
        ))}
      </Card>
    </DialogCard>
  );
}
