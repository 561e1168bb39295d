import type { ReactElement } from 'react';

import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { InversePanel } from '@/components/ui/InversePanel';
import { useDevicePorts } from '@/hooks/devices/useDevicePorts';
import { groupPortsByMember, type StackMember } from '@/lib/rules/portLayout';
import type { Device } from '@/types/entities';
import type { PortStatus } from '@/types/portStatus';

import type { FaceplateOptions } from './FaceplateDrawing';
import { FaceplatePanel } from './FaceplatePanel';

const TYPICAL_FACEPLATE_HEIGHT = 96;

interface PanelOptions extends FaceplateOptions<PortStatus> {
  isStretched?: boolean;
}

interface MarkedMemberPanelProps extends PanelOptions {
  device: Device;
  members: readonly StackMember<PortStatus>[];
}

function MarkedMemberPanel({
  device,
  members,
  ...options
}: MarkedMemberPanelProps): ReactElement | null {
  const member =
    members.find(({ ports }) => ports.some(({ port }) => port.id === options.markedPortId)) ??
    members[0];
  if (!member) return null;
  return (
    <FaceplatePanel
      isSingleSection
      device={device}
      member={member}
      isStackMember={members.length > 1}
      {...options}
    />
  );
}

interface FaceplateProps extends PanelOptions {
  deviceId: string;
  /** The height while the device loads. */
  placeholderHeight?: number;
}

/** Loads a device and draws the member that holds the marked port, or else the first member. */
export function Faceplate({
  deviceId,
  placeholderHeight = TYPICAL_FACEPLATE_HEIGHT,
  ...options
}: FaceplateProps): ReactElement | null {
  const { data, error, refetch } = useDevicePorts(deviceId);
  if (error) return <ErrorNotice error={error} onRetry={refetch} />;
  if (!data) return <InversePanel aria-busy style={{ height: placeholderHeight }} />;
  return (
    <MarkedMemberPanel device={data.device} members={groupPortsByMember(data.ports)} {...options} />
  );
}
