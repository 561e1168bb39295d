import { useState, type ReactElement } from 'react';

import { DeviceGroupChips } from '@/components/devices/DeviceGroupChips';
import { DeviceList } from '@/components/devices/DeviceList';
import { DevicePane } from '@/components/devices/DevicePane';
import { ProjectScreen } from '@/components/navigation/ProjectScreen';
import { EmptyState, NoResultsState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/forms/SearchField';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { FixedBody } from '@/components/ui/ScreenBody';
import { SplitView } from '@/components/ui/SplitView';
import { useAddDevice } from '@/hooks/devices/useAddDevice';
import { useDeviceGroups } from '@/hooks/devices/useDeviceGroups';
import { useDeviceSelection } from '@/hooks/devices/useDeviceSelection';
import { useImportAction } from '@/hooks/import/useImportAction';
import { usePagedProjectQuery } from '@/hooks/useProjectQuery';
import { useSessionFilter } from '@/hooks/useSessionFilter';
import { formatCount } from '@/lib/format/numbers';
import { SECTION_PURPOSES } from '@/lib/format/sectionSummaries';
import { listDevicePage } from '@/lib/queries/deviceList';
import { countDevices, type DeviceKind } from '@/lib/rules/devices/deviceGroups';

export function DevicesScreen(): ReactElement {
  const [searchText, setSearchText] = useState('');
  const [kind, setKind] = useSessionFilter<DeviceKind | null>('deviceKind', null);
  const query = usePagedProjectQuery(
    ['devicePage', searchText, kind],
    (database, projectId, page) => listDevicePage(database, projectId, { searchText, kind }, page),
  );
  const groupsQuery = useDeviceGroups();
  const selection = useDeviceSelection(query.data ?? []);
  const addAction = useAddDevice(kind);
  const importAction = useImportAction();

  function clearFilters(): void {
    setSearchText('');
    setKind(null);
  }

  if (groupsQuery.data?.length === 0) {
    return (
      <ProjectScreen title="Devices" summary={SECTION_PURPOSES.Devices} helpTopicId="devices">
        <EmptyState
          icon="dns-outline"
          title="No devices yet"
          message="Add the current switch and its replacement, or import them with their ports."
          actions={addAction ? [addAction, importAction] : []}
        />
      </ProjectScreen>
    );
  }

  return (
    <ProjectScreen
      title="Devices"
      summary={
        groupsQuery.data
          ? formatCount(countDevices(groupsQuery.data), 'device')
          : SECTION_PURPOSES.Devices
      }
      helpTopicId="devices"
      actions={addAction ? [{ ...importAction, display: 'labelled' }] : []}
      primaryAction={addAction}
    >
      <QueryBoundary query={groupsQuery}>
        {(groups) => (
          <SplitView
            detail={
              selection.selectedDeviceId ? (
                <DevicePane deviceId={selection.selectedDeviceId} />
              ) : null
            }
          >
            <FixedBody>
              <SearchField
                label="Search devices"
                placeholder="Name, model, rack or asset tag"
                value={searchText}
                onChangeText={setSearchText}
              />
              <DeviceGroupChips groups={groups} selectedKind={kind} onSelect={setKind} />
              <QueryBoundary query={query}>
                {(devices) =>
                  devices.length === 0 ? (
                    <NoResultsState onClear={clearFilters} />
                  ) : (
                    <DeviceList
                      devices={devices}
                      selection={selection}
                      onEndReached={query.loadNextPage}
                    />
                  )
                }
              </QueryBoundary>
            </FixedBody>
          </SplitView>
        )}
      </QueryBoundary>
    </ProjectScreen>
  );
}
