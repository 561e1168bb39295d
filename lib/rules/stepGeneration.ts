/** Groups cables into checklist steps. */

import { MAX_NAME_LENGTH } from '@/constants/limits';
import {
  formatMappingEnds,
  formatMappingSource,
  isNumericPortLabel,
} from '@/lib/format/recordLabels';
import type { StepDraft } from '@/types/checklist';
import type { MappingEnds, MappingRow } from '@/types/mappingRow';

import { groupBy } from './groupBy';
import { getShortPortLabel, groupPortsByMember } from './portLayout';
import { compareText, createNaturalSortKey, sanitizeText } from './text';

export type StepGrouping = 'block' | 'panel' | 'switch' | 'mapping';

const BLOCK_PORT_COUNT = 12;

interface PlannedCable extends MappingEnds, Pick<MappingRow, 'id' | 'isUplink'> {
  panelName: string | null;
}

type Cables = readonly PlannedCable[];

function createDraft(subject: string, cables: Cables): StepDraft {
  // Truncating can split a surrogate pair, which sanitizeText then removes.
  const title = sanitizeText(`Move ${subject}`.slice(0, MAX_NAME_LENGTH));
  return { title, notes: null, mappingIds: cables.map((cable) => cable.id) };
}

function createSwitchDrafts(cables: Cables, noun: string): StepDraft[] {
  const cablesBySwitch = groupBy(cables, (cable) => cable.sourceDeviceName);
  return Array.from(cablesBySwitch, ([name, group]) => createDraft(`${name} ${noun}`, group));
}

/** "old-1 Gi1/0/1 to 12" or "old-1 ports 1 to 12" */
function formatSourceRange(first: PlannedCable, last: PlannedCable | undefined): string {
  if (!last) return formatMappingSource(first);
  const rangeStart = isNumericPortLabel(first.sourcePortLabel)
    ? `${first.sourceDeviceName} ports ${first.sourcePortLabel}`
    : formatMappingSource(first);
  return `${rangeStart} to ${getShortPortLabel(last.sourcePortLabel)}`;
}

/** `cables` are those of one switch. */
function createBlockDrafts(cables: Cables): StepDraft[] {
  const ports = cables.map((cable) => ({
    cable,
    label: cable.sourcePortLabel,
    isUplink: cable.isUplink,
  }));
  return groupPortsByMember(ports).flatMap((member) => {
    const blocks = groupBy(
      member.ports,
      ({ bankIndex, bankPosition }) => `${bankIndex}/${Math.ceil(bankPosition / BLOCK_PORT_COUNT)}`,
    );
    return Array.from(blocks.values(), (block) => {
      const [first, ...others] = block;
      const blockCables = block.map(({ port }) => port.cable);
      return createDraft(
        formatSourceRange(first.port.cable, others.at(-1)?.port.cable),
        blockCables,
      );
    });
  });
}

function createPanelDrafts(cables: Cables): StepDraft[] {
  const cablesByPanel = groupBy(cables, (cable) => cable.panelName);
  const directCables = cablesByPanel.get(null) ?? [];
  cablesByPanel.delete(null);
  return Array.from(cablesByPanel, ([name, group]) => createDraft(`panel ${name}`, group))
    .sort((left, right) =>
      compareText(createNaturalSortKey(left.title), createNaturalSortKey(right.title)),
    )
    .concat(createSwitchDrafts(directCables, 'cables without a panel'));
}

/** `cables` are in natural order. Uplinks come first, unless a step holds a whole switch. */
export function createStepDrafts(cables: Cables, grouping: StepGrouping): StepDraft[] {
  const uplinks = cables.filter((cable) => cable.isUplink);
  const accessCables = cables.filter((cable) => !cable.isUplink);
  const uplinkDrafts = createSwitchDrafts(uplinks, 'uplinks');
  switch (grouping) {
    case 'block': {
      const cablesBySwitch = groupBy(accessCables, (cable) => cable.sourceDeviceName);
      return uplinkDrafts.concat([...cablesBySwitch.values()].flatMap(createBlockDrafts));
    }
    case 'panel':
      return uplinkDrafts.concat(createPanelDrafts(accessCables));
    case 'switch':
      return createSwitchDrafts(cables, 'cables');
    case 'mapping':
      return uplinks
        .concat(accessCables)
        .map((cable) => createDraft(formatMappingEnds(cable), [cable]));
  }
}
