import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { createStyleHook } from '@/components/ui/styling';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING, TOUCH_TARGET_SIZE } from '@/constants/dimensions';
import { useOpenLink } from '@/hooks/useAppNavigation';
import { useIsReadOnly } from '@/hooks/useProject';
import { joinSummary } from '@/lib/format/recordLabels';
import { getDestinationPort, getSourcePort } from '@/lib/rules/cablePathEdits';
import { compareSpeeds, formatSpeed } from '@/lib/rules/speeds';
import type { ValueComparison } from '@/lib/rules/valueComparison';
import { compareVlans, formatVlan } from '@/lib/rules/vlans';
import type { MappingRow } from '@/types/mappingRow';
import type { PickedPort } from '@/types/portReference';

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

/** A column heading, which opens the editor of its port where that can be changed. */
function PortHeading({ label, port }: { label: string; port: PickedPort | null }): ReactElement {
  const styles = useStyles();
  const openLink = useOpenLink();
  const isReadOnly = useIsReadOnly();
  if (port === null || isReadOnly) {
    return (
      <View style={styles.heading}>
        <AppText variant="label">{label}</AppText>
      </View>
    );
  }
  const params = { deviceId: port.deviceId, portIds: [port.portId] };
  return (
    <Touchable
      aria-label={`Edit ${label.toLowerCase()} port`}
      onPress={() => openLink({ screen: 'PortEditor', params })}
      style={styles.heading}
    >
      <AppText variant="label" tone="accent">
        {label}
      </AppText>
      <Icon name="pencil-outline" size={14} tone="accent" />
    </Touchable>
  );
}

/** The VLAN and speed of the source beside those of the destination. */
export function PortValueTable({ mapping }: { mapping: MappingRow }): ReactElement {
  const styles = useStyles();
  const { vlan, destVlan, speed, destSpeed } = mapping;
  return (
    <Card style={styles.card}>
      <Row style={styles.headingRow}>
        <View style={styles.label} />
        <PortHeading label="Current" port={getSourcePort(mapping)} />
        <PortHeading label="Target" port={getDestinationPort(mapping)} />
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
  headingRow: { paddingHorizontal: SPACING.md },
  heading: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: TOUCH_TARGET_SIZE,
  },
  value: { flexShrink: 1 },
}));
