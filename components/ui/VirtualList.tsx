import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from './Card';
import { Divider } from './Divider';

const DRAW_DISTANCE = 250;
/** Rows added per layout pass before the first paint. The default of 2 takes six passes or more. */
const INITIAL_DRAW_BATCH_SIZE = 8;

interface VirtualListProps<Item> extends FlashListProps<Item> {
  /** Stays above the rows while they scroll: a table's column headings. */
  fixedHeader?: ReactElement | null;
  title?: string;
  listRef?: Ref<FlashListRef<Item>>;
}

/** A card that fills the free height and mounts only its visible rows. */
export function VirtualList<Item>({
  fixedHeader,
  title,
  listRef,
  ...listProps
}: VirtualListProps<Item>): ReactElement {
  return (
    <Card title={title} style={styles.card}>
      {fixedHeader}
      <FlashList
        ref={listRef}
        ItemSeparatorComponent={Divider}
        ListFooterComponent={Divider}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReachedThreshold={2}
        drawDistance={DRAW_DISTANCE}
        overrideProps={{ initialDrawBatchSize: INITIAL_DRAW_BATCH_SIZE }}
        {...listProps}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flex: 1 } });
