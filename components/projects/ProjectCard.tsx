import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MappingProgressBar } from '@/components/mappings/MappingProgressBar';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { usePalette } from '@/components/ui/styling';
import { Touchable } from '@/components/ui/Touchable';
import { useLayout } from '@/components/ui/useLayout';
import { PROJECT_STATUS_APPEARANCE } from '@/constants/appearance';
import { SPACING, STRIPE_WIDTH } from '@/constants/dimensions';
import { PROJECT_STATUS_LABELS } from '@/constants/labels';
import { formatDateTime } from '@/lib/format/dates';
import type { ProjectListItem } from '@/lib/queries/projects';
import { calculateProgressPercent } from '@/lib/rules/progress';

import { ProjectFigures } from './ProjectFigures';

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
  const { isPhone, isShort } = useLayout();
  const isCompact = isPhone || isShort;
  const { tone } = PROJECT_STATUS_APPEARANCE[project.status];
  const statusLabel = PROJECT_STATUS_LABELS[project.status];
  const progressText = `${calculateProgressPercent(counts)}%`;
  const badge = <Badge label={statusLabel} tone={tone} />;

  return (
    <Card style={[styles.card, { borderLeftColor: palette[tone] }]}>
      <View style={styles.body}>
        <Touchable
          aria-label={`${project.name}, ${statusLabel}, ${progressText} verified`}
          onPress={onOpen}
          style={styles.content}
        >
          <Row style={styles.heading}>
            <Column isFlexible>
              <AppText variant={isCompact ? 'heading' : 'title'} numberOfLines={isPhone ? 2 : 1}>
                {project.name}
              </AppText>
              <AppText variant="secondary" numberOfLines={1}>
                {project.site ?? 'No site'}
              </AppText>
            </Column>
            {!isCompact && badge}
          </Row>
          {isCompact ? (
            <Row>
              {badge}
              <AppText variant="secondary" numberOfLines={1} style={styles.window}>
                {project.windowStart ? formatDateTime(project.windowStart) : 'No window set'}
              </AppText>
              <AppText variant="heading">{progressText}</AppText>
            </Row>
          ) : (
            <ProjectFigures project={project} counts={counts} />
          )}
          <MappingProgressBar counts={counts} hasLegend={!isCompact} />
        </Touchable>
        <View style={[styles.menuButton, isCompact && styles.compactMenuButton]}>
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
  card: { flexGrow: 1, borderLeftWidth: STRIPE_WIDTH },
  body: { flexGrow: 1 },
  content: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg },
  heading: { paddingRight: SPACING.xxl },
  window: { flex: 1 },
  menuButton: { position: 'absolute', top: SPACING.lg, right: SPACING.xs },
  compactMenuButton: { top: SPACING.xs },
});
