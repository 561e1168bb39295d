import { useState, type ReactElement } from 'react';

import { BackButton } from '@/components/ui/BackButton';
import { Button } from '@/components/ui/Button';
import { EmptyState, NoSearchResultsState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Flex';
import { CheckRow } from '@/components/ui/forms/CheckRow';
import { SearchField } from '@/components/ui/forms/SearchField';
import { useDiscardGuard } from '@/components/ui/forms/useDiscardGuard';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Screen } from '@/components/ui/Screen';
import { FixedBody } from '@/components/ui/ScreenBody';
import { useCloseScreen } from '@/components/ui/useCloseScreen';
import { VirtualList } from '@/components/ui/VirtualList';
import { useCutoverLinks } from '@/hooks/cutover/useCutoverLinks';
import { useProjectCommand } from '@/hooks/useCommand';
import { usePagedProjectQuery } from '@/hooks/useProjectQuery';
import { useServices } from '@/hooks/useServices';
import { useShowError } from '@/hooks/useShowError';
import { setStepMappings } from '@/lib/commands/steps';
import { formatCount } from '@/lib/format/numbers';
import {
  formatMappingDestination,
  formatMappingSource,
  joinSummary,
} from '@/lib/format/recordLabels';
import { listLinkableMappingIds, listLinkableMappings } from '@/lib/queries/stepMappings';
import type { ChecklistStep } from '@/types/entities';
import type { MappingRow } from '@/types/mappingRow';

interface StepCablesEditorProps {
  step: ChecklistStep;
  linkedIds: readonly string[];
}

export function StepCablesEditor({ step, linkedIds }: StepCablesEditorProps): ReactElement {
  const { portMapAction } = useCutoverLinks();
  const closeScreen = useCloseScreen();
  const services = useServices();
  const showError = useShowError();
  const command = useProjectCommand(setStepMappings);
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(() => new Set(linkedIds));
  const [searchText, setSearchText] = useState('');
  const filter = { stepId: step.id, searchText };
  const query = usePagedProjectQuery(['linkableMappings', filter], (database, projectId, page) =>
    listLinkableMappings(database, projectId, filter, page),
  );
  const disableDiscardGuard = useDiscardGuard(
    selectedIds.size !== linkedIds.length || linkedIds.some((id) => !selectedIds.has(id)),
  );

  function setSelected(ids: readonly string[], isSelected: boolean): void {
    setSelectedIds((currentIds) => {
      const nextIds = new Set(currentIds);
      for (const id of ids) {
        if (isSelected) nextIds.add(id);
        else nextIds.delete(id);
      }
      return nextIds;
    });
  }

  function setMatchesSelected(isSelected: boolean): void {
    listLinkableMappingIds(services.database, step.projectId, filter).then(
      (ids) => setSelected(ids, isSelected),
      showError,
    );
  }

  function saveLinks(): void {
    command.run({ stepId: step.id, mappingIds: [...selectedIds] }, () => {
      disableDiscardGuard();
      closeScreen();
    });
  }

  function renderMappings(mappings: MappingRow[]): ReactElement {
    if (mappings.length === 0) {
      return searchText === '' ? (
        <EmptyState
          icon="ethernet"
          title="No cables to link"
          message="Give each port a destination in the port map first."
          actions={[portMapAction]}
        />
      ) : (
        <NoSearchResultsState onClear={() => setSearchText('')} />
      );
    }
    return (
      <VirtualList
        fixedHeader={
          <Row justify="space-between">
            <Button variant="text" label="Select all" onPress={() => setMatchesSelected(true)} />
            <Button variant="text" label="Select none" onPress={() => setMatchesSelected(false)} />
          </Row>
        }
        data={mappings}
        keyExtractor={(mapping) => mapping.id}
        onEndReached={query.loadNextPage}
        renderItem={({ item }) => (
          <CheckRow
            isLabelMonospace
            label={formatMappingSource(item)}
            description={joinSummary([
              `→ ${formatMappingDestination(item) ?? 'no destination'}`,
              item.description,
            ])}
            isChecked={selectedIds.has(item.id)}
            onPress={() => setSelected([item.id], !selectedIds.has(item.id))}
          />
        )}
      />
    );
  }

  return (
    <Screen
      title="Choose cables"
      summary={joinSummary([formatCount(selectedIds.size, 'cable'), step.title])}
      leading={<BackButton />}
      primaryAction={{
        label: 'Save',
        icon: 'check',
        isLoading: command.isPending,
        onPress: saveLinks,
      }}
    >
      <FixedBody>
        <SearchField
          label="Search cables"
          placeholder="Port, panel, description or VLAN"
          value={searchText}
          onChangeText={setSearchText}
        />
        <QueryBoundary query={query}>{renderMappings}</QueryBoundary>
      </FixedBody>
    </Screen>
  );
}
