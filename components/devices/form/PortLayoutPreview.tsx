import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import type { DeviceFormState } from '@/hooks/devices/useDeviceForm';
import { formatCount } from '@/lib/format/numbers';
import { formatPortRange } from '@/lib/rules/devices/portGridRows';
import { describePortPlan } from '@/lib/rules/devices/portPlan';

import { FaceplatePanel } from '../FaceplatePanel';

const MAX_DRAWN_MEMBER_COUNT = 2;

/** The ports that the device will have, updated as the fields change. */
export function PortLayoutPreview({ state }: { state: DeviceFormState }): ReactElement | null {
  const { control } = state.form;
  const { plan, members, error } = state.preview;
  const { type } = state.layout;
  const name = useWatch({ control, name: 'name' });
  const { errors } = useFormState({ control });

  if (!plan) {
    const isShownAtField = error === null || error.fieldName in errors;
    return isShownAtField ? null : <Notice tone="info" message={error.message} />;
  }

  const accessPorts = plan.ports.filter((port) => !port.isUplink);
  const uplinks = plan.ports.filter((port) => port.isUplink);
  const changes = state.isNew ? '' : describePortPlan(plan);
  const drawnMembers = type === 'endpoint' ? [] : members.slice(0, MAX_DRAWN_MEMBER_COUNT);
  const summary = [
    members.length > MAX_DRAWN_MEMBER_COUNT && formatCount(members.length, 'member'),
    accessPorts.length > 0 &&
      `${formatCount(accessPorts.length, 'port')}: ${formatPortRange(accessPorts)}`,
    uplinks.length > 0 && `${formatCount(uplinks.length, 'uplink')}: ${formatPortRange(uplinks)}`,
  ]
    .filter(Boolean)
    .join('\n');

  return (
    <Column gap="sm">
      {drawnMembers.map((member) => (
        <FaceplatePanel
          key={member.number}
          isSingleSection
          device={{ name: name.trim() || 'Preview', type, role: 'none', model: null }}
          member={member}
          isStackMember={members.length > 1}
        />
      ))}
      <AppText variant="secondary">{summary || 'No ports'}</AppText>
      {changes !== '' && (
        <Notice tone={plan.removedPorts.length > 0 ? 'warning' : 'info'} message={changes} />
      )}
    </Column>
  );
}
