import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useOpenLink } from '@/hooks/useAppNavigation';
import { formatRowNumber } from '@/lib/format/numbers';
import { listPlanningTasks } from '@/lib/rules/planningGuide';
import type { ProjectOverview } from '@/types/projectOverview';

export function PlanningGuide({ overview }: { overview: ProjectOverview }): ReactElement | null {
  const openLink = useOpenLink();
  const tasks = listPlanningTasks(overview);
  const remainingTasks = tasks.filter((task) => !task.isDone);
  const [nextTask] = remainingTasks;
  if (!nextTask) return null;

  return (
    <Card title={`Plan the migration · ${tasks.length - remainingTasks.length} of ${tasks.length}`}>
      {tasks.map((task, index) => (
        <ListRow
          key={task.title}
          isMultiline
          hasChevron
          title={task.title}
          subtitle={!task.isDone && task.description}
          accessibilityLabel={task.isDone ? `${task.title}, done` : task.title}
          isSelected={task === nextTask}
          leading={
            <View style={styles.marker}>
              {task.isDone ? (
                <Icon name="check" tone="success" />
              ) : (
                <AppText
                  variant="secondaryStrong"
                  tone={task === nextTask ? 'accent' : 'secondaryText'}
                >
                  {formatRowNumber(index + 1)}
                </AppText>
              )}
            </View>
          }
          onPress={() => openLink(task.link)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ marker: { minWidth: 20, alignItems: 'center' } });
