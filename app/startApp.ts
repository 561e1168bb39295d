import type { StoreApi } from 'zustand';

import { loadIconFont } from '@/components/ui/Icon';
import { createSessionStore, type SessionState } from '@/hooks/sessionStore';
import type { AppServices } from '@/hooks/useServices';
import { deleteOrphanedPhotoFiles } from '@/lib/commands/orphanedPhotoFiles';
import { getPreferences } from '@/lib/queries/preferences';
import { findProject } from '@/lib/queries/projects';
import type { Services } from '@/lib/services/services';

export interface StartedApp {
  appServices: AppServices;
  sessionStore: StoreApi<SessionState>;
}

/** Opens the database, removes leftover files and restores the session. */
export async function startApp(services: Services): Promise<StartedApp> {
  await loadIconFont();
  const database = await services.openDatabase();
  const appServices = { ...services, database };

  // A failed cleanup must not block the launch; the next launch repeats it.
  await Promise.allSettled([
    deleteOrphanedPhotoFiles(appServices),
    services.fileStore.deleteTemporaryFiles(),
  ]);

  const preferences = await getPreferences(database);
  const { lastLocation } = preferences;
  const lastProject = lastLocation && (await findProject(database, lastLocation.projectId));
  const sessionStore = createSessionStore({
    ...preferences,
    lastLocation: lastProject ? lastLocation : null,
  });
  return { appServices, sessionStore };
}
