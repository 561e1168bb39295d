import type { StoreContext } from '@/lib/commands/context';

import { generateProject } from './generateProject';

export async function createSampleProjects(context: StoreContext): Promise<void> {
  await generateProject(context, { name: 'Warehouse top of rack', mappingCount: 40 });
  await generateProject(context, {
    name: 'Floor 3 access refresh',
    mappingCount: 96,
    hasCablePaths: true,
    isInCutover: true,
  });
}
