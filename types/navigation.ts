import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { HelpTopicId } from './help';
import type { CloseOutRoutes } from './routes/closeOut';
import type { CutoverRoutes } from './routes/cutover';
import type { DeviceRoutes } from './routes/devices';
import type { ImportRoutes } from './routes/import';
import type { IssueRoutes } from './routes/issues';
import type { MappingRoutes } from './routes/mappings';
import type { ReportRoutes } from './routes/reports';
import type { VerificationRoutes } from './routes/verification';

/** The screens outside a project. */
export type RootRoutes = {
  Projects: undefined;
  ProjectEditor: { projectId: string } | undefined;
  Project: { projectId: string };
  Preferences: undefined;
  Help: { topicId: HelpTopicId } | undefined;
};

/** The screens of the open project, all in one stack beside the drawer. */
export type ProjectRoutes = { Home: undefined } & CloseOutRoutes &
  CutoverRoutes &
  DeviceRoutes &
  ImportRoutes &
  IssueRoutes &
  MappingRoutes &
  ReportRoutes &
  VerificationRoutes;

export type AppRoutes = RootRoutes & ProjectRoutes;

export type RouteProps<Name extends keyof AppRoutes> = NativeStackScreenProps<AppRoutes, Name>;

export type ScreenComponents<Routes> = {
  [Name in keyof Routes & keyof AppRoutes]?: ComponentType<RouteProps<Name>>;
};

/** A destination as data, which pure code can return. `useOpenLink` navigates to it. */
export type ScreenLink = {
  [Name in keyof ProjectRoutes]: undefined extends ProjectRoutes[Name]
    ? { screen: Name; params?: ProjectRoutes[Name] }
    : { screen: Name; params: ProjectRoutes[Name] };
}[keyof ProjectRoutes];
