import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { VirtualList } from '@/components/ui/VirtualList';
import type { AutoMapDraft } from '@/hooks/mappings/useAutoMapDraft';
import type { AutoMapAssignment, AutoMapProblem } from '@/lib/rules/autoMap/planAutoMap';

import { PortPairHeader, PortPairRow } from '../PortPairRow';

/** Every source with its destination, the problems first. */
export function AutoMapPairList({ draft: { plan, setup } }: { draft: AutoMapDraft }): ReactElement {
  const items = [...plan.problems, ...plan.assignments];
  if (items.length === 0) {
    return (
      <EmptyState
        icon="check-all"
        title="Nothing to map"
        message="None of these ports needs a destination, and existing mappings are never changed."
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
      fixedHeader={<PortPairHeader from="Source" to="Destination" note="Description" />}
      data={items}
      keyExtractor={({ source }) => source.mappingId}
      renderItem={({ item }) => renderPair(item)}
    />
  );
}
