import { SwitchCheckScreen } from '@/app/screens/verification/SwitchCheckScreen';
import type { ScreenComponents } from '@/types/navigation';
import type { VerificationRoutes } from '@/types/routes/verification';

export const VERIFICATION_SCREENS: ScreenComponents<VerificationRoutes> = {
  SwitchCheck: SwitchCheckScreen,
};
