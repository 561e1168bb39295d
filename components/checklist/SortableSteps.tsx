import { useDeferredValue, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable, { type SortableGridDragEndParams } from 'react-native-sortables';

import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { createStyleHook } from '@/components/ui/styling';
import { TOUCH_TARGET_SIZE } from '@/constants/dimensions';
import { useProjectCommand } from '@/hooks/useCommand';
import { useHaptics } from '@/hooks/useHaptics';
import { useShowError } from '@/hooks/useShowError';
import { moveStep } from '@/lib/commands/steps';
import type { StepRow } from '@/types/checklist';

/** Enough to fill the tallest screen. */
const FIRST_PAINT_STEP_COUNT = 20;

interface SortableStepsProps {
  /** The whole checklist. Every row is mounted, most of them after the first paint. */
  steps: StepRow[];
  /** The row must contain a `DragHandle`. */
  renderRow: (step: StepRow) => ReactElement;
}

/** A screen reader skips it, and reorders through the step's menu instead. */
export function DragHandle(): ReactElement {
  const styles = useStyles();
  return (
    <Sortable.Handle>
      <View aria-hidden testID="drag-handle" style={styles.handle}>
        <Icon name="drag-horizontal-variant" size={22} tone="secondaryText" />
      </View>
    </Sortable.Handle>
  );
}

export function SortableSteps({ steps, renderRow }: SortableStepsProps): ReactElement {
  const styles = useStyles();
  const playHaptics = useHaptics();
  const showError = useShowError();
  const command = useProjectCommand(moveStep);
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const mountedSteps = useDeferredValue(steps, steps.slice(0, FIRST_PAINT_STEP_COUNT));
  // The grid keeps a dropped order, so it is remounted when that order could not be stored.
  const [failureCount, setFailureCount] = useState(0);

  function storeOrder({ key, fromIndex, toIndex }: SortableGridDragEndParams<StepRow>): void {
    if (fromIndex === toIndex) return;
    command.execute({ stepId: key, order: toIndex + 1 }).catch((error: unknown) => {
      setFailureCount((count) => count + 1);
      showError(error);
    });
  }

  return (
    <Card style={styles.card}>
      <Animated.ScrollView ref={scrollViewRef}>
        <Sortable.Grid
          key={failureCount}
          customHandle
          data={mountedSteps}
          keyExtractor={(step) => step.id}
          scrollableRef={scrollViewRef}
          overDrag="vertical"
          dragActivationDelay={0}
          activeItemScale={1}
          inactiveItemOpacity={0.6}
          itemEntering={null}
          itemExiting={null}
          onDragStart={() => playHaptics('selection')}
          onDragEnd={storeOrder}
          renderItem={({ item }) => (
            <View style={styles.row}>
              {renderRow(item)}
              <Divider />
            </View>
          )}
        />
      </Animated.ScrollView>
    </Card>
  );
}

const useStyles = createStyleHook((palette) => ({
  card: { flex: 1 },
  row: { backgroundColor: palette.card },
  handle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
  },
}));
