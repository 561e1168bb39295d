import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { MigrationDrawing } from '@/components/projects/MigrationDrawing';
import { ProjectList } from '@/components/projects/ProjectList';
import { AppLogo } from '@/components/ui/AppLogo';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Screen } from '@/components/ui/Screen';
import { useOpenProjectFile } from '@/hooks/projectFile/useOpenProjectFile';
import { useAppActions } from '@/hooks/useAppActions';
import { useServices } from '@/hooks/useServices';
import { listProjects } from '@/lib/queries/projects';
import type { RouteProps } from '@/types/navigation';
import type { Action } from '@/types/ui';

export function ProjectsScreen({ navigation }: RouteProps<'Projects'>): ReactElement {
  const { database } = useServices();
  const { helpAction, preferencesAction } = useAppActions();
  const openFileAction = useOpenProjectFile();
  const query = useQuery({
    queryKey: ['projects'],
    queryFn: () => listProjects(database),
    enabled: useIsFocused(),
  });
  const items = query.data ?? [];
  const activeItems = items.filter(({ project }) => !project.archived);
  const archivedItems = items.filter(({ project }) => project.archived);
  const hasProjects = items.length > 0;

  const createAction: Action = {
    label: 'Create project',
    icon: 'plus',
    onPress: () => navigation.navigate('ProjectEditor'),
  };

  return (
    <Screen
      title="Projects"
      summary={
        hasProjects
          ? `${activeItems.length} active · ${archivedItems.length} archived`
          : 'Patchover'
      }
      leading={<AppLogo />}
      actions={[
        ...(hasProjects ? [{ ...openFileAction, display: 'pinned' as const }] : []),
        helpAction,
        preferencesAction,
      ]}
      primaryAction={hasProjects ? createAction : null}
    >
      <QueryBoundary query={query}>
        {() =>
          hasProjects ? (
            <ProjectList activeItems={activeItems} archivedItems={archivedItems} />
          ) : (
            <EmptyState
              icon="lan"
              illustration={<MigrationDrawing />}
              title="No projects yet"
              message="Plan a switch replacement, move every cable and hand over a signed report. It all works offline."
              actions={[createAction, openFileAction]}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
