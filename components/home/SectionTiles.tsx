import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { Grid } from '@/components/ui/Grid';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Touchable } from '@/components/ui/Touchable';
import { useLayout } from '@/components/ui/useLayout';
import { SPACING } from '@/constants/dimensions';
import { SECTIONS, type SectionName } from '@/constants/sections';
import { useComparison } from '@/hooks/comparison/useComparison';
import { useOpenSection } from '@/hooks/useOpenSection';
import { useProjectQuery } from '@/hooks/useProjectQuery';
import { formatCount, formatNumber, pluralize } from '@/lib/format/numbers';
import { getReportSectionCounts } from '@/lib/queries/reportSections';
import { countFindingsToReview } from '@/lib/rules/comparison';
import { countPortsToMap } from '@/lib/rules/progress';
import type { ProjectOverview } from '@/types/projectOverview';

interface SectionTileProps {
  sectionName: SectionName;
  /** Undefined while it is being counted. */
  count: number | undefined;
  caption: string;
}

function SectionTile({ sectionName, count, caption }: SectionTileProps): ReactElement {
  const openSection = useOpenSection();
  const { isPhone } = useLayout();
  const { label, icon } = SECTIONS[sectionName];
  const countText = count === undefined ? '–' : formatNumber(count);
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={`${label}: ${countText} ${caption}`}
        onPress={() => openSection(sectionName)}
        style={[styles.tile, isPhone && styles.phoneTile]}
      >
        <Row>
          <IconTile icon={icon} tone="accent" size={isPhone ? 32 : 36} />
          <AppText variant="bodyStrong" numberOfLines={1} style={styles.label}>
            {label}
          </AppText>
          {!isPhone && <Icon name="chevron-right" tone="secondaryText" />}
        </Row>
        <View style={!isPhone && styles.countLine}>
          <AppText variant={isPhone ? 'figureSmall' : 'figure'}>{countText}</AppText>
          <AppText variant="secondary">{caption}</AppText>
        </View>
      </Touchable>
    </Card>
  );
}

export function SectionTiles({ overview }: { overview: ProjectOverview }): ReactElement {
  const { isWide } = useLayout();
  const comparison = useComparison().data;
  const reportCounts = useProjectQuery(['homeReportSections'], getReportSectionCounts, {
    isDeferred: true,
  }).data;
  const readySectionCount =
    reportCounts && Object.values(reportCounts).filter((count) => count > 0).length;
  const { mappingCounts, deviceCount, stepCount, auditEntryCount, openCriticalIssueCount } =
    overview;
  const portCount = countPortsToMap(mappingCounts);
  const cablesToMoveCount = mappingCounts.mapped;

  return (
    <Grid columnCount={isWide ? 4 : 2}>
      <SectionTile
        sectionName="Devices"
        count={deviceCount}
        caption={pluralize(deviceCount, 'device')}
      />
      <SectionTile
        sectionName="PortMap"
        count={mappingCounts.withDestination}
        caption={portCount === 0 ? 'ports' : `of ${formatCount(portCount, 'port')} mapped`}
      />
      <SectionTile
        sectionName="Comparison"
        count={comparison && countFindingsToReview(comparison)}
        caption="to review"
      />
      <SectionTile
        sectionName="Checklist"
        count={overview.doneStepCount}
        caption={stepCount === 0 ? 'steps' : `of ${formatCount(stepCount, 'step')} done`}
      />
      <SectionTile
        sectionName="Cutover"
        count={cablesToMoveCount}
        caption={`${pluralize(cablesToMoveCount, 'cable')} to move`}
      />
      <SectionTile
        sectionName="Issues"
        count={overview.openIssueCount}
        caption={openCriticalIssueCount > 0 ? `open, ${openCriticalIssueCount} critical` : 'open'}
      />
      <SectionTile
        sectionName="History"
        count={auditEntryCount}
        caption={pluralize(auditEntryCount, 'entry', 'entries')}
      />
      <SectionTile
        sectionName="Reports"
        count={readySectionCount}
        caption={`${pluralize(readySectionCount ?? 0, 'section')} ready`}
      />
    </Grid>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  tile: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg, paddingRight: SPACING.md },
  phoneTile: { gap: SPACING.sm, padding: SPACING.md },
  label: { flex: 1 },
  countLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
});
