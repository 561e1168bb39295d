import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/Chip';
import type { MenuAction } from '@/components/ui/dialogs/MenuDialog';
import { useDialogs } from '@/components/ui/dialogs/useDialogs';
import { Column, Row } from '@/components/ui/Flex';
import { SearchField } from '@/components/ui/forms/SearchField';
import { useLayout } from '@/components/ui/useLayout';
import { AUDIT_ACTION_APPEARANCE, AUDIT_ENTITY_APPEARANCE } from '@/constants/audit';
import { AUDIT_ACTIONS, AUDIT_ENTITIES } from '@/types/audit';
import type { HistoryFilter } from '@/types/history';
import type { IconName } from '@/types/ui';

interface FilterChipProps<Value extends string> {
  menuTitle: string;
  /** The label while `value` is null. */
  allLabel: string;
  options: readonly Value[];
  appearanceByOption: Record<Value, { label: string; icon: IconName }>;
  value: Value | null;
  onChange: (value: Value | null) => void;
}

function FilterChip<Value extends string>(props: FilterChipProps<Value>): ReactElement {
  const { allLabel, appearanceByOption, value, onChange } = props;
  const dialogs = useDialogs();
  const { isPhone } = useLayout();

  function createMenuAction(option: Value | null): MenuAction {
    return {
      ...(option === null
        ? { label: allLabel, icon: 'filter-off-outline' }
        : appearanceByOption[option]),
      isSelected: option === value,
      onPress: () => onChange(option),
    };
  }

  return (
    <Chip
      label={value === null ? allLabel : appearanceByOption[value].label}
      trailingIcon="chevron-down"
      swatchTone={value === null ? undefined : 'accent'}
      isFlexible={isPhone}
      onPress={() =>
        dialogs.showMenu({
          title: props.menuTitle,
          actions: [null, ...props.options].map(createMenuAction),
        })
      }
    />
  );
}

interface HistoryFilterBarProps {
  filter: HistoryFilter;
  onChange: (filter: HistoryFilter) => void;
}

export function HistoryFilterBar({ filter, onChange }: HistoryFilterBarProps): ReactElement {
  const { isPhone } = useLayout();
  const chips = (
    <Row>
      <FilterChip
        menuTitle="Kind of record"
        allLabel="All records"
        options={AUDIT_ENTITIES}
        appearanceByOption={AUDIT_ENTITY_APPEARANCE}
        value={filter.entity}
        onChange={(entity) => onChange({ ...filter, entity })}
      />
      <FilterChip
        menuTitle="Action"
        allLabel="All actions"
        options={AUDIT_ACTIONS}
        appearanceByOption={AUDIT_ACTION_APPEARANCE}
        value={filter.action}
        onChange={(action) => onChange({ ...filter, action })}
      />
    </Row>
  );

  return (
    <Column gap="sm">
      <Row>
        <Column isFlexible>
          <SearchField
            label="Search history"
            placeholder="Entries, notes and issues"
            value={filter.searchQuery}
            onChangeText={(searchQuery) => onChange({ ...filter, searchQuery })}
          />
        </Column>
        {!isPhone && chips}
      </Row>
      {isPhone && chips}
    </Column>
  );
}
