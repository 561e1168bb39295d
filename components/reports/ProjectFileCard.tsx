import type { ReactElement } from 'react';

import { ActionRow } from '@/components/ui/ActionRow';
import { Card } from '@/components/ui/Card';
import { useSaveProjectFile } from '@/hooks/projectFile/useSaveProjectFile';
import { useProject } from '@/hooks/useProject';

export function ProjectFileCard(): ReactElement {
  const projectId = useProject().id;
  const createSaveAction = useSaveProjectFile();
  return (
    <Card title="Backup and handover">
      <ActionRow {...createSaveAction(projectId)} />
    </Card>
  );
}
