import type { ReactElement } from 'react';

import { RecordHistory } from '@/components/history/RecordHistory';
import { LinkedIssues } from '@/components/issues/LinkedIssues';
import { PhotoStrip } from '@/components/photos/PhotoStrip';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import type { DevicePorts } from '@/hooks/devices/useDevicePorts';
import { formatUSpan, listDevicePlacements } from '@/lib/rules/rackGeometry';

/** A device's fields, photos, issues and history, as the cards of a `ScrollBody`. */
export function DeviceRecords({ device, ports }: DevicePorts): ReactElement {
  const positions = listDevicePlacements(device, ports).map(formatUSpan).join(', ');
  return (
    <>
      <Card>
        <DetailRow label="Model" value={device.model} />
        <DetailRow label="Asset tag" value={device.assetTag} isMonospace />
        <DetailRow label="Rack" value={device.rack} />
        <DetailRow label="Position" value={positions || null} />
      </Card>
      <PhotoStrip owner={{ ownerType: 'device', ownerId: device.id }} />
      <LinkedIssues target={{ targetType: 'device', targetId: device.id }} />
      <RecordHistory record={{ id: device.id, label: device.name }} />
    </>
  );
}
