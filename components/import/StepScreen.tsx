import type { ReactElement } from 'react';

import { BackButton } from '@/components/ui/BackButton';
import { DoubleTapBlocker } from '@/components/ui/DoubleTapBlocker';
import { Screen, type ScreenProps } from '@/components/ui/Screen';
import { useAnnouncement } from '@/components/ui/useAnnouncement';

/** The frame of an import step. The steps share one route, so each announces its own title. */
export function StepScreen(props: Omit<ScreenProps, 'leading'>): ReactElement {
  useAnnouncement(props.title);
  return (
    <>
      <Screen {...props} leading={<BackButton />} />
      <DoubleTapBlocker />
    </>
  );
}
