import { useSession, useSessionStore } from './sessionStore';
import { useProject } from './useProject';

/** Like `useState`, but kept per project while the user visits other sections. */
export function useSessionFilter<Filter>(
  filterName: string,
  initialFilter: Filter,
): [Filter, (filter: Filter) => void] {
  const sessionStore = useSessionStore();
  const key = `${useProject().id}/${filterName}`;
  const storedFilter = useSession((state) => state.filterByKey[key]) as Filter | undefined;

  function setFilter(filter: Filter): void {
    sessionStore.setState((state) => ({ filterByKey: { ...state.filterByKey, [key]: filter } }));
  }

  return [storedFilter === undefined ? initialFilter : storedFilter, setFilter];
}
