import type { ReactElement } from 'react';

import { FaceplatePanel } from '@/components/devices/FaceplatePanel';
import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Flex';
import type { AutoMapDraft } from '@/hooks/mappings/useAutoMapDraft';
import { groupPortsByMember } from '@/lib/rules/portLayout';
import type { MappingState } from '@/types/entities';

/** The target's stack members that the plan changes, as they will be after it is applied. */
export function AutoMapFaceplates({
  draft: { plan, setup },
}: {
  draft: AutoMapDraft;
}): ReactElement | null {
  const assignedPortIds = new Set(plan.assignments.map(({ target }) => target.id));
  if (assignedPortIds.size === 0) return null;

  const members = groupPortsByMember(
    setup.targetPorts.map((port) => {
      const state: MappingState =
        assignedPortIds.has(port.id) || port.mappedFrom !== null ? 'mapped' : 'unmapped';
      return { ...port, state };
    }),
  );
  const changedMembers = members.filter(({ ports }) =>
    ports.some(({ port }) => assignedPortIds.has(port.id)),
  );
  return (
    <Column gap="sm">
      <AppText variant="label" role="heading" aria-level={2}>
        Ports taken afterwards
      </AppText>
      {changedMembers.map((member) => (
        <FaceplatePanel
          key={member.number}
          device={{ name: setup.targetDeviceName, type: 'switch', role: 'target', model: null }}
          member={member}
          isStackMember={members.length > 1}
        />
      ))}
    </Column>
  );
}
