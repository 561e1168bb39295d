import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { FixedBody } from '@/components/ui/ScreenBody';
import { useLayout } from '@/components/ui/useLayout';
import { SPACING } from '@/constants/dimensions';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useProjectMenu } from '@/hooks/useProjectMenu';
import type { ProjectListItem } from '@/lib/queries/projects';

import { ProjectCard } from './ProjectCard';

/** Up to this many full-width cards fit the height of a tablet in landscape. */
const MAX_SINGLE_COLUMN_CARD_COUNT = 3;
const CELL_PADDING = SPACING.md / 2;

interface ProjectListProps {
  activeItems: ProjectListItem[];
  archivedItems: ProjectListItem[];
}

export function ProjectList({ activeItems, archivedItems }: ProjectListProps): ReactElement {
  const navigation = useAppNavigation();
  const showProjectMenu = useProjectMenu();
  const { isWide, isShort } = useLayout();
  const [isShowingArchived, setIsShowingArchived] = useState(false);
  const items = isShowingArchived ? archivedItems : activeItems;
  const hasTwoColumns = isShort || (isWide && items.length > MAX_SINGLE_COLUMN_CARD_COUNT);

  return (
    <FixedBody>
      <ChipRow>
        <Chip
          label={`Active ${activeItems.length}`}
          isSelected={!isShowingArchived}
          onPress={() => setIsShowingArchived(false)}
        />
        <Chip
          label={`Archived ${archivedItems.length}`}
          isSelected={isShowingArchived}
          onPress={() => setIsShowingArchived(true)}
        />
      </ChipRow>
      {items.length === 0 ? (
        <EmptyState
          icon="archive-outline"
          title={isShowingArchived ? 'No archived projects' : 'No active projects'}
          message={
            isShowingArchived
              ? 'Archive a finished project from its menu to keep it here.'
              : 'Create a project, or restore one from the archive.'
          }
        />
      ) : (
        <View style={styles.grid}>
          <FlashList
            data={items}
            numColumns={hasTwoColumns ? 2 : 1}
            keyExtractor={({ project }) => project.id}
            maintainVisibleContentPosition={{ disabled: true }}
            renderItem={({ item }) => (
              <View style={styles.cell}>
                <ProjectCard
                  {...item}
                  onOpen={() => navigation.navigate('Project', { projectId: item.project.id })}
                  onShowMenu={() => showProjectMenu(item.project)}
                />
              </View>
            )}
          />
        </View>
      )}
    </FixedBody>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, margin: -CELL_PADDING },
  cell: { flexGrow: 1, padding: CELL_PADDING },
});
