import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { IssueDraft } from '@/lib/rules/issues';
import type { MappingStateFilter } from '@/lib/rules/mappingSearch';

import type { QueueState } from './cutover';
import type { Device, IssueTarget } from './entities';
import type { HelpTopicId } from './help';
import type { PickedPort } from './portReference';

/** The screens outside a project. */
type RootRoutes = {
  Projects: undefined;
  ProjectEditor: { projectId: string } | undefined;
  Project: { projectId: string };
  Preferences: undefined;
  Help: { topicId: HelpTopicId } | undefined;
};

/** The screens of the open project, all in one stack beside the drawer. */
export type ProjectRoutes = {
  Home: undefined;

  Devices: undefined;
  /** `memberNumber` opens the port grid at that stack member. */
  DeviceDetail: { deviceId: string; memberNumber?: number };
  /** Without `deviceId`, creates a device that starts from `defaults`. */
  DeviceEditor: {
    deviceId?: string;
    isLocationOnly?: boolean;
    defaults?: Partial<Pick<Device, 'type' | 'role' | 'assetTag'>>;
  };
  PortEditor: { deviceId: string; portIds: string[] };
  Racks: undefined;
  Comparison: undefined;

  Import: undefined;

  PortMap: { stateFilter?: MappingStateFilter; deviceId?: string } | undefined;
  MappingDetail: { mappingId: string };
  /** `addedPort` starts in the cable path as an unsaved hop. */
  MappingEditor: { mappingId: string; addedPort?: PickedPort };
  AutoMap: { mappingIds: string[] } | undefined;
  ConnectRange: { panelId: string } | undefined;

  Checklist: undefined;
  StepDetail: { stepId: string };
  /** Without `stepId`, appends a step. */
  StepEditor: { stepId: string } | undefined;
  StepCables: { stepId: string };
  GenerateSteps: { mappingIds: string[] } | undefined;
  /** `mappingId` opens that cable, ready to mark. */
  Cutover: { mappingId: string } | undefined;
  VerificationQueue: { state: QueueState } | undefined;
  BackOut: undefined;
  Rollbacks: undefined;

  SwitchCheck: undefined;

  Issues: undefined;
  IssueDetail: { issueId: string };
  /** Without `issueId`, creates an issue linked to `target`. `draft` restores an unsaved form. */
  IssueEditor: { issueId?: string; target?: IssueTarget; draft?: IssueDraft };
  Scan: undefined;

  /** `record` limits the log to the entries that changed one record. */
  History: { record: { id: string; label: string } } | undefined;
  HistoryEntry: {
    seq: number;
    /** Listed first among the entry's records. */
    recordId?: string;
    searchWords?: string[];
    /** The first entry that fails verification. */
    isBroken?: boolean;
  };
  SignOff: undefined;

  Reports: undefined;
};

export type AppRoutes = RootRoutes & ProjectRoutes;

export type RouteProps<Name extends keyof AppRoutes> = NativeStackScreenProps<AppRoutes, Name>;

/** A destination as data, which pure code can return. `useOpenLink` navigates to it. */
export type ScreenLink = {
  [Name in keyof AppRoutes]: undefined extends AppRoutes[Name]
    ? { screen: Name; params?: AppRoutes[Name] }
    : { screen: Name; params: AppRoutes[Name] };
}[keyof AppRoutes];
