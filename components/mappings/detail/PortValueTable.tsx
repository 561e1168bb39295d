import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { createStyleHook } from '@/components/ui/styling';
import { SPACING } from '@/constants/dimensions';
import { joinSummary } from '@/lib/format/recordLabels';
import { compareSpeeds, formatSpeed } from '@/lib/rules/speeds';
import type { ValueComparison } from '@/lib/rules/valueComparison';
import { compareVlans, formatVlan } from '@/lib/rules/vlans';
import type { MappingRow } from '@/types/mappingRow';

const MISSING_VALUE_TEXT = 'Not recorded';

function ValueCell({
  value,
  isMismatch,
}: {
  value: string | null;
  isMismatch?: boolean;
}): ReactElement {
  const styles = useStyles();
  return (
    <Row isFlexible gap="xs">
      <AppText
        variant={value === null ? 'secondary' : 'secondaryStrong'}
        tone={isMismatch ? 'warning' : undefined}
        style={styles.value}
      >
        {value ?? MISSING_VALUE_TEXT}
      </AppText>
      {isMismatch && <Icon name="alert-outline" size={16} tone="warning" />}
    </Row>
  );
}

interface ValueRowProps {
  label: string;
  currentValue: string | null;
  targetValue: string | null;
  comparison: ValueComparison;
}

function ValueRow({ label, currentValue, targetValue, comparison }: ValueRowProps): ReactElement {
  const styles = useStyles();
  const isMismatch = comparison === 'mismatch';
  const accessibilityLabel = joinSummary([
    label,
    `Current: ${currentValue ?? MISSING_VALUE_TEXT}`,
    `Target: ${targetValue ?? MISSING_VALUE_TEXT}`,
    isMismatch && 'Mismatch',
  ]);
  return (
    <Row accessible aria-label={accessibilityLabel} style={styles.row}>
      <AppText variant="secondary" style={styles.label}>
        {label}
      </AppText>
      <ValueCell value={currentValue} />
      <ValueCell value={targetValue} isMismatch={isMismatch} />
    </Row>
  );
}

/** The VLAN and speed of the source beside those of the destination. */
export function PortValueTable({ mapping }: { mapping: MappingRow }): ReactElement {
  const styles = useStyles();
  const { vlan, destVlan, speed, destSpeed } = mapping;
  return (
    <Card style={styles.card}>
      <Row aria-hidden style={styles.row}>
        <AppText style={styles.label} />
        <AppText variant="label" style={styles.heading}>
          Current
        </AppText>
        <AppText variant="label" style={styles.heading}>
          Target
        </AppText>
      </Row>
      <ValueRow
        label="VLAN"
        currentValue={vlan && formatVlan(vlan)}
        targetValue={destVlan && formatVlan(destVlan)}
        comparison={compareVlans(vlan, destVlan)}
      />
      <ValueRow
        label="Speed"
        currentValue={speed && formatSpeed(speed)}
        targetValue={destSpeed && formatSpeed(destSpeed)}
        comparison={compareSpeeds(speed, destSpeed)}
      />
    </Card>
  );
}

const useStyles = createStyleHook((palette) => ({
  card: { backgroundColor: palette.page },
  row: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  label: { width: '24%' },
  heading: { flex: 1 },
  value: { flexShrink: 1 },
}));
