import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '../Flex';

interface FieldRowProps {
  /** For short values: two fit side by side on a phone. */
  isCompact?: boolean;
  children: ReactNode;
}

/** Puts fields side by side, and wraps those that do not fit. */
export function FieldRow({ isCompact, children }: FieldRowProps): ReactElement {
  return (
    <Row isWrapping gap="md" align="flex-start">
      {Children.map(
        children,
        (child) =>
          child && <View style={[styles.field, isCompact && styles.compact]}>{child}</View>,
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexBasis: 220 },
  compact: { flexBasis: 130 },
});
