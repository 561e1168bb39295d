import type { ScreenComponents } from '@/types/navigation';
import type { CutoverRoutes } from '@/types/routes/cutover';

import { ChecklistScreen } from '../../screens/checklist/ChecklistScreen';
import { GenerateStepsScreen } from '../../screens/checklist/GenerateStepsScreen';
import { StepCablesScreen } from '../../screens/checklist/StepCablesScreen';
import { StepDetailScreen } from '../../screens/checklist/StepDetailScreen';
import { StepEditorScreen } from '../../screens/checklist/StepEditorScreen';
import { BackOutScreen } from '../../screens/cutover/BackOutScreen';
import { CutoverScreen } from '../../screens/cutover/CutoverScreen';
import { RollbacksScreen } from '../../screens/cutover/RollbacksScreen';
import { VerificationQueueScreen } from '../../screens/cutover/VerificationQueueScreen';

export const CUTOVER_SCREENS: ScreenComponents<CutoverRoutes> = {
  Checklist: ChecklistScreen,
  StepDetail: StepDetailScreen,
  StepEditor: StepEditorScreen,
  StepCables: StepCablesScreen,
  GenerateSteps: GenerateStepsScreen,
  Cutover: CutoverScreen,
  VerificationQueue: VerificationQueueScreen,
  BackOut: BackOutScreen,
  Rollbacks: RollbacksScreen,
};
