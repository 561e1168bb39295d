/** Converts between the navigation state and the stored `lastLocation` preference. */

import type { InitialState } from '@react-navigation/native';

import { isSectionName, type SectionName } from '@/constants/sections';
import type { Preferences } from '@/lib/rules/preferences';

type LastLocation = Preferences['lastLocation'];

/** The project stack starts with Home, followed by the section chosen in the drawer. */
export function getActiveSection(drawerState: InitialState | undefined): SectionName {
  const routeName = drawerState?.routes[0]?.state?.routes[1]?.name;
  return routeName !== undefined && isSectionName(routeName) ? routeName : 'Home';
}

export function getLocation(rootState: InitialState | undefined): LastLocation {
  const projectRoute = rootState?.routes.find((route) => route.name === 'Project');
  if (!projectRoute?.params || !('projectId' in projectRoute.params)) return null;
  return {
    projectId: String(projectRoute.params.projectId),
    section: getActiveSection(projectRoute.state),
  };
}

export function createInitialState(location: LastLocation): InitialState | undefined {
  if (!location) return undefined;
  const { projectId, section } = location;
  const routeNames = isSectionName(section) && section !== 'Home' ? ['Home', section] : ['Home'];
  const stackState = { routes: routeNames.map((name) => ({ name })) };
  const drawerState = { routes: [{ name: 'ProjectStack', state: stackState }] };
  return {
    routes: [{ name: 'Projects' }, { name: 'Project', params: { projectId }, state: drawerState }],
  };
}
