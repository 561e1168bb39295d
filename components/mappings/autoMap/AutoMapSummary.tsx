import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { Figure } from '@/components/ui/Figure';
import { Row } from '@/components/ui/Flex';
import { CheckRow } from '@/components/ui/forms/CheckRow';
import { InversePanel } from '@/components/ui/InversePanel';
import { Notice } from '@/components/ui/Notice';
import { SegmentBar } from '@/components/ui/SegmentBar';
import type { AutoMapDraft } from '@/hooks/mappings/useAutoMapDraft';
import { formatNumber } from '@/lib/format/numbers';
import { describeAutoMapProblems } from '@/lib/rules/autoMap/planAutoMap';

/** Says why the plan cannot be applied, and offers to apply the part that fits. */
export function AutoMapProblems({ draft }: { draft: AutoMapDraft }): ReactElement | null {
  const { plan, options, setup, changeOptions } = draft;
  const message = describeAutoMapProblems(plan, setup.targetDeviceName);
  if (message === null) return null;
  return (
    <>
      <Notice
        tone="warning"
        message={`${message} Change the options, or map those ports by hand.`}
      />
      {plan.assignments.length > 0 && (
        <Card>
          <CheckRow
            label="Map the ports that fit"
            isChecked={options.allowsPartial}
            onPress={() => changeOptions({ allowsPartial: !options.allowsPartial })}
          />
        </Card>
      )}
    </>
  );
}

/** The plan in figures, followed by its problems. */
export function AutoMapSummary({ draft }: { draft: AutoMapDraft }): ReactElement {
  const { plan, options } = draft;
  const conflictCount = plan.problems.filter(({ kind }) => kind === 'conflict').length;
  const shortfallCount = plan.problems.length - conflictCount;
  return (
    <>
      <InversePanel>
        <Row>
          <Figure label="To map" value={formatNumber(plan.assignments.length)} tone="info" />
          <Figure
            label="Conflicts"
            value={formatNumber(conflictCount)}
            tone={conflictCount > 0 ? 'warning' : 'text'}
          />
          <Figure
            label="Shortfall"
            value={formatNumber(shortfallCount)}
            tone={shortfallCount > 0 ? 'warning' : 'text'}
          />
        </Row>
        <SegmentBar
          hasLegend
          segments={[
            { label: 'to map', count: plan.assignments.length, tone: 'info' },
            { label: 'without a port', count: plan.problems.length, tone: 'warning' },
            { label: 'already mapped', count: plan.alreadyMappedCount, tone: 'accent' },
            {
              label: options.excludesRemaining ? 'not moving' : 'left unmapped',
              count: plan.remainingPorts.length,
              tone: 'neutral',
              isRemaining: true,
            },
          ]}
        />
      </InversePanel>
      <AutoMapProblems draft={draft} />
    </>
  );
}
