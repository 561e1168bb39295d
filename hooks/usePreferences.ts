import { savePreferences } from '@/lib/commands/preferences';
import type { Preferences } from '@/lib/rules/preferences';

import { useSession, useSessionStore } from './sessionStore';
import { useServices } from './useServices';
import { useShowError } from './useShowError';

/**
 * The app stores these by itself. Their failure is not shown, because "nothing was saved" would
 * read as the result of the user's last action, such as a move that was saved.
 */
const AUTOMATIC_PREFERENCE_NAMES: readonly (keyof Preferences)[] = [
  'lastLocation',
  'cutoverCursor',
  'pendingPhoto',
];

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
    const isAutomatic = AUTOMATIC_PREFERENCE_NAMES.some((name) => name in changes);
    savePreferences(database, changes).catch(isAutomatic ? console.warn : showError);
  };
}
