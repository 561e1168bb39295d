import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { useDialogs } from '@/components/ui/dialogs/useDialogs';
import { CheckRow } from '@/components/ui/forms/CheckRow';
import { ChoiceField } from '@/components/ui/forms/ChoiceField';
import { PickerField } from '@/components/ui/forms/PickerField';
import { DEVICE_TYPE_ICONS } from '@/constants/appearance';
import { DEVICE_KINDS } from '@/constants/deviceKinds';
import type { AutoMapDraft } from '@/hooks/mappings/useAutoMapDraft';
import { usePickDevice } from '@/hooks/mappings/usePickDevice';
import { usePickPort } from '@/hooks/mappings/usePickPort';
import { formatCount, formatNumber } from '@/lib/format/numbers';
import { groupPortsByMember } from '@/lib/rules/portLayout';
import type { AutoMapSource } from '@/types/autoMap';

const SCOPE_OPTIONS = [
  { value: 'in_use', label: 'Ports in use' },
  { value: 'all', label: 'All ports' },
] as const;
const SCOPE_HINTS = {
  in_use: 'Link up, or with a description, a cable path or a VLAN other than 1.',
  all: 'Every port that is not marked Not moving.',
};
const METHOD_OPTIONS = [
  { value: 'same_position', label: 'Same position' },
  { value: 'consecutive', label: 'Fill in order' },
] as const;
const METHOD_HINTS = {
  same_position: 'Port 5 goes to port 5, whatever the vendor calls it. Uplinks go to uplinks.',
  consecutive: 'Each port takes the next free one, without gaps. Uplinks go to uplinks.',
};

interface DraftProps {
  draft: AutoMapDraft;
}

function SwitchFields({ draft: { setup, options, changeSwitches } }: DraftProps): ReactElement {
  const pickDevice = usePickDevice();

  async function chooseSource(): Promise<void> {
    const device = await pickDevice(DEVICE_KINDS.currentSwitch);
    if (device) changeSwitches({ sourceDeviceId: device.id });
  }

  async function chooseTarget(): Promise<void> {
    const device = await pickDevice(DEVICE_KINDS.targetSwitch);
    if (device) changeSwitches({ targetDeviceId: device.id });
  }

  const { sources } = options;
  const isSelection = sources.scope === 'selection';
  return (
    <Card layout="padded">
      <PickerField
        label="From"
        placeholder="Choose a switch"
        valueText={
          isSelection
            ? formatCount(sources.mappingIds.length, 'selected port')
            : setup.sourceDeviceNames.join(', ')
        }
        isMonospace={!isSelection}
        isReadOnly={isSelection}
        onPress={() => void chooseSource()}
      />
      <PickerField
        isMonospace
        label="To"
        placeholder="Choose a switch"
        valueText={setup.targetDeviceName}
        onPress={() => void chooseTarget()}
      />
    </Card>
  );
}

function StartPortField({ draft: { setup, options, changeOptions } }: DraftProps): ReactElement {
  const pickPort = usePickPort();

  async function chooseStartPort(): Promise<void> {
    const port = await pickPort({
      title: 'Choose the first port',
      deviceKind: DEVICE_KINDS.targetSwitch,
      initialDeviceId: options.targetDeviceId,
      initialPortId: options.startPortId,
      isDeviceFixed: true,
    });
    if (port) changeOptions({ startPortId: port.portId });
  }

  return (
    <PickerField
      isMonospace
      label="Start at"
      icon="view-grid-outline"
      placeholder="The first free port"
      valueText={setup.targetPorts.find((port) => port.id === options.startPortId)?.label ?? null}
      onPress={() => void chooseStartPort()}
      onClear={() => changeOptions({ startPortId: null })}
    />
  );
}

/** Lets a standalone switch map onto a later member of a target stack. */
function StartMemberField({
  draft: { setup, options, changeOptions },
}: DraftProps): ReactElement | null {
  const dialogs = useDialogs();
  const members = groupPortsByMember(setup.targetPorts);
  if (members.length < 2) return null;

  const actions = members.map(({ number, ports }) => {
    const startPortId = ports[0]?.port.id;
    return {
      label: `Member ${number}`,
      icon: DEVICE_TYPE_ICONS.switch,
      isSelected: startPortId === options.startPortId,
      onPress: () => changeOptions({ startPortId }),
    };
  });
  return (
    <PickerField
      label="Start at"
      placeholder="The same stack member"
      valueText={actions.find((action) => action.isSelected)?.label ?? null}
      onPress={() => dialogs.showMenu({ title: 'Start at', actions })}
      onClear={() => changeOptions({ startPortId: null })}
    />
  );
}

function describeRemainingPorts(ports: readonly AutoMapSource[]): string {
  const inUseCount = ports.filter((port) => port.isInUse).length;
  return `${formatCount(ports.length, 'other unmapped port')}, ${inUseCount === 0 ? 'none' : formatNumber(inUseCount)} in use.`;
}

export function AutoMapOptionFields({ draft }: DraftProps): ReactElement {
  const { options, plan, changeOptions } = draft;
  const { scope } = options.sources;
  return (
    <>
      <SwitchFields draft={draft} />
      <Card layout="padded">
        {scope !== 'selection' && (
          <ChoiceField
            label="Ports"
            options={SCOPE_OPTIONS}
            value={scope}
            hint={SCOPE_HINTS[scope]}
            onChange={(nextScope) => changeOptions({ scope: nextScope })}
          />
        )}
        <ChoiceField
          label="Method"
          options={METHOD_OPTIONS}
          value={options.method}
          hint={METHOD_HINTS[options.method]}
          onChange={(method) => changeOptions({ method, startPortId: null })}
        />
        {options.method === 'consecutive' ? (
          <StartPortField draft={draft} />
        ) : (
          <StartMemberField draft={draft} />
        )}
      </Card>
      {plan.remainingPorts.length > 0 && (
        <Card>
          <CheckRow
            label="Mark the rest Not moving"
            description={describeRemainingPorts(plan.remainingPorts)}
            isChecked={options.excludesRemaining}
            onPress={() => changeOptions({ excludesRemaining: !options.excludesRemaining })}
          />
        </Card>
      )}
    </>
  );
}
