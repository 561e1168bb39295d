/** The stages of an import: a source and choices give records, and records give a plan. */

import type { CableHopRow } from './cablePath';
import type { Device, LinkState, Mapping, Port } from './entities';
import type { MappingEnds } from './mappingRow';
import type { SwitchOutput } from './switchOutput';

/** What a CSV column can hold, in the order of the field menu. */
export const CSV_FIELDS = [
  'device',
  'port',
  'vlan',
  'speed',
  'description',
  'destinationDevice',
  'destinationPort',
  'tag',
  'patchPanel',
  'panelPort',
  'endpoint',
  'endpointPort',
  'endpointType',
  'linkState',
  'mode',
  'voiceVlan',
  'allowedVlans',
  'destinationVlan',
  'destinationSpeed',
  'deviceAndPort',
  'destinationDeviceAndPort',
  'member',
  'destinationMember',
] as const;
export type CsvField = (typeof CSV_FIELDS)[number];

export const SPEED_FIELDS = ['speed', 'destinationSpeed'] as const;
export type SpeedField = (typeof SPEED_FIELDS)[number];

/** The unit of a speed that is written as a bare number. */
export type SpeedUnit = 'gbps' | 'mbps' | 'kbps' | 'bps';
export type TagMeaning = 'cableLabel' | 'assetTag';

/** The 0-based column index of each mapped field. */
export type ColumnMapping = Partial<Record<CsvField, number>>;

/** A row that has at least one filled cell. Its cells are trimmed. */
export interface CsvRow {
  /** The 1-based line of the text on which the row starts. */
  lineNumber: number;
  cells: string[];
}

export type ImportSource =
  | { kind: 'csv'; name: string; rows: CsvRow[] }
  | { kind: 'switchOutput'; name: string; output: SwitchOutput };

/** Everything that the user can change about how a source is read. */
export interface ImportChoices {
  /** An index into the source's rows, or null for a file without a header. */
  headerRowIndex: number | null;
  columnMapping: ColumnMapping;
  /** The current switch of a source that has no device column. */
  deviceName: string;
  /** The target switch of a source that has no destination device column. */
  destinationDeviceName: string;
  /** Null until the user overrides the guess. */
  tagMeaning: TagMeaning | null;
  /** Holds only the units for which the user overrode the guess. */
  speedUnits: Partial<Record<SpeedField, SpeedUnit>>;
  /** The numbers that the user gave to VLANs that the source only names. */
  vlanNumbers: { name: string; vlan: string }[];
  overwritesValues: boolean;
}

export interface ImportRequest {
  source: ImportSource;
  choices: ImportChoices;
}

/** The normalized values of one switch port. A blank value is undefined. */
export interface PortValues {
  vlan?: string;
  voiceVlan?: string;
  allowedVlans?: string;
  speed?: string;
  description?: string;
  linkState?: LinkState;
  baselineVlan?: string;
  baselineSpeed?: string;
  macAddresses?: string;
  destinationDevice?: string;
  /** `NOT_MOVING`, without a `destinationDevice`, for an excluded port. */
  destinationPort?: string;
  destinationVlan?: string;
  destinationSpeed?: string;
  patchPanel?: string;
  panelPort?: string;
  endpoint?: string;
  endpointPort?: string;
  cableLabel?: string;
  assetTag?: string;
}

/** Why a row is left out. `message` names the value and the remedy in the user's words. */
export interface RowRejection {
  outcome: 'error' | 'skipped';
  message: string;
  /** Set when choosing to overwrite would accept the row. */
  isConflict?: boolean;
  /** Set when giving this VLAN name a number would accept the row. */
  vlanName?: string;
}

/** One row of a source, read without regard to the project. */
export interface PortRecord {
  /** Null for a port that only a MAC table lists. */
  lineNumber: number | null;
  /** Empty when missing. */
  device: string;
  /** Empty when missing. */
  port: string;
  values: PortValues;
  isUplink: boolean;
  rejection: RowRejection | null;
  /** Names a value that is left out while the rest of the row is imported. */
  warning: string | null;
}

export type RowOutcome = 'created' | 'updated' | 'unchanged' | RowRejection['outcome'];

export interface ValueChange {
  field: keyof PortValues;
  before: string | undefined;
  after: string;
  /** True when `after` contradicts `before` rather than filling or completing it. */
  isConflict: boolean;
}

export interface PlannedRow {
  record: PortRecord;
  outcome: RowOutcome;
  changes: ValueChange[];
  rejection: RowRejection | null;
}

/** What an import does, as shown both before and after it runs. */
export interface ImportReport {
  rows: PlannedRow[];
  rowCounts: Record<RowOutcome, number>;
  createdDevices: Pick<Device, 'name' | 'type' | 'role'>[];
  createdSwitchPortCount: number;
  mappedCount: number;
  excludedCount: number;
  cablePathCount: number;
}

/** The stored records that an import can touch: the devices that it names, and their dependents. */
export interface ImportSnapshot {
  devices: Device[];
  ports: Port[];
  /** The mappings whose source or destination is one of `ports`. */
  mappings: (Mapping & MappingEnds)[];
  /** The hops of `mappings`. */
  hops: CableHopRow[];
  /** The ids of the `ports` that are part of any cable path. */
  cabledPortIds: string[];
}

/** The props of a component that shows and edits the choices of a request. */
export interface ChoiceEditorProps {
  request: ImportRequest;
  onChange: (changes: Partial<ImportChoices>) => void;
}
