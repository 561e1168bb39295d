import { savePreferences } from '@/lib/commands/preferences';
import type { Preferences } from '@/lib/rules/preferences';

import { useSession, useSessionStore } from './sessionStore';
import { useServices } from './useServices';
import { useShowError } from './useShowError';

export function usePreference<Name extends keyof Preferences>(name: Name): Preferences[Name] {
  return useSession((state) => state.preferences[name]);
}

/** Returns a function that applies preferences at once and stores them in the background. */
export function useSavePreferences(): (changes: Partial<Preferences>) => void {
  const { database } = useServices();
  const sessionStore = useSessionStore();
  const showError = useShowError();
  return (changes) => {
    sessionStore.setState((state) => ({ preferences: { ...state.preferences, ...changes } }));
    savePreferences(database, changes).catch(showError);
  };
}
