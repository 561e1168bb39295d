import type { ReactElement } from 'react';

import { DevicePane } from '@/components/devices/DevicePane';
import { ProjectScreen } from '@/components/navigation/ProjectScreen';
import { RackList } from '@/components/racks/RackList';
import { EmptyState, NoResultsState } from '@/components/ui/EmptyState';
import { SegmentedControl, type ChoiceOption } from '@/components/ui/forms/ChoiceField';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { FixedBody } from '@/components/ui/ScreenBody';
import { SplitView } from '@/components/ui/SplitView';
import { useAddDevice } from '@/hooks/devices/useAddDevice';
import { useDeviceSelection } from '@/hooks/devices/useDeviceSelection';
import { useRacks } from '@/hooks/devices/useRacks';
import { useSessionFilter } from '@/hooks/useSessionFilter';
import { formatCount } from '@/lib/format/numbers';
import { joinSummary } from '@/lib/format/recordLabels';
import { SECTION_PURPOSES } from '@/lib/format/sectionSummaries';
import type { DeviceRole } from '@/types/entities';

/** Each value is the role that its option hides. */
const ROLE_OPTIONS: readonly ChoiceOption<DeviceRole | null>[] = [
  { value: 'target', label: 'Current' },
  { value: 'current', label: 'Target' },
  { value: null, label: 'Both' },
];

export function RacksScreen(): ReactElement {
  const [hiddenRole, setHiddenRole] = useSessionFilter<DeviceRole | null>('rackHiddenRole', null);
  const query = useRacks(hiddenRole);
  const addAction = useAddDevice();
  const { racks = [], unplacedDevices = [] } = query.data ?? {};
  const placedDevices = racks.flatMap((rack) => rack.devices);
  const selection = useDeviceSelection(
    [...placedDevices, ...unplacedDevices].filter((device) => device.role !== hiddenRole),
  );
  const hasDevices = racks.length > 0 || unplacedDevices.length > 0;
  const summary =
    racks.length > 0
      ? joinSummary([
          formatCount(racks.length, 'rack'),
          formatCount(placedDevices.length, 'device'),
        ])
      : SECTION_PURPOSES.Racks;

  if (query.data && !hasDevices && hiddenRole === null) {
    return (
      <ProjectScreen title="Racks" summary={summary} helpTopicId="devices">
        <EmptyState
          icon="view-day-outline"
          title="No racks yet"
          message="Add a device with a rack and a U position, and its rack is drawn here."
          actions={addAction ? [addAction] : []}
        />
      </ProjectScreen>
    );
  }

  return (
    <ProjectScreen title="Racks" summary={summary} helpTopicId="devices" primaryAction={addAction}>
      <SplitView
        detail={
          selection.selectedDeviceId ? (
            <DevicePane
              deviceId={selection.selectedDeviceId}
              memberNumber={selection.selectedMemberNumber}
            />
          ) : null
        }
      >
        <FixedBody>
          <SegmentedControl
            label="Switches shown"
            options={ROLE_OPTIONS}
            value={hiddenRole}
            onChange={setHiddenRole}
          />
          <QueryBoundary query={query}>
            {(data) =>
              hasDevices ? (
                <RackList
                  {...data}
                  hiddenRole={hiddenRole}
                  selection={selection}
                  onEndReached={query.loadNextPage}
                />
              ) : (
                <NoResultsState onClear={() => setHiddenRole(null)} />
              )
            }
          </QueryBoundary>
        </FixedBody>
      </SplitView>
    </ProjectScreen>
  );
}
