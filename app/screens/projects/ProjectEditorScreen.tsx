import type { ReactElement } from 'react';

import { ProjectForm } from '@/components/projects/ProjectForm';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { useSession } from '@/hooks/sessionStore';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCommand } from '@/hooks/useCommand';
import { useOperatorPrompt } from '@/hooks/useOperatorPrompt';
import { useProjectDetails } from '@/hooks/useProjectDetails';
import { createProject, updateProject } from '@/lib/commands/projects';
import type { ProjectInput } from '@/lib/rules/projects';
import type { Project, ProjectDetails } from '@/types/entities';
import type { RouteProps } from '@/types/navigation';

function NewProjectEditor(): ReactElement {
  const navigation = useAppNavigation();
  const setOperator = useSession((state) => state.setOperator);
  const command = useCommand(createProject);

  function openProject(project: Project): void {
    setOperator(project.id, project.operatorName);
    navigation.replace('Project', { projectId: project.id });
  }

  return <ProjectForm project={null} onSubmit={command.execute} onSaved={openProject} />;
}

interface ProjectUpdate {
  project: ProjectDetails;
  input: ProjectInput;
}

function ExistingProjectEditor({ projectId }: { projectId: string }): ReactElement {
  const navigation = useAppNavigation();
  const query = useProjectDetails(projectId);
  const setOperator = useSession((state) => state.setOperator);
  const { requireOperator } = useOperatorPrompt();
  const command = useCommand(async (services, { project, input }: ProjectUpdate) => {
    // Typing another operator in the form confirms that operator.
    const isOperatorChanged = input.operatorName !== project.operatorName;
    const operator = isOperatorChanged ? input.operatorName : await requireOperator(project);
    await updateProject({ ...services, projectId, operator }, input);
    setOperator(projectId, operator);
  });

  return (
    <QueryScreen title="Edit project" query={query}>
      {(project) => (
        <ProjectForm
          project={project}
          onSubmit={(input) => command.execute({ project, input })}
          onSaved={() => navigation.popTo('Project', { projectId })}
        />
      )}
    </QueryScreen>
  );
}

export function ProjectEditorScreen({ route }: RouteProps<'ProjectEditor'>): ReactElement {
  return route.params ? (
    <ExistingProjectEditor projectId={route.params.projectId} />
  ) : (
    <NewProjectEditor />
  );
}
