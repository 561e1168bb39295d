import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { createStyleHook } from '@/components/ui/styling';
import { Touchable } from '@/components/ui/Touchable';
import { useLayout } from '@/components/ui/useLayout';
import { BORDER_WIDTH, SPACING } from '@/constants/dimensions';
import { applyOpacity } from '@/constants/palette';
import { useOpenLink } from '@/hooks/useAppNavigation';
import { formatRowNumber } from '@/lib/format/numbers';
import { listPlanningTasks, type PlanningTask } from '@/lib/rules/planningGuide';
import type { ProjectOverview } from '@/types/projectOverview';

interface TaskProps {
  task: PlanningTask;
  taskNumber: number;
  isNext: boolean;
}

function getAccessibilityLabel({ title, isDone }: PlanningTask): string {
  return isDone ? `${title}, done` : title;
}

function TaskMarker({ task, taskNumber, isNext }: TaskProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.marker}>
      {task.isDone ? (
        <Icon name="check" tone="success" />
      ) : (
        <AppText variant="bodyStrong" tone={isNext ? 'accent' : 'secondaryText'}>
          {formatRowNumber(taskNumber)}
        </AppText>
      )}
    </View>
  );
}

function TaskRow(props: TaskProps): ReactElement {
  const { task, isNext } = props;
  const openLink = useOpenLink();
  return (
    <ListRow
      isMultiline
      hasChevron
      title={task.title}
      subtitle={!task.isDone && task.description}
      accessibilityLabel={getAccessibilityLabel(task)}
      accessibilityHint={task.description}
      isSelected={isNext}
      leading={<TaskMarker {...props} />}
      onPress={() => openLink(task.link)}
    />
  );
}

function TaskColumn(props: TaskProps): ReactElement {
  const { task, taskNumber, isNext } = props;
  const styles = useStyles();
  const openLink = useOpenLink();
  return (
    <Touchable
      aria-label={getAccessibilityLabel(task)}
      accessibilityHint={task.description}
      onPress={() => openLink(task.link)}
      style={[styles.column, taskNumber > 1 && styles.laterColumn, isNext && styles.nextColumn]}
    >
      <Row justify="space-between">
        <TaskMarker {...props} />
        <Icon name="chevron-right" tone="secondaryText" />
      </Row>
      <AppText variant="bodyStrong" tone={task.isDone ? 'secondaryText' : 'text'}>
        {task.title}
      </AppText>
      <AppText variant="secondary">{task.isDone ? 'Done' : task.description}</AppText>
    </Touchable>
  );
}

/** What a planner does before the cutover. Null once all of it is done. */
export function PlanningGuide({ overview }: { overview: ProjectOverview }): ReactElement | null {
  const styles = useStyles();
  const { isWide } = useLayout();
  const tasks = listPlanningTasks(overview);
  const remainingTasks = tasks.filter((task) => !task.isDone);
  const [nextTask] = remainingTasks;
  if (!nextTask) return null;

  const Task = isWide ? TaskColumn : TaskRow;
  const taskElements = tasks.map((task, index) => (
    <Task key={task.title} task={task} taskNumber={index + 1} isNext={task === nextTask} />
  ));
  return (
    <Card title={`Plan the migration · ${tasks.length - remainingTasks.length} of ${tasks.length}`}>
      {isWide ? <Row style={styles.columns}>{taskElements}</Row> : taskElements}
    </Card>
  );
}

const useStyles = createStyleHook((palette) => ({
  marker: { minWidth: 20, alignItems: 'center' },
  columns: { alignItems: 'stretch', gap: 0 },
  column: { flex: 1, gap: SPACING.xs, paddingLeft: SPACING.lg, padding: SPACING.md },
  laterColumn: { borderLeftWidth: BORDER_WIDTH, borderLeftColor: palette.separator },
  nextColumn: { backgroundColor: applyOpacity(palette.accent, 0.12) },
}));
