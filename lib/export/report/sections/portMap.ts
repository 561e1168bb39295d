import { MAPPING_STATE_APPEARANCE } from '@/constants/appearance';
import { NOT_MOVING } from '@/constants/csvFields';
import { MAPPING_STATE_LABELS } from '@/constants/labels';
import { formatPanelPort, isProblemState, type WithCablePath } from '@/lib/export/print/cableText';
import type { Block } from '@/lib/export/print/paginate';
import { layOutTable, type TableColumn, type TableRow } from '@/lib/export/print/table';
import { layOutIntroduction, layOutParagraph } from '@/lib/export/print/textBlocks';
import { styleText, type StyledText } from '@/lib/export/print/textLines';
import { describeMissingDestination } from '@/lib/format/mappingText';
import { formatCount, formatNumber } from '@/lib/format/numbers';
import {
  formatMappingDestination,
  formatMappingSource,
  joinSummary,
} from '@/lib/format/recordLabels';
import { formatSpeed } from '@/lib/rules/speeds';
import { formatVlan } from '@/lib/rules/vlans';
import type { MappingState } from '@/types/entities';
import type { MappingRow } from '@/types/mappingRow';

const COLUMNS: TableColumn[] = [
  { title: 'Source', width: 158 },
  { title: 'Destination', width: 158 },
  { title: 'Connects to' },
  { title: 'VLAN', width: 56 },
  { title: 'Speed', width: 48 },
  { title: 'State', width: 92 },
];

export function styleMappingState(state: MappingState): StyledText | null {
  const styleName = state === 'unmapped' ? 'body' : 'strong';
  return styleText(styleName, MAPPING_STATE_LABELS[state], MAPPING_STATE_APPEARANCE[state].tone);
}

function createRow(mapping: WithCablePath<MappingRow>): TableRow {
  const { endpointName, description, vlan, speed } = mapping;
  const title = endpointName ?? description;
  return {
    cells: [
      [styleText('code', formatMappingSource(mapping))],
      [
        styleText('code', formatMappingDestination(mapping)) ??
          styleText('secondary', describeMissingDestination(mapping)),
      ],
      [
        styleText('body', title),
        styleText('secondary', description !== title && description),
        styleText('secondary', joinSummary([mapping.cableLabel, formatPanelPort(mapping)])),
      ],
      [styleText('body', vlan && formatVlan(vlan))],
      [styleText('body', speed && formatSpeed(speed))],
      [
        mapping.isExcluded
          ? styleText('body', NOT_MOVING, 'neutral')
          : styleMappingState(mapping.state),
      ],
    ],
    details: [styleText('secondary', mapping.note)],
    isHighlighted: isProblemState(mapping.state),
  };
}

export function* layOutPortMap(mappings: readonly WithCablePath<MappingRow>[]): Generator<Block> {
  if (mappings.length === 0) {
    yield layOutParagraph('The project has no ports on a current switch.');
    return;
  }
  const mappedCount = mappings.filter((mapping) => mapping.destPortId !== null).length;
  yield layOutIntroduction(
    `${formatCount(mappings.length, 'port')} on the current switches, ${formatNumber(mappedCount)} with a destination. VLAN and speed are those of the source port.`,
  );
  yield* layOutTable(COLUMNS, mappings, createRow);
}
