import type MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

/** Something the user can do, shown as a button or as a menu row. */
export interface Action {
  label: string;
  icon: IconName;
  onPress: () => void;
  /** The second line of its menu row. */
  description?: string;
  isDisabled?: boolean;
  isLoading?: boolean;
  isDestructive?: boolean;
}
