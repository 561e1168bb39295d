import type { ReactElement } from 'react';

import type { CloseDialog } from '@/components/ui/dialogs/dialogStore';
import { PickerDialog } from '@/components/ui/dialogs/PickerDialog';
import { EmptyState, NoSearchResultsState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/forms/SearchField';
import { usePickerSearch } from '@/hooks/mappings/usePickerSearch';
import { listPortMapRows, type PortMapRow } from '@/lib/queries/portMap';
import { EMPTY_MAPPING_FILTER } from '@/lib/rules/mappingSearch';
import type { MappingRow } from '@/types/mappingRow';

import { CompactMappingRow } from '../table/CompactMappingRow';
import { MappingList } from '../table/MappingList';

interface MappingPickerDialogProps {
  projectId: string;
  title: string;
  close: CloseDialog<MappingRow>;
}

export function MappingPickerDialog({
  projectId,
  title,
  close,
}: MappingPickerDialogProps): ReactElement {
  const search = usePickerSearch([projectId, 'mappingPicker'], (database, searchText, page) =>
    listPortMapRows(database, projectId, { ...EMPTY_MAPPING_FILTER, searchText }, page),
  );

  function renderOptions(mappings: PortMapRow[]): ReactElement {
    if (mappings.length > 0) {
      return (
        <MappingList
          mappings={mappings}
          onEndReached={search.loadMore}
          renderRow={(mapping) => <CompactMappingRow mapping={mapping} onPress={close} />}
        />
      );
    }
    if (search.searchText !== '') {
      return <NoSearchResultsState onClear={() => search.setSearchText('')} />;
    }
    return (
      <EmptyState
        icon="ethernet"
        title="No ports yet"
        message="Import a port list or add a current switch first."
      />
    );
  }

  return (
    <PickerDialog
      title={title}
      onCancel={() => close(null)}
      query={search.query}
      renderOptions={renderOptions}
    >
      <SearchField
        label="Search ports"
        placeholder="Port, description, cable or MAC"
        value={search.searchText}
        onChangeText={search.setSearchText}
      />
    </PickerDialog>
  );
}
