import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/dimensions';

import { QueryBoundary, type QueryState } from '../QueryBoundary';
import { DialogCard } from './DialogCard';

interface PickerDialogProps<Options> {
  title: string;
  query: QueryState<Options>;
  /** Renders a virtualized list, or the reason that there is nothing to choose. */
  renderOptions: (options: Options) => ReactElement;
  onCancel: () => void;
  /** The search field and filters above the options. */
  children: ReactNode;
}

/** A dialog for choosing from a long list. The list shrinks when the keyboard opens. */
export function PickerDialog<Options>(props: PickerDialogProps<Options>): ReactElement {
  const list = (
    <View style={styles.list}>
      <QueryBoundary query={props.query}>{props.renderOptions}</QueryBoundary>
    </View>
  );
  return (
    <DialogCard title={props.title} list={list} onCancel={props.onCancel}>
      {props.children}
    </DialogCard>
  );
}

const styles = StyleSheet.create({
  list: { flexShrink: 1, height: 476, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
});
