import type { ReactElement } from 'react';

import { DeviceForm } from '@/components/devices/form/DeviceForm';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { useProjectCommand } from '@/hooks/useCommand';
import { useProjectQuery } from '@/hooks/useProjectQuery';
import { createDevice, updateDevice } from '@/lib/commands/devices';
import { getDeviceWithPorts } from '@/lib/queries/devices';
import {
  getNewDeviceValues,
  getStoredDeviceValues,
  type DeviceDefaults,
} from '@/lib/rules/devices/deviceForm';
import type { RouteProps } from '@/types/navigation';

function NewDeviceEditor({ defaults = {} }: { defaults?: DeviceDefaults }): ReactElement {
  const command = useProjectCommand(createDevice);
  return (
    <DeviceForm
      defaultValues={getNewDeviceValues(defaults)}
      existingPorts={[]}
      onSubmit={command.execute}
    />
  );
}

function ExistingDeviceEditor({
  deviceId,
  routeKey,
}: {
  deviceId: string;
  routeKey: string;
}): ReactElement {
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
          onSubmit={(fields) => command.execute({ ...fields, deviceId })}
        />
      )}
    </QueryScreen>
  );
}

export function DeviceEditorScreen({ route }: RouteProps<'DeviceEditor'>): ReactElement {
  const { deviceId, defaults } = route.params;
  return deviceId ? (
    <ExistingDeviceEditor deviceId={deviceId} routeKey={route.key} />
  ) : (
    <NewDeviceEditor defaults={defaults} />
  );
}
