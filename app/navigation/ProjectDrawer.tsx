import { createDrawerNavigator, type DrawerNavigationOptions } from '@react-navigation/drawer';
import {
  getFocusedRouteNameFromRoute,
  useNavigationState,
  type Route,
} from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DrawerContent } from '@/components/navigation/DrawerContent';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { usePalette } from '@/components/ui/styling';
import { useLayout } from '@/components/ui/useLayout';
import { BORDER_WIDTH, EXPANDED_DRAWER_WIDTH, RAIL_WIDTH } from '@/constants/dimensions';
import { isSectionName, SECTIONS } from '@/constants/sections';
import { useSession } from '@/hooks/sessionStore';
import { OpenProjectContext } from '@/hooks/useProject';
import { useProjectDetails } from '@/hooks/useProjectDetails';
import type { RouteProps } from '@/types/navigation';

import { getActiveSection } from './location';
import { ProjectStack } from './ProjectStack';

const PHONE_DRAWER_WIDTH = 288;
/** In a narrower window, a list between the expanded drawer and its detail pane is too narrow. */
const EXPANDED_BY_DEFAULT_MIN_WIDTH = 1100;

// The drawer wraps one stack, so that it stays visible beside detail screens and forms.
const Drawer = createDrawerNavigator<{ ProjectStack: undefined }>();

/** On a pushed screen the edge swipe goes back instead of opening the drawer. */
function getSwipeOptions({ route }: { route: Route<string> }): DrawerNavigationOptions {
  return isSectionName(getFocusedRouteNameFromRoute(route) ?? 'Home')
    ? {}
    : { swipeEnabled: false };
}

export function ProjectDrawer({ route }: RouteProps<'Project'>): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { isPhone, isWide } = useLayout();
  const { width } = useWindowDimensions();
  const projectQuery = useProjectDetails(route.params.projectId);
  const activeSection = useNavigationState((state) =>
    getActiveSection(state.routes.find(({ key }) => key === route.key)?.state),
  );
  const isExpandedByUser = useSession((state) => state.isDrawerExpanded);
  const isExpandedByDefault =
    width >= EXPANDED_BY_DEFAULT_MIN_WIDTH && !SECTIONS[activeSection].prefersRail;
  const isExpanded = isPhone || (isWide && (isExpandedByUser ?? isExpandedByDefault));
  const permanentWidth = isExpanded ? EXPANDED_DRAWER_WIDTH : RAIL_WIDTH;

  const screenOptions: DrawerNavigationOptions = {
    headerShown: false,
    drawerType: isPhone ? 'front' : 'permanent',
    overlayColor: palette.scrim,
    overlayAccessibilityLabel: 'Close menu',
    drawerStyle: {
      width: insets.left + (isPhone ? PHONE_DRAWER_WIDTH : permanentWidth),
      borderRightWidth: BORDER_WIDTH,
      borderRightColor: palette.separator,
      borderTopRightRadius: 0,
      borderBottomRightRadius: 0,
    },
  };

  return (
    <QueryBoundary query={projectQuery}>
      {(project) => (
        <OpenProjectContext value={project}>
          <Drawer.Navigator
            screenOptions={screenOptions}
            drawerContent={({ navigation }) => (
              <DrawerContent
                activeSection={activeSection}
                isExpanded={isExpanded}
                navigation={navigation}
              />
            )}
          >
            <Drawer.Screen name="ProjectStack" component={ProjectStack} options={getSwipeOptions} />
          </Drawer.Navigator>
        </OpenProjectContext>
      )}
    </QueryBoundary>
  );
}
