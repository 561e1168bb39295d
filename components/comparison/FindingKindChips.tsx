import type { ReactElement } from 'react';

import { Chip, ChipRow } from '@/components/ui/Chip';
import { FINDING_SEVERITY_APPEARANCE } from '@/constants/appearance';
import { FINDING_KIND_LABELS } from '@/constants/labels';
import { formatNumber } from '@/lib/format/numbers';
import { groupBy } from '@/lib/rules/groupBy';
import type { Finding, FindingKind } from '@/types/comparison';

interface FindingKindChipsProps {
  findings: readonly Finding[];
  selectedKind: FindingKind | null;
  onSelect: (kind: FindingKind | null) => void;
}

/** Renders nothing unless there are several kinds to choose between. */
export function FindingKindChips({
  findings,
  selectedKind,
  onSelect,
}: FindingKindChipsProps): ReactElement | null {
  const findingsByKind = groupBy(findings, (finding) => finding.kind);
  if (findingsByKind.size < 2) return null;
  return (
    <ChipRow>
      <Chip
        label={`All ${formatNumber(findings.length)}`}
        isSelected={selectedKind === null}
        onPress={() => onSelect(null)}
      />
      {Array.from(findingsByKind, ([kind, group]) => (
        <Chip
          key={kind}
          label={`${FINDING_KIND_LABELS[kind]} ${formatNumber(group.length)}`}
          swatchTone={FINDING_SEVERITY_APPEARANCE[group[0].severity].tone}
          isSelected={kind === selectedKind}
          onPress={() => onSelect(kind)}
        />
      ))}
    </ChipRow>
  );
}
