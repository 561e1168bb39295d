import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';

import type { Tone } from '@/constants/palette';
import type { IconName } from '@/types/ui';

import { usePalette } from './styling';

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone | 'onAccent';
}

export function loadIconFont(): Promise<void> {
  return MaterialCommunityIcons.loadFont();
}

/** Decorative: the control or text beside it carries the meaning for a screen reader. */
export function Icon({ name, size = 20, tone = 'text' }: IconProps): ReactElement {
  const palette = usePalette();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={palette[tone]} />;
}
