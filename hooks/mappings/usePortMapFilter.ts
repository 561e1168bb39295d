import { useState } from 'react';

import type { HeaderAction } from '@/components/ui/ScreenHeader';
import { EMPTY_MAPPING_FILTER, type MappingFilter } from '@/lib/rules/mappingSearch';
import type { RouteProps } from '@/types/navigation';

import { useSessionFilter } from '../useSessionFilter';

interface PortMapFilter {
  filter: MappingFilter;
  setFilter: (filter: MappingFilter) => void;
  isSearching: boolean;
  searchAction: HeaderAction;
}

/** A link with parameters gets a filter of its own, and leaves the section's filter as it was. */
export function usePortMapFilter({ key, params }: RouteProps<'PortMap'>['route']): PortMapFilter {
  const [filter, setFilter] = useSessionFilter<MappingFilter>(params ? key : 'portMap', {
    ...EMPTY_MAPPING_FILTER,
    state: params?.stateFilter ?? null,
    deviceId: params?.deviceId ?? null,
  });
  const [isSearching, setIsSearching] = useState(filter.searchText !== '');

  function toggleSearch(): void {
    setIsSearching(!isSearching);
    setFilter({ ...filter, searchText: '' });
  }

  return {
    filter,
    setFilter,
    isSearching,
    searchAction: {
      label: isSearching ? 'Close search' : 'Search',
      icon: isSearching ? 'magnify-close' : 'magnify',
      display: 'pinned',
      onPress: toggleSearch,
    },
  };
}
