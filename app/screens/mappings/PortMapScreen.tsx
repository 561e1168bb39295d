import type { ReactElement } from 'react';

import { MappingSelectionBar } from '@/components/mappings/table/MappingSelectionBar';
import { PortMapBrowser } from '@/components/mappings/table/PortMapBrowser';
import { ProjectScreen } from '@/components/navigation/ProjectScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import type { HeaderAction } from '@/components/ui/ScreenHeader';
import { useLayout } from '@/components/ui/useLayout';
import { usePortMapActions } from '@/hooks/mappings/usePortMapActions';
import { usePortMapFilter } from '@/hooks/mappings/usePortMapFilter';
import { useMappingCounts } from '@/hooks/useMappingCounts';
import { useIsReadOnly } from '@/hooks/useProject';
import { useSelection } from '@/hooks/useSelection';
import { formatMappedCount } from '@/lib/format/mappingText';
import { formatCount, formatNumber } from '@/lib/format/numbers';
import { joinSummary } from '@/lib/format/recordLabels';
import { countPortsToMap, type MappingCounts } from '@/lib/rules/progress';
import type { RouteProps } from '@/types/navigation';

function summarizeCounts(counts: MappingCounts, isWide: boolean): string {
  const { total, withDestination, excluded } = counts;
  if (!isWide) return formatMappedCount(withDestination, countPortsToMap(counts));
  return joinSummary([
    formatCount(total, 'source port'),
    `${formatNumber(withDestination)} mapped`,
    excluded > 0 && `${formatNumber(excluded)} not moving`,
  ]);
}

function EmptyPortMap(): ReactElement {
  const isReadOnly = useIsReadOnly();
  const { importAction, addSwitchAction } = usePortMapActions();
  return (
    <ProjectScreen title="Port map" summary="Source to destination" helpTopicId="portMap">
      <EmptyState
        icon="ethernet"
        title="No ports yet"
        message={
          isReadOnly
            ? 'This project has no current switch.'
            : 'Import a cut sheet or the switch’s own output, or add the current switch by hand.'
        }
        actions={isReadOnly ? [] : [importAction, addSwitchAction]}
      />
    </ProjectScreen>
  );
}

export function PortMapScreen({ route }: RouteProps<'PortMap'>): ReactElement {
  const { isPhone, isWide } = useLayout();
  const isReadOnly = useIsReadOnly();
  const { data: counts } = useMappingCounts();
  const selection = useSelection();
  const { filter, setFilter, isSearching, searchAction } = usePortMapFilter(route);
  const { autoMapAction, importAction, connectRangeAction } = usePortMapActions();
  if (counts?.total === 0) return <EmptyPortMap />;

  const selectAction: HeaderAction = {
    label: 'Select ports',
    description: 'Map, unmap or move several at once',
    icon: 'checkbox-multiple-marked-outline',
    isDisabled: selection.isSelecting,
    onPress: () => selection.selectIds([]),
  };
  // On a phone the main action takes a bar of its own, so it shows only while it has work to do.
  const hasPortsToMap = counts !== undefined && counts.unmapped > counts.excluded;
  const isAutoMapPrimary = !isPhone || (hasPortsToMap && !isSearching);
  const editActions = [
    selectAction,
    ...(isAutoMapPrimary ? [] : [autoMapAction]),
    importAction,
    connectRangeAction,
  ];

  return (
    <ProjectScreen
      title="Port map"
      summary={counts && summarizeCounts(counts, isWide)}
      helpTopicId="portMap"
      actions={isReadOnly ? [searchAction] : [searchAction, ...editActions]}
      primaryAction={isAutoMapPrimary && !isReadOnly ? autoMapAction : null}
      footer={
        selection.isSelecting ? <MappingSelectionBar selection={selection} filter={filter} /> : null
      }
    >
      <PortMapBrowser
        counts={counts}
        filter={filter}
        onFilterChange={setFilter}
        isSearching={isSearching}
        selection={selection}
      />
    </ProjectScreen>
  );
}
