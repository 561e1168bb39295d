import { CommonActions, NavigationContainerRefContext } from '@react-navigation/native';
import { useContext } from 'react';

import type { SectionName } from '@/constants/sections';
import type { ProjectRoutes } from '@/types/navigation';

type OpenSection = <Name extends SectionName>(
  sectionName: Name,
  params?: ProjectRoutes[Name],
) => void;

/** Returns a function that switches to a drawer section, closing every screen above Home. */
export function useOpenSection(): OpenSection {
  // The container dispatches to the innermost focused navigator, which is the project's stack.
  // The React Compiler does not memoize a hook whose only hook call is `use`.
  const container = useContext(NavigationContainerRefContext);
  return (name, params) => {
    container?.dispatch((stackState) => {
      const homeRoute = { name: 'Home', key: stackState.routes[0]?.key };
      const routes = name === 'Home' ? [homeRoute] : [homeRoute, { name, params }];
      return CommonActions.reset({ index: routes.length - 1, routes });
    });
  };
}
