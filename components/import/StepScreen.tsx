import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { BackButton } from '@/components/ui/BackButton';
import { Screen, type ScreenProps } from '@/components/ui/Screen';

/** The frame of an import step. The steps share one route, so each announces its own title. */
export function StepScreen(props: Omit<ScreenProps, 'leading'>): ReactElement {
  const { title } = props;
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);
  return <Screen {...props} leading={<BackButton />} />;
}
