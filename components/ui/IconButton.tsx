import type { ReactElement } from 'react';

import {
  BORDER_WIDTH,
  CORNER_RADIUS,
  LARGE_TOUCH_TARGET_SIZE,
  TOUCH_TARGET_SIZE,
} from '@/constants/dimensions';
import type { Tone } from '@/constants/palette';
import type { IconName } from '@/types/ui';

import { Icon } from './Icon';
import { createStyleHook } from './styling';
import { Touchable } from './Touchable';

interface IconButtonProps {
  /** Read by a screen reader. */
  label: string;
  icon: IconName;
  onPress: () => void;
  tone?: Tone;
  isBorderless?: boolean;
  isLarge?: boolean;
  isDisabled?: boolean;
}

export function IconButton(props: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={props.label}
      disabled={props.isDisabled}
      onPress={props.onPress}
      style={[styles.button, !props.isBorderless && styles.bordered, props.isLarge && styles.large]}
    >
      <Icon name={props.icon} size={22} tone={props.tone} />
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: CORNER_RADIUS.control,
  },
  bordered: {
    borderWidth: BORDER_WIDTH,
    borderColor: palette.separator,
    backgroundColor: palette.card,
  },
  large: {
    width: LARGE_TOUCH_TARGET_SIZE,
    height: LARGE_TOUCH_TARGET_SIZE,
    borderColor: palette.outline,
  },
}));
