import { useState, type ReactElement } from 'react';

import { DeviceForm } from '@/components/devices/form/DeviceForm';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { useProjectCommand } from '@/hooks/useCommand';
import { useProjectQuery } from '@/hooks/useProjectQuery';
import { createDevice, updateDevice } from '@/lib/commands/devices';
import { getDeviceWithPorts } from '@/lib/queries/devices';
import {
  getNewDeviceValues,
  getNextDeviceValues,
  getStoredDeviceValues,
  type DeviceDefaults,
  type DeviceFormValues,
} from '@/lib/rules/devices/deviceForm';
import type { RouteProps } from '@/types/navigation';

function NewDeviceEditor({ defaults = {} }: { defaults?: DeviceDefaults }): ReactElement {
  const command = useProjectCommand(createDevice);
  const [defaultValues, setDefaultValues] = useState(() => getNewDeviceValues(defaults));
  const [addedCount, setAddedCount] = useState(0);

  function startNextDevice(savedValues: DeviceFormValues): void {
    setDefaultValues(getNextDeviceValues(savedValues));
    setAddedCount(addedCount + 1);
  }

  return (
    <DeviceForm
      key={addedCount}
      defaultValues={defaultValues}
      existingPorts={[]}
      onSubmit={command.execute}
      onAddAnother={startNextDevice}
    />
  );
}

interface ExistingDeviceEditorProps {
  deviceId: string;
  isLocationOnly?: boolean;
  /** Part of the query key, so that the form never starts from cached values. */
  routeKey: string;
}

function ExistingDeviceEditor({
  deviceId,
  isLocationOnly,
  routeKey,
}: ExistingDeviceEditorProps): ReactElement {
  const command = useProjectCommand(updateDevice);
  const query = useProjectQuery(['deviceEditor', routeKey], (database, projectId) =>
    getDeviceWithPorts(database, projectId, deviceId),
  );
  return (
    <QueryScreen title="Edit device" query={query}>
      {({ device, ports }) => (
        <DeviceForm
          defaultValues={getStoredDeviceValues(device, ports)}
          existingPorts={ports}
          isLocationOnly={isLocationOnly}
          onSubmit={(fields) => command.execute({ ...fields, deviceId })}
        />
      )}
    </QueryScreen>
  );
}

export function DeviceEditorScreen({ route }: RouteProps<'DeviceEditor'>): ReactElement {
  const { deviceId, isLocationOnly, defaults } = route.params;
  return deviceId ? (
    <ExistingDeviceEditor
      deviceId={deviceId}
      isLocationOnly={isLocationOnly}
      routeKey={route.key}
    />
  ) : (
    <NewDeviceEditor defaults={defaults} />
  );
}
