import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useDialogs } from '@/components/ui/dialogs/useDialogs';
import { Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { useLayout } from '@/components/ui/useLayout';
import { TOUCH_TARGET_SIZE } from '@/constants/dimensions';
import { useBulkMappingActions } from '@/hooks/mappings/useBulkMappingActions';
import { useProjectQuery } from '@/hooks/useProjectQuery';
import type { Selection } from '@/hooks/useSelection';
import { formatNumber } from '@/lib/format/numbers';
import { listFilteredMappingIds } from '@/lib/queries/portMap';
import type { MappingFilter } from '@/lib/rules/mappingSearch';

interface MappingSelectionBarProps {
  selection: Selection;
  filter: MappingFilter;
}

export function MappingSelectionBar({ selection, filter }: MappingSelectionBarProps): ReactElement {
  const { selectedIds, selectIds, stopSelecting } = selection;
  const dialogs = useDialogs();
  const { isPhone, isWide } = useLayout();
  const actions = useBulkMappingActions([...selectedIds], stopSelecting);
  const { data: matchingIds } = useProjectQuery(
    ['filteredMappingIds', filter],
    (database, projectId) => listFilteredMappingIds(database, projectId, filter),
  );
  const areAllSelected = selectedIds.size > 0 && matchingIds?.every((id) => selectedIds.has(id));
  const buttonCount = isWide ? 4 : 2;
  const title = `${formatNumber(selectedIds.size)} selected`;

  return (
    <Row isWrapping justify="space-between">
      <Row style={isPhone && styles.fullWidth}>
        <IconButton label="Stop selecting" icon="close" onPress={stopSelecting} />
        <AppText variant="bodyStrong" aria-live="polite" style={isPhone && styles.phoneTitle}>
          {title}
        </AppText>
        <Button
          variant="text"
          label={areAllSelected ? 'Select none' : 'Select all'}
          isDisabled={!matchingIds}
          onPress={() => selectIds(areAllSelected ? [] : [...selectedIds, ...(matchingIds ?? [])])}
        />
      </Row>
      <Row style={[styles.actions, isPhone && styles.fullWidth]}>
        {selectedIds.size === 0 && <AppText variant="secondary">Tap the ports to change.</AppText>}
        {actions.slice(0, buttonCount).map((action, index) => (
          <Button
            key={action.label}
            {...action}
            variant={index === 0 && !action.isDestructive ? 'filled' : 'outlined'}
            tone={action.isDestructive ? 'danger' : undefined}
            isFlexible={isPhone}
          />
        ))}
        {actions.length > buttonCount && (
          <IconButton
            label="More actions for the selection"
            icon="dots-horizontal"
            onPress={() => dialogs.showMenu({ title, actions: actions.slice(buttonCount) })}
          />
        )}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  // In Yoga a growing child widens a row that has no width of its own to the whole line.
  phoneTitle: { flexGrow: 1 },
  actions: { justifyContent: 'center', minHeight: TOUCH_TARGET_SIZE },
  fullWidth: { width: '100%' },
});
