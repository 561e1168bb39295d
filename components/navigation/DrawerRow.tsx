import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Flex';
import { IconTile } from '@/components/ui/IconTile';
import { createStyleHook } from '@/components/ui/styling';
import { Touchable } from '@/components/ui/Touchable';
import { CORNER_RADIUS, SPACING, STRIPE_WIDTH } from '@/constants/dimensions';
import { applyOpacity } from '@/constants/palette';
import { SECTIONS, type SectionName } from '@/constants/sections';

const RAIL_TILE_SIZE = 32;

interface DrawerRowProps {
  sectionName: SectionName;
  description: string;
  isActive: boolean;
  isExpanded: boolean;
  onSelect: (sectionName: SectionName) => void;
}

export function DrawerRow({
  sectionName,
  description,
  isActive,
  isExpanded,
  onSelect,
}: DrawerRowProps): ReactElement {
  const styles = useStyles();
  const { label, icon } = SECTIONS[sectionName];
  const tone = isActive ? 'accent' : undefined;
  return (
    <Touchable
      role="link"
      aria-label={label}
      aria-selected={isActive}
      onPress={() => onSelect(sectionName)}
      style={[
        styles.row,
        isExpanded ? styles.expandedRow : styles.railRow,
        isActive && styles.activeRow,
      ]}
    >
      <IconTile icon={icon} tone={tone} size={isExpanded ? 36 : RAIL_TILE_SIZE} />
      {isExpanded ? (
        <Column isFlexible>
          <AppText variant={isActive ? 'bodyStrong' : 'body'} tone={tone} numberOfLines={1}>
            {label}
          </AppText>
          <AppText variant="secondary" numberOfLines={1}>
            {description}
          </AppText>
        </Column>
      ) : (
        <AppText
          variant="caption"
          tone={tone ?? 'secondaryText'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.1}
        >
          {label}
        </AppText>
      )}
      {isActive && <View style={[styles.activeBar, !isExpanded && styles.railBar]} />}
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  row: { alignItems: 'center', borderRadius: CORNER_RADIUS.control },
  expandedRow: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 6,
  },
  railRow: { gap: 1, paddingVertical: SPACING.xs },
  activeRow: { backgroundColor: applyOpacity(palette.accent, 0.12) },
  activeBar: {
    position: 'absolute',
    top: 10,
    right: 0,
    bottom: 10,
    width: STRIPE_WIDTH,
    borderRadius: CORNER_RADIUS.badge,
    backgroundColor: palette.accent,
  },
  railBar: { top: SPACING.xs, height: RAIL_TILE_SIZE },
}));
