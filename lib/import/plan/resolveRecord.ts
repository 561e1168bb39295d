/** Removes the values of a row that cannot apply to this project, and says so in its warning. */

import { quoteValue } from '@/lib/format/quoteValue';
import { foldCase } from '@/lib/rules/text';
import type { PortRecord, PortValues } from '@/types/portImport';

import type { DraftPort, PlanDraft, RecordMatch } from './PlanDraft';
import { CABLING_FIELDS } from './valueChanges';

export function addWarning(record: PortRecord, warning: string | null): PortRecord {
  if (warning === null) return record;
  return { ...record, warning: record.warning ? `${record.warning} ${warning}` : warning };
}

function omitValues(
  record: PortRecord,
  fields: readonly (keyof PortValues)[],
  warning: string,
): PortRecord {
  if (fields.every((field) => record.values[field] === undefined)) return record;
  const values = { ...record.values };
  for (const field of fields) values[field] = undefined;
  return addWarning({ ...record, values }, warning);
}

/** A far end is an endpoint unless the project or the source knows it as another kind of device. */
function resolveFarEnd(
  draft: PlanDraft,
  record: PortRecord,
  switchKeys: ReadonlySet<string>,
): PortRecord {
  const { endpoint, endpointPort, patchPanel } = record.values;
  if (endpoint === undefined) return record;
  const type = draft.findDevice(endpoint)?.device.type;
  if (type === 'switch' || (!type && switchKeys.has(foldCase(endpoint)))) {
    return omitValues(
      record,
      ['endpoint', 'endpointPort'],
      `${endpoint} is a switch, so it is not added as an endpoint.`,
    );
  }
  if (type !== 'patch_panel' || patchPanel !== undefined) return record;
  const farEnd = {
    patchPanel: endpoint,
    panelPort: endpointPort,
    endpoint: undefined,
    endpointPort: undefined,
  };
  return { ...record, values: { ...record.values, ...farEnd } };
}

/** An endpoint beyond a far-end switch would break the path. */
function resolveSwitchLink(record: PortRecord, source: DraftPort | undefined): PortRecord {
  if (record.values.endpoint === undefined) return record;
  const switchHop = source?.link?.hops.find(
    (hop) => hop.deviceType === 'switch' && hop.portId !== source.port.id,
  );
  if (!switchHop) return record;
  const warning = `The endpoint is left out: this cable goes to the switch ${switchHop.deviceName}.`;
  return omitValues(record, ['endpoint', 'endpointPort'], warning);
}

function resolvePanel(record: PortRecord): PortRecord {
  const { patchPanel, panelPort } = record.values;
  const loneValue = patchPanel && panelPort ? undefined : (patchPanel ?? panelPort);
  if (loneValue === undefined) return record;
  const warning = `${quoteValue(loneValue)} is left out. A cable path needs both the patch panel and its port.`;
  return omitValues(record, ['patchPanel', 'panelPort'], warning);
}

/** `switchKeys` holds the case-folded names that the source uses for switches. */
export function resolveRecord(
  draft: PlanDraft,
  record: PortRecord,
  { sourceDevice, sourcePort }: RecordMatch,
  switchKeys: ReadonlySet<string>,
): PortRecord {
  const isTargetRow = sourceDevice?.device.role === 'target';
  const cabledRecord = isTargetRow
    ? omitValues(
        record,
        CABLING_FIELDS,
        'Cabling is left out: it belongs to a current switch’s port.',
      )
    : resolvePanel(resolveSwitchLink(resolveFarEnd(draft, record, switchKeys), sourcePort));
  if (record.values.destinationDevice !== undefined) return cabledRecord;
  return omitValues(
    cabledRecord,
    ['destinationVlan', 'destinationSpeed'],
    'The destination VLAN and speed are left out: the row has no destination.',
  );
}
