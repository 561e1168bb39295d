import type { ReactElement } from 'react';

import { ActionRow } from '@/components/ui/ActionRow';
import { Icon } from '@/components/ui/Icon';
import { useSaveProjectFile } from '@/hooks/projectFile/useSaveProjectFile';
import { useProject } from '@/hooks/useProject';

/** A row of a `Card` that hands the open project's file to the share sheet. */
export function SaveProjectFileRow(): ReactElement {
  const createSaveAction = useSaveProjectFile();
  const saveAction = createSaveAction(useProject().id);
  return <ActionRow {...saveAction} trailing={<Icon name="export-variant" tone="accent" />} />;
}
