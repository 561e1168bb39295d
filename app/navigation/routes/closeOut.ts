import { HistoryEntryScreen } from '@/app/screens/closeOut/HistoryEntryScreen';
import { HistoryScreen } from '@/app/screens/closeOut/HistoryScreen';
import { SignOffScreen } from '@/app/screens/closeOut/SignOffScreen';
import type { ScreenComponents } from '@/types/navigation';
import type { CloseOutRoutes } from '@/types/routes/closeOut';

export const CLOSE_OUT_SCREENS: ScreenComponents<CloseOutRoutes> = {
  History: HistoryScreen,
  HistoryEntry: HistoryEntryScreen,
  SignOff: SignOffScreen,
};
