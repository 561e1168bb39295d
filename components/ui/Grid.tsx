import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/dimensions';

const CELL_PADDING = SPACING.md / 2;

interface GridProps {
  columnCount: number;
  children: ReactNode;
}

/** Lays a few children out in equal columns. Long collections use a list instead. */
export function Grid({ columnCount, children }: GridProps): ReactElement {
  // Rounded down, since a sum above 100% would wrap the last column.
  const widthPercent = Math.floor(10_000 / columnCount) / 100;
  return (
    <View style={styles.grid}>
      {Children.map(
        children,
        (child) =>
          child && <View style={[styles.cell, { width: `${widthPercent}%` }]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { padding: CELL_PADDING },
});
