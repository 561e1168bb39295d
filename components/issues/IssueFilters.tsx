import type { ReactElement } from 'react';

import { Chip, ChipRow } from '@/components/ui/Chip';
import type { MenuAction } from '@/components/ui/dialogs/MenuDialog';
import { useDialogs } from '@/components/ui/dialogs/useDialogs';
import { Column, Row } from '@/components/ui/Flex';
import { SearchField } from '@/components/ui/forms/SearchField';
import { useLayout } from '@/components/ui/useLayout';
import { ISSUE_SEVERITY_APPEARANCE } from '@/constants/appearance';
import { ISSUE_SEVERITY_LABELS, ISSUE_STATUS_LABELS } from '@/constants/labels';
import { formatNumber } from '@/lib/format/numbers';
import type { IssueCounts, IssueFilter } from '@/lib/queries/issues';
import { ISSUE_SEVERITIES, ISSUE_STATUSES } from '@/types/entities';

const ANY_SEVERITY_LABEL = 'Any severity';
const SEVERITY_CHOICES = [...ISSUE_SEVERITIES, undefined].reverse();

interface IssueFiltersProps {
  filter: IssueFilter;
  counts: IssueCounts;
  onChange: (filter: IssueFilter) => void;
}

export function IssueFilters({ filter, counts, onChange }: IssueFiltersProps): ReactElement {
  const dialogs = useDialogs();
  const { isShort } = useLayout();

  function showSeverityMenu(): void {
    const actions = SEVERITY_CHOICES.map((severity): MenuAction => ({
      label: severity ? ISSUE_SEVERITY_LABELS[severity] : ANY_SEVERITY_LABEL,
      icon: severity ? ISSUE_SEVERITY_APPEARANCE[severity].icon : 'filter-remove-outline',
      isSelected: severity === filter.severity,
      onPress: () => onChange({ ...filter, severity }),
    }));
    dialogs.showMenu({ title: 'Severity', actions });
  }

  const statusChips = (
    <ChipRow>
      <Chip
        label={`All ${formatNumber(counts.open + counts.resolved)}`}
        isSelected={filter.status === undefined}
        onPress={() => onChange({ ...filter, status: undefined })}
      />
      {ISSUE_STATUSES.map((status) => (
        <Chip
          key={status}
          label={`${ISSUE_STATUS_LABELS[status]} ${formatNumber(counts[status])}`}
          isSelected={filter.status === status}
          onPress={() => onChange({ ...filter, status })}
        />
      ))}
    </ChipRow>
  );

  return (
    <>
      <Row>
        {isShort && statusChips}
        <Column isFlexible>
          <SearchField
            label="Search issues"
            value={filter.searchText ?? ''}
            onChangeText={(searchText) => onChange({ ...filter, searchText })}
          />
        </Column>
        <Chip
          label={filter.severity ? ISSUE_SEVERITY_LABELS[filter.severity] : ANY_SEVERITY_LABEL}
          swatchTone={filter.severity && ISSUE_SEVERITY_APPEARANCE[filter.severity].tone}
          trailingIcon="chevron-down"
          onPress={showSeverityMenu}
        />
      </Row>
      {!isShort && statusChips}
    </>
  );
}
