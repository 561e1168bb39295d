import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Flex';
import { usePalette } from '@/components/ui/styling';

/** Shown at once, unlike `LoadingState`, whose timer cannot fire while planning blocks the thread. */
export function ImportProgress({
  title,
  message,
}: {
  title: string;
  message: string;
}): ReactElement {
  const palette = usePalette();
  return (
    <Column
      isFlexible
      accessible
      role="progressbar"
      aria-label={title}
      gap="sm"
      align="center"
      justify="center"
    >
      <ActivityIndicator aria-hidden size="large" color={palette.accent} />
      <AppText variant="heading">{title}</AppText>
      <AppText tone="secondaryText">{message}</AppText>
    </Column>
  );
}
