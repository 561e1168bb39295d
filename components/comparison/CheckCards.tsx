import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Grid } from '@/components/ui/Grid';
import { Icon } from '@/components/ui/Icon';
import { useLayout } from '@/components/ui/useLayout';
import { FINDING_SEVERITY_APPEARANCE, type Appearance } from '@/constants/appearance';
import { SPACING } from '@/constants/dimensions';
import { countFindingsToReview } from '@/lib/rules/comparison';
import { listComparisonChecks, type ComparisonCheck } from '@/lib/rules/comparison/checks';
import type { Comparison } from '@/types/comparison';

const PASSED_APPEARANCE: Appearance = { tone: 'success', icon: 'check-circle-outline' };

function CheckCard({ label, value, detail, severity }: ComparisonCheck): ReactElement {
  const { tone, icon } = severity ? FINDING_SEVERITY_APPEARANCE[severity] : PASSED_APPEARANCE;
  return (
    <Card style={styles.card}>
      <Column
        gap="xs"
        accessible
        aria-label={`${label}: ${value}. ${detail}`}
        style={styles.content}
      >
        <AppText variant="label">{label}</AppText>
        <Row>
          <Icon name={icon} tone={tone} />
          <AppText variant="heading" style={styles.value}>
            {value}
          </AppText>
        </Row>
        <AppText variant="secondary">{detail}</AppText>
      </Column>
    </Card>
  );
}

export function CheckCards({ comparison }: { comparison: Comparison }): ReactElement {
  const { isPhone } = useLayout();
  const cards = listComparisonChecks(comparison).map((check) => (
    <CheckCard key={check.label} {...check} />
  ));
  // Three rows of cards would push a phone's findings off the screen.
  if (isPhone && countFindingsToReview(comparison) > 0) {
    return (
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.stripContent}
      >
        {cards}
      </ScrollView>
    );
  }
  return <Grid columnCount={isPhone ? 2 : 3}>{cards}</Grid>;
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  content: { padding: SPACING.md },
  value: { flexShrink: 1 },
  strip: { marginHorizontal: -SPACING.md },
  stripContent: { gap: SPACING.sm, paddingHorizontal: SPACING.md },
});
