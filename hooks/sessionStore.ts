import { createContext } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

import { useProvidedValue } from '@/components/ui/useProvidedValue';
import type { Preferences } from '@/lib/rules/preferences';

/** State that lasts until the app closes. */
export interface SessionState {
  /** The stored preferences, read at launch and kept current by `useSavePreferences`. */
  preferences: Preferences;
  /** The operator confirmed in this launch. */
  operatorByProjectId: Record<string, string>;
  /** Screen filters; see `useSessionFilter`. */
  filterByKey: Record<string, unknown>;
  /** Null until the user overrides the drawer's automatic width. */
  isDrawerExpanded: boolean | null;
  setOperator: (projectId: string, operator: string) => void;
}

export function createSessionStore(preferences: Preferences): StoreApi<SessionState> {
  return createStore((set) => ({
    preferences,
    operatorByProjectId: {},
    filterByKey: {},
    isDrawerExpanded: null,
    setOperator: (projectId, operator) =>
      set((state) => ({
        operatorByProjectId: { ...state.operatorByProjectId, [projectId]: operator },
      })),
  }));
}

export const SessionStoreContext = createContext<StoreApi<SessionState> | null>(null);

export function useSessionStore(): StoreApi<SessionState> {
  return useProvidedValue(SessionStoreContext, 'SessionStoreContext');
}

export function useSession<Selected>(select: (state: SessionState) => Selected): Selected {
  return useStore(useSessionStore(), select);
}
