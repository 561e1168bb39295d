import type { ReactElement } from 'react';
import { View } from 'react-native';

import { EntryDetail } from '@/components/history/EntryDetail';
import { ProjectScreen } from '@/components/navigation/ProjectScreen';
import { createStyleHook } from '@/components/ui/styling';
import { useProject } from '@/hooks/useProject';
import type { RouteProps } from '@/types/navigation';

export function HistoryEntryScreen({ route }: RouteProps<'HistoryEntry'>): ReactElement {
  const styles = useStyles();
  const project = useProject();
  return (
    <ProjectScreen title="History entry" summary={project.name} helpTopicId="history">
      <View style={styles.body}>
        <EntryDetail {...route.params} />
      </View>
    </ProjectScreen>
  );
}

const useStyles = createStyleHook((palette) => ({
  body: { flex: 1, backgroundColor: palette.card },
}));
