import { useState, type ReactElement } from 'react';

import type { CloseDialog } from '@/components/ui/dialogs/dialogStore';
import { PickerDialog } from '@/components/ui/dialogs/PickerDialog';
import { EmptyState, NoSearchResultsState } from '@/components/ui/EmptyState';
import { SegmentedControl } from '@/components/ui/forms/ChoiceField';
import { SearchField } from '@/components/ui/forms/SearchField';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { VirtualList } from '@/components/ui/VirtualList';
import { ISSUE_TARGETS } from '@/constants/issueTargets';
import { usePickerSearch } from '@/hooks/mappings/usePickerSearch';
import { listIssueTargetOptions, type IssueTargetOption } from '@/lib/queries/issueTargetOptions';
import { ISSUE_TARGET_TYPES, type IssueTarget } from '@/types/entities';

const TYPE_OPTIONS = ISSUE_TARGET_TYPES.filter((type) => type !== 'none').map((type) => ({
  value: type,
  label: ISSUE_TARGETS[type].label,
}));

interface IssueTargetDialogProps {
  projectId: string;
  initialType: IssueTarget['targetType'];
  close: CloseDialog<IssueTarget>;
}

export function IssueTargetDialog({
  projectId,
  initialType,
  close,
}: IssueTargetDialogProps): ReactElement {
  const [targetType, setTargetType] = useState(initialType);
  const { query, searchText, setSearchText, loadMore } = usePickerSearch(
    [projectId, 'issueTargetOptions', targetType],
    (database, text, page) =>
      listIssueTargetOptions(database, projectId, { targetType, searchText: text }, page),
  );

  function renderOptions(options: IssueTargetOption[]): ReactElement {
    if (options.length === 0 && searchText !== '') {
      return <NoSearchResultsState onClear={() => setSearchText('')} />;
    }
    if (options.length === 0) {
      const { label, icon } = ISSUE_TARGETS[targetType];
      return (
        <EmptyState
          icon={icon}
          title={`No ${label.toLowerCase()}s yet`}
          message="You can save the issue now and link it later."
        />
      );
    }
    return (
      <VirtualList
        key={targetType}
        data={options}
        keyExtractor={({ target }) => target.targetId}
        onEndReached={loadMore}
        renderItem={({ item: { target, label, description } }) => (
          <ListRow
            title={label}
            subtitle={description}
            isTitleMonospace={target.targetType !== 'step'}
            leading={<IconTile icon={ISSUE_TARGETS[target.targetType].icon} />}
            onPress={() => close(target)}
          />
        )}
      />
    );
  }

  return (
    <PickerDialog
      title="Link the issue to"
      query={query}
      renderOptions={renderOptions}
      onCancel={() => close(null)}
    >
      <SegmentedControl
        label="Kind of item"
        options={TYPE_OPTIONS}
        value={targetType}
        onChange={setTargetType}
      />
      <SearchField label="Search" value={searchText} onChangeText={setSearchText} />
    </PickerDialog>
  );
}
