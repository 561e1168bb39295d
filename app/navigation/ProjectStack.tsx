import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '@/components/ui/useLayout';
import { usePendingPhotoRecovery } from '@/hooks/photos/usePendingPhotoRecovery';
import type { AppRoutes } from '@/types/navigation';

import { renderScreenLayout, useScreenOptions } from './stackOptions';
import { ChecklistScreen } from '../screens/checklist/ChecklistScreen';
import { GenerateStepsScreen } from '../screens/checklist/GenerateStepsScreen';
import { StepCablesScreen } from '../screens/checklist/StepCablesScreen';
import { StepDetailScreen } from '../screens/checklist/StepDetailScreen';
import { StepEditorScreen } from '../screens/checklist/StepEditorScreen';
import { HistoryEntryScreen } from '../screens/closeOut/HistoryEntryScreen';
import { HistoryScreen } from '../screens/closeOut/HistoryScreen';
import { SignOffScreen } from '../screens/closeOut/SignOffScreen';
import { ComparisonScreen } from '../screens/comparison/ComparisonScreen';
import { BackOutScreen } from '../screens/cutover/BackOutScreen';
import { CutoverScreen } from '../screens/cutover/CutoverScreen';
import { RollbacksScreen } from '../screens/cutover/RollbacksScreen';
import { VerificationQueueScreen } from '../screens/cutover/VerificationQueueScreen';
import { DeviceDetailScreen } from '../screens/devices/DeviceDetailScreen';
import { DeviceEditorScreen } from '../screens/devices/DeviceEditorScreen';
import { DevicesScreen } from '../screens/devices/DevicesScreen';
import { PortEditorScreen } from '../screens/devices/PortEditorScreen';
import { RacksScreen } from '../screens/devices/RacksScreen';
import { PortImportScreen } from '../screens/import/PortImportScreen';
import { IssueDetailScreen } from '../screens/issues/IssueDetailScreen';
import { IssueEditorScreen } from '../screens/issues/IssueEditorScreen';
import { IssuesScreen } from '../screens/issues/IssuesScreen';
import { AutoMapScreen } from '../screens/mappings/AutoMapScreen';
import { ConnectRangeScreen } from '../screens/mappings/ConnectRangeScreen';
import { MappingDetailScreen } from '../screens/mappings/MappingDetailScreen';
import { MappingEditorScreen } from '../screens/mappings/MappingEditorScreen';
import { PortMapScreen } from '../screens/mappings/PortMapScreen';
import { HomeScreen } from '../screens/projects/HomeScreen';
import { ReportsScreen } from '../screens/reports/ReportsScreen';
import { ScanScreen } from '../screens/scan/ScanScreen';
import { SwitchCheckScreen } from '../screens/verification/SwitchCheckScreen';

const Stack = createNativeStackNavigator<AppRoutes>();

export function ProjectStack(): ReactElement {
  const insets = useSafeAreaInsets();
  const { isPhone } = useLayout();
  const screenOptions = useScreenOptions();
  usePendingPhotoRecovery();
  return (
    // A permanent drawer already covers the left inset.
    <SafeAreaInsetsContext value={isPhone ? insets : { ...insets, left: 0 }}>
      <Stack.Navigator screenOptions={screenOptions} screenLayout={renderScreenLayout}>
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="Devices" component={DevicesScreen} />
        <Stack.Screen name="DeviceDetail" component={DeviceDetailScreen} />
        <Stack.Screen name="DeviceEditor" component={DeviceEditorScreen} />
        <Stack.Screen name="PortEditor" component={PortEditorScreen} />
        <Stack.Screen name="Racks" component={RacksScreen} />
        <Stack.Screen name="Comparison" component={ComparisonScreen} />
        <Stack.Screen name="Import" component={PortImportScreen} />
        <Stack.Screen name="PortMap" component={PortMapScreen} />
        <Stack.Screen name="MappingDetail" component={MappingDetailScreen} />
        <Stack.Screen name="MappingEditor" component={MappingEditorScreen} />
        <Stack.Screen name="AutoMap" component={AutoMapScreen} />
        <Stack.Screen name="ConnectRange" component={ConnectRangeScreen} />
        <Stack.Screen name="Checklist" component={ChecklistScreen} />
        <Stack.Screen name="StepDetail" component={StepDetailScreen} />
        <Stack.Screen name="StepEditor" component={StepEditorScreen} />
        <Stack.Screen name="StepCables" component={StepCablesScreen} />
        <Stack.Screen name="GenerateSteps" component={GenerateStepsScreen} />
        <Stack.Screen name="Cutover" component={CutoverScreen} />
        <Stack.Screen name="VerificationQueue" component={VerificationQueueScreen} />
        <Stack.Screen name="BackOut" component={BackOutScreen} />
        <Stack.Screen name="Rollbacks" component={RollbacksScreen} />
        <Stack.Screen name="SwitchCheck" component={SwitchCheckScreen} />
        <Stack.Screen name="Issues" component={IssuesScreen} />
        <Stack.Screen name="IssueDetail" component={IssueDetailScreen} />
        <Stack.Screen name="IssueEditor" component={IssueEditorScreen} />
        <Stack.Screen name="Scan" component={ScanScreen} />
        <Stack.Screen name="History" component={HistoryScreen} />
        <Stack.Screen name="HistoryEntry" component={HistoryEntryScreen} />
        <Stack.Screen name="SignOff" component={SignOffScreen} />
        <Stack.Screen name="Reports" component={ReportsScreen} />
      </Stack.Navigator>
    </SafeAreaInsetsContext>
  );
}
