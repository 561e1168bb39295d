import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Chip, ChipRow } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { FixedBody } from '@/components/ui/ScreenBody';
import { SPACING } from '@/constants/dimensions';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useProjectMenu } from '@/hooks/useProjectMenu';
import type { ProjectListItem } from '@/lib/queries/projects';

import { ProjectCard } from './ProjectCard';

const MIN_CARD_WIDTH = 380;
const CELL_PADDING = SPACING.md / 2;

interface ProjectListProps {
  activeItems: ProjectListItem[];
  archivedItems: ProjectListItem[];
}

export function ProjectList({ activeItems, archivedItems }: ProjectListProps): ReactElement {
  const navigation = useAppNavigation();
  const showProjectMenu = useProjectMenu();
  const { width } = useWindowDimensions();
  const [isShowingArchived, setIsShowingArchived] = useState(false);
  const items = isShowingArchived ? archivedItems : activeItems;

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
            numColumns={Math.max(1, Math.floor(width / MIN_CARD_WIDTH))}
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
  cell: { padding: CELL_PADDING },
});
