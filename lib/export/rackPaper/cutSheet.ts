import { MAPPING_STATE_LABELS, STEP_STATE_LABELS } from '@/constants/labels';
import { formatCount, formatRowNumber } from '@/lib/format/numbers';
import {
  formatMappingDestination,
  formatMappingSource,
  joinSummary,
} from '@/lib/format/recordLabels';
import type { WorkingOrderRow } from '@/lib/queries/workingOrder';
import { formatDeviceLocation } from '@/lib/rules/deviceLocation';
import { groupBy } from '@/lib/rules/groupBy';
import { formatVlan } from '@/lib/rules/vlans';
import type { ChecklistStep, Device, Project } from '@/types/entities';

import { formatPanelPort, isProblemState, type WithCablePath } from '../print/cableText';
import type { Block } from '../print/paginate';
import { formatPrintedTime } from '../print/printedTime';
import type { PrintDocument } from '../print/renderDocument';
import { layOutTable, type TableColumn, type TableRow } from '../print/table';
import { layOutParagraph, layOutSubheading, layOutText } from '../print/textBlocks';
import { styleText, type StyledText, type TextContent } from '../print/textLines';

const CABLE_COLUMNS: TableColumn[] = [
  { title: 'No.', width: 42 },
  { title: 'Cable' },
  { title: 'Unplug from', width: 158 },
  { title: 'Plug into', width: 158 },
  { title: 'VLAN', width: 50 },
  { title: 'Moved', width: 50, kind: 'tickBox' },
  { title: 'Verified', width: 62, kind: 'tickBox' },
];
const STEP_COLUMNS: TableColumn[] = [{ width: 24, kind: 'tickBox' }, {}];
const UNLINKED_CABLES_TITLE = 'Cables in no step';

type Cable = WithCablePath<WorkingOrderRow>;

export interface CutSheetData {
  project: Project;
  createdAt: Date;
  steps: readonly ChecklistStep[];
  /** In working order. */
  cables: readonly Cable[];
  switches: readonly Device[];
}

function createTickBox(isTicked: boolean): TextContent {
  return [styleText('codeStrong', isTicked ? 'X' : ' ')];
}

function createCableRow(
  cable: Cable,
  cableNumber: number,
  switchById: ReadonlyMap<string | null, Device>,
): TableRow {
  function styleLocation(deviceId: string | null, portLabel: string | null): StyledText | null {
    const device = switchById.get(deviceId);
    return styleText('secondary', device && formatDeviceLocation(device, portLabel));
  }

  return {
    cells: [
      [styleText('secondary', formatRowNumber(cableNumber))],
      [
        styleText('body', cable.endpointName ?? cable.description),
        styleText('secondary', joinSummary([cable.cableLabel, formatPanelPort(cable)])),
      ],
      [
        styleText('code', formatMappingSource(cable)),
        styleLocation(cable.sourceDeviceId, cable.sourcePortLabel),
      ],
      [
        styleText('codeStrong', formatMappingDestination(cable)),
        styleLocation(cable.destDeviceId, cable.destPortLabel),
      ],
      [styleText('body', cable.vlan && formatVlan(cable.vlan))],
      createTickBox(cable.movedAt !== null),
      createTickBox(cable.state === 'verified'),
    ],
    details: [
      styleText('strong', isProblemState(cable.state) && MAPPING_STATE_LABELS[cable.state]),
      styleText('secondary', cable.note),
    ],
  };
}

/** Tells a skipped or failed step from one that is still to do: neither is ticked. */
function describeStepOutcome({ state, reason }: ChecklistStep): string | null {
  if (state !== 'skipped' && state !== 'failed') return null;
  return joinSummary([STEP_STATE_LABELS[state], reason]);
}

function layOutStep(step: ChecklistStep, hasCables: boolean): Block[] {
  const blocks = Array.from(
    layOutTable(STEP_COLUMNS, [step], ({ order, title, notes, state }) => ({
      cells: [
        createTickBox(state === 'done'),
        [
          styleText('strong', `Step ${order}: ${title}`),
          styleText('body', describeStepOutcome(step)),
          styleText('secondary', notes),
        ],
      ],
      isHighlighted: true,
    })),
  );
  return blocks.map((block, index) => ({
    ...block,
    ...(index === 0 && { marginTop: 12, sectionTitle: `Step ${step.order}` }),
    keepsWithNext: hasCables && index === blocks.length - 1,
  }));
}

function* layOutCutSheet(data: CutSheetData): Generator<Block> {
  const { project, cables } = data;
  const switchById = new Map(data.switches.map((device) => [device.id, device]));
  const cableEntriesByStepId = groupBy(cables.entries(), ([, cable]) => cable.step?.id ?? null);

  function layOutCables(stepId: string | null): Iterable<Block> {
    return layOutTable(CABLE_COLUMNS, cableEntriesByStepId.get(stepId) ?? [], ([index, cable]) =>
      createCableRow(cable, index + 1, switchById),
    );
  }

  const summary = joinSummary([
    project.site,
    `${formatCount(cables.length, 'cable')} in working order`,
  ]);
  yield layOutText([styleText('heading', project.name)]);
  yield layOutParagraph(summary);
  for (const step of data.steps) {
    yield* layOutStep(step, cableEntriesByStepId.has(step.id));
    yield* layOutCables(step.id);
  }
  if (data.steps.length > 0 && cableEntriesByStepId.has(null)) {
    yield { ...layOutSubheading(UNLINKED_CABLES_TITLE), sectionTitle: UNLINKED_CABLES_TITLE };
  }
  yield* layOutCables(null);
}

/** Work that is already recorded is printed as ticked. */
export function createCutSheet(data: CutSheetData): PrintDocument {
  return {
    headerText: `Cut sheet · As of ${formatPrintedTime(data.createdAt)}`,
    blocks: layOutCutSheet(data),
  };
}
