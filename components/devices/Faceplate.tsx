import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { InversePanel } from '@/components/ui/InversePanel';
import { Notice } from '@/components/ui/Notice';
import { useDevicePorts } from '@/hooks/devices/useDevicePorts';
import { getUserMessage } from '@/lib/errors';
import { groupPortsByMember } from '@/lib/rules/portLayout';
import type { PortStatus } from '@/types/portStatus';

import type { FaceplateOptions } from './FaceplateDrawing';
import { FaceplatePanel } from './FaceplatePanel';

interface FaceplateProps extends FaceplateOptions<PortStatus> {
  deviceId: string;
}

/** Loads a device and draws the member that holds the marked port, or else the first member. */
export function Faceplate({ deviceId, ...options }: FaceplateProps): ReactElement | null {
  const { data, error, refetch } = useDevicePorts(deviceId);
  if (error) {
    const retryAction = { label: 'Retry', onPress: () => void refetch() };
    return <Notice tone="danger" message={getUserMessage(error)} action={retryAction} />;
  }
  if (!data) return <InversePanel aria-busy style={styles.placeholder} />;

  const members = groupPortsByMember(data.ports);
  const member =
    members.find(({ ports }) => ports.some(({ port }) => port.id === options.markedPortId)) ??
    members[0];
  if (!member) return null;
  return (
    <FaceplatePanel
      isSingleSection
      device={data.device}
      member={member}
      isStackMember={members.length > 1}
      {...options}
    />
  );
}

const styles = StyleSheet.create({ placeholder: { height: 96 } });
