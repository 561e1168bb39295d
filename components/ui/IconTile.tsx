import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CORNER_RADIUS } from '@/constants/dimensions';
import { applyOpacity, type Tone } from '@/constants/palette';
import type { IconName } from '@/types/ui';

import { Icon } from './Icon';
import { usePalette } from './styling';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone, size = 36 }: IconTileProps): ReactElement {
  const palette = usePalette();
  const backgroundColor = tone ? applyOpacity(palette[tone], 0.16) : palette.tile;
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} size={Math.round(size * 0.56)} tone={tone ?? 'secondaryText'} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: CORNER_RADIUS.control },
});
