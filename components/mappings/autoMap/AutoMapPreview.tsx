import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Figure } from '@/components/ui/Figure';
import { Row } from '@/components/ui/Flex';
import { CheckRow } from '@/components/ui/forms/CheckRow';
import { InversePanel } from '@/components/ui/InversePanel';
import { Notice } from '@/components/ui/Notice';
import { SegmentBar } from '@/components/ui/SegmentBar';
import { VirtualList } from '@/components/ui/VirtualList';
import type { AutoMapDraft } from '@/hooks/mappings/useAutoMapDraft';
import { formatNumber } from '@/lib/format/numbers';
import {
  describeAutoMapProblems,
  type AutoMapAssignment,
  type AutoMapProblem,
} from '@/lib/rules/autoMap/planAutoMap';

import { PortPairRow } from '../PortPairRow';

/** The plan in figures, with the choice to go ahead when some ports do not fit. */
export function AutoMapSummary({ draft }: { draft: AutoMapDraft }): ReactElement {
  const { plan, options, setup, changeOptions } = draft;
  const conflictCount = plan.problems.filter(({ kind }) => kind === 'conflict').length;
  const shortfallCount = plan.problems.length - conflictCount;
  const problemMessage = describeAutoMapProblems(plan, setup.targetDeviceName);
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
      {problemMessage !== null && (
        <Notice
          tone="warning"
          message={`${problemMessage} Change the options, or map those ports by hand.`}
        />
      )}
      {problemMessage !== null && plan.assignments.length > 0 && (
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

/** Every source with its destination, the problems first. */
export function AutoMapPairList({ draft: { plan, setup } }: { draft: AutoMapDraft }): ReactElement {
  const items = [...plan.problems, ...plan.assignments];
  if (items.length === 0) {
    return (
      <EmptyState
        icon="check-all"
        title="Nothing to map"
        message="None of these ports is waiting for a destination. Auto-map never changes an existing mapping."
      />
    );
  }

  function renderPair(item: AutoMapAssignment | AutoMapProblem): ReactElement {
    const { deviceName, label, isUplink } = item.source;
    const from = {
      deviceName: setup.sourceDeviceNames.length > 1 ? deviceName : null,
      portLabel: label,
    };
    if ('message' in item) return <PortPairRow from={from} to={null} problem={item.message} />;
    return (
      <PortPairRow
        from={from}
        to={{ portLabel: item.target.label }}
        note={isUplink ? 'Uplink' : item.source.description}
      />
    );
  }

  return (
    <VirtualList
      title="Preview"
      data={items}
      keyExtractor={({ source }) => source.mappingId}
      renderItem={({ item }) => renderPair(item)}
    />
  );
}
