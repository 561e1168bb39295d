import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MappingProgressBar } from '@/components/mappings/MappingProgressBar';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { usePalette } from '@/components/ui/styling';
import { Touchable } from '@/components/ui/Touchable';
import { PROJECT_STATUS_APPEARANCE } from '@/constants/appearance';
import { SPACING, STRIPE_WIDTH } from '@/constants/dimensions';
import { PROJECT_STATUS_LABELS } from '@/constants/labels';
import { formatDateTime } from '@/lib/format/dates';
import type { ProjectListItem } from '@/lib/queries/projects';
import { calculateProgressPercent } from '@/lib/rules/progress';

interface ProjectCardProps extends ProjectListItem {
  onOpen: () => void;
  onShowMenu: () => void;
}

export function ProjectCard({
  project,
  counts,
  onOpen,
  onShowMenu,
}: ProjectCardProps): ReactElement {
  const palette = usePalette();
  const { tone } = PROJECT_STATUS_APPEARANCE[project.status];
  const statusLabel = PROJECT_STATUS_LABELS[project.status];
  const progressText = `${calculateProgressPercent(counts)}%`;

  return (
    <Card style={{ borderLeftWidth: STRIPE_WIDTH, borderLeftColor: palette[tone] }}>
      <View>
        <Touchable
          aria-label={`${project.name}, ${statusLabel}, ${progressText} verified`}
          onPress={onOpen}
          style={styles.content}
        >
          <View style={styles.heading}>
            <AppText variant="heading" numberOfLines={1}>
              {project.name}
            </AppText>
            <AppText variant="secondary" numberOfLines={1}>
              {project.site ?? 'No site'}
            </AppText>
          </View>
          <Row>
            <Badge label={statusLabel} tone={tone} />
            <AppText variant="secondary" numberOfLines={1} style={styles.window}>
              {project.windowStart ? formatDateTime(project.windowStart) : 'No window set'}
            </AppText>
            <AppText variant="heading">{progressText}</AppText>
          </Row>
          <MappingProgressBar counts={counts} />
        </Touchable>
        <View style={styles.menuButton}>
          <IconButton
            isBorderless
            label={`Actions for ${project.name}`}
            icon="dots-vertical"
            tone="secondaryText"
            onPress={onShowMenu}
          />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.lg },
  heading: { paddingRight: SPACING.xxl },
  window: { flex: 1 },
  menuButton: { position: 'absolute', top: SPACING.xs, right: SPACING.xs },
});
