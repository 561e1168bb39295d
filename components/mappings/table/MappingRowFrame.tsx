import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { CheckMark } from '@/components/ui/forms/CheckRow';
import { createStyleHook, usePalette } from '@/components/ui/styling';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING, STRIPE_WIDTH } from '@/constants/dimensions';
import { applyOpacity, type Tone } from '@/constants/palette';
import { formatMappingAccessibilityLabel } from '@/lib/format/mappingText';
import type { PortMapRow } from '@/lib/queries/portMap';

export interface MappingRowProps {
  mapping: PortMapRow;
  /** The row whose detail is on screen. */
  isActive?: boolean;
  /** Makes the row a checkbox. */
  isChecked?: boolean;
  onPress: (mapping: PortMapRow) => void;
  onLongPress?: (mapping: PortMapRow) => void;
}

interface MappingRowFrameProps extends MappingRowProps {
  stripeTone: Tone | null;
  children: ReactNode;
}

/** The pressable, selectable surface that both row layouts share. */
export function MappingRowFrame(props: MappingRowFrameProps): ReactElement {
  const { mapping, isActive, isChecked, stripeTone, onLongPress } = props;
  const styles = useStyles();
  const palette = usePalette();
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-label={formatMappingAccessibilityLabel(mapping)}
      aria-checked={isChecked}
      aria-selected={isActive}
      onPress={() => props.onPress(mapping)}
      onLongPress={onLongPress && (() => onLongPress(mapping))}
      style={[styles.row, (isActive || isChecked) && styles.highlighted]}
    >
      {stripeTone && <View style={[styles.stripe, { backgroundColor: palette[stripeTone] }]} />}
      {isChecked !== undefined && <CheckMark isChecked={isChecked} />}
      {props.children}
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 48,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
  },
  highlighted: { backgroundColor: applyOpacity(palette.accent, 0.12) },
  stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: STRIPE_WIDTH },
}));
