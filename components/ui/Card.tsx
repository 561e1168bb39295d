import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { BORDER_WIDTH, CORNER_RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/dimensions';

import { AppText } from './AppText';
import { Divider } from './Divider';
import { createStyleHook } from './styling';
import { Touchable } from './Touchable';

interface CardProps {
  title?: string;
  /** A text link at the end of the title row. */
  link?: { label: string; onPress: () => void };
  /** `rows` separates the children with dividers; `padded` insets and spaces them. */
  layout?: 'rows' | 'padded';
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ title, link, layout = 'rows', style, children }: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]}>
      {title !== undefined && (
        <View style={styles.header}>
          <AppText
            variant="label"
            role="heading"
            aria-level={2}
            numberOfLines={1}
            style={styles.title}
          >
            {title}
          </AppText>
          {link && (
            <Touchable aria-label={link.label} onPress={link.onPress} style={styles.link}>
              <AppText variant="label" tone="accent">
                {link.label}
              </AppText>
            </Touchable>
          )}
        </View>
      )}
      {layout === 'padded' ? (
        <View style={styles.padded}>{children}</View>
      ) : (
        Children.toArray(children).map((child, index) => (
          <Fragment key={isValidElement(child) ? child.key : index}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))
      )}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  card: {
    overflow: 'hidden',
    borderWidth: BORDER_WIDTH,
    borderColor: palette.separator,
    borderRadius: CORNER_RADIUS.control,
    backgroundColor: palette.card,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    borderBottomWidth: BORDER_WIDTH,
    borderBottomColor: palette.separator,
  },
  title: { flex: 1, paddingHorizontal: SPACING.lg },
  link: { justifyContent: 'center', minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: SPACING.lg },
  padded: { gap: SPACING.md, padding: SPACING.lg },
}));
