import { useQuery } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';

import { ErrorState } from '@/components/ui/EmptyState';
import { LoadingState } from '@/components/ui/LoadingState';
import { SessionStoreContext } from '@/hooks/sessionStore';
import { ServicesContext } from '@/hooks/useServices';
import { AppError } from '@/lib/errors';
import type { Services } from '@/lib/services/services';

import { AppShell } from './AppShell';
import { startApp } from './startApp';
import { ThemeProvider } from './ThemeProvider';

const DATABASE_ERROR_MESSAGE =
  'Nothing was changed. Check that the device has free space, then try again. Reinstalling the app would delete your projects.';

/** Keeps the splash screen up until the app has started or has failed to. */
export function Startup({ services }: { services: Services }): ReactElement {
  const { data, error, isPending, refetch } = useQuery({
    queryKey: ['startup'],
    queryFn: () => startApp(services),
    staleTime: 'static',
    structuralSharing: false,
  });

  useEffect(() => {
    if (!isPending) services.system.hideSplashScreen();
  }, [isPending, services]);

  if (!data) {
    return (
      <ThemeProvider theme="system" system={services.system}>
        {error ? (
          <ErrorState
            title="Your projects could not be opened"
            message={error instanceof AppError ? error.message : DATABASE_ERROR_MESSAGE}
            onRetry={() => void refetch()}
          />
        ) : (
          <LoadingState />
        )}
      </ThemeProvider>
    );
  }

  return (
    <ServicesContext value={data.appServices}>
      <SessionStoreContext value={data.sessionStore}>
        <AppShell />
      </SessionStoreContext>
    </ServicesContext>
  );
}
