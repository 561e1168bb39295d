import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '@/components/ui/useLayout';
import { usePendingPhotoRecovery } from '@/hooks/photos/usePendingPhotoRecovery';

import { CLOSE_OUT_SCREENS } from './routes/closeOut';
import { CUTOVER_SCREENS } from './routes/cutover';
import { DEVICE_SCREENS } from './routes/devices';
import { IMPORT_SCREENS } from './routes/import';
import { ISSUE_SCREENS } from './routes/issues';
import { MAPPING_SCREENS } from './routes/mappings';
import { REPORT_SCREENS } from './routes/reports';
import { VERIFICATION_SCREENS } from './routes/verification';
import { renderScreenLayout, useScreenOptions } from './stackOptions';
import { ComparisonScreen } from '../screens/comparison/ComparisonScreen';
import { HomeScreen } from '../screens/projects/HomeScreen';

const Stack = createNativeStackNavigator();

const SCREENS = {
  Home: HomeScreen,
  Comparison: ComparisonScreen,
  ...CLOSE_OUT_SCREENS,
  ...CUTOVER_SCREENS,
  ...DEVICE_SCREENS,
  ...IMPORT_SCREENS,
  ...ISSUE_SCREENS,
  ...MAPPING_SCREENS,
  ...REPORT_SCREENS,
  ...VERIFICATION_SCREENS,
};

export function ProjectStack(): ReactElement {
  const insets = useSafeAreaInsets();
  const { isPhone } = useLayout();
  const screenOptions = useScreenOptions();
  usePendingPhotoRecovery();
  return (
    // A permanent drawer already covers the left inset.
    <SafeAreaInsetsContext value={isPhone ? insets : { ...insets, left: 0 }}>
      <Stack.Navigator screenOptions={screenOptions} screenLayout={renderScreenLayout}>
        {Object.entries(SCREENS).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component as ComponentType} />
        ))}
      </Stack.Navigator>
    </SafeAreaInsetsContext>
  );
}
