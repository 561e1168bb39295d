import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import type { Appearance } from '@/constants/appearance';
import type { ValueComparison } from '@/lib/rules/valueComparison';
import { listEvidenceRows, type EvidenceRow } from '@/lib/rules/verification/evidenceRows';
import type { VerdictEvidence } from '@/types/verification';

const ICON_SIZE = 18;
const COMPARISON_APPEARANCE: Record<ValueComparison, Appearance & { label: string }> = {
  match: { tone: 'success', icon: 'check', label: 'matches' },
  mismatch: { tone: 'danger', icon: 'close', label: 'differs' },
  not_recorded: { tone: 'neutral', icon: 'minus', label: 'not compared' },
};

function ComparedValue({ label, expected, actual, comparison }: EvidenceRow): ReactElement {
  const appearance = COMPARISON_APPEARANCE[comparison];
  return (
    <Row
      accessible
      aria-label={`${label} ${appearance.label}: expected ${expected ?? 'unknown'}, found ${actual ?? 'unknown'}`}
    >
      <AppText variant="secondary" style={styles.label}>
        {label}
      </AppText>
      <AppText variant={expected ? 'secondaryStrong' : 'secondary'} style={styles.value}>
        {expected ?? 'Unknown'}
      </AppText>
      <AppText
        variant={actual ? 'secondaryStrong' : 'secondary'}
        tone={comparison === 'mismatch' ? 'danger' : undefined}
        style={styles.value}
      >
        {actual ?? 'Unknown'}
      </AppText>
      <Icon name={appearance.icon} tone={appearance.tone} size={ICON_SIZE} />
    </Row>
  );
}

/** The values that a verdict compared, side by side. */
export function EvidenceTable({ evidence }: { evidence: VerdictEvidence }): ReactElement {
  return (
    <Column gap="sm">
      <Row aria-hidden>
        <View style={styles.label} />
        <AppText variant="label" style={styles.value}>
          Expected
        </AppText>
        <AppText variant="label" style={styles.value}>
          Found
        </AppText>
        <View style={styles.iconSpace} />
      </Row>
      {listEvidenceRows(evidence).map((row) => (
        <ComparedValue key={row.label} {...row} />
      ))}
      {evidence.macAddress !== null && (
        <AppText variant="secondary">
          Identified by{' '}
          <AppText variant="secondaryStrong" isMonospace selectable>
            {evidence.macAddress}
          </AppText>
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  label: { flex: 2 },
  value: { flex: 3 },
  iconSpace: { width: ICON_SIZE },
});
