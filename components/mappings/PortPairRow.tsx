import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { useLayout } from '@/components/ui/useLayout';
import { SPACING } from '@/constants/dimensions';
import { formatPortReference, formatStandalonePort, joinSummary } from '@/lib/format/recordLabels';

import { PortName, type PortNameProps } from './PortName';

const ICON_SIZE = 16;

interface PortPairRowProps {
  from: PortNameProps;
  to: PortNameProps | null;
  note?: string | null;
  /** Why the pair is not applied. */
  problem?: string | null;
}

function formatPortName({ deviceName, portLabel }: PortNameProps): string {
  return deviceName ? formatPortReference(deviceName, portLabel) : formatStandalonePort(portLabel);
}

/** One line of a preview: two ports that a bulk action joins, or the reason that it cannot. */
export function PortPairRow({ from, to, note, problem }: PortPairRowProps): ReactElement {
  const pairText = to ? `${formatPortName(from)} to ${formatPortName(to)}` : formatPortName(from);
  return (
    <Row accessible aria-label={joinSummary([pairText, note, problem])} gap="md" style={styles.row}>
      <Column style={styles.from}>
        <PortName {...from} />
      </Column>
      <Icon
        name={problem ? 'alert-outline' : 'arrow-right'}
        size={ICON_SIZE}
        tone={problem ? 'warning' : 'info'}
      />
      <Column isFlexible>
        {to && <PortName {...to} />}
        {Boolean(problem) && (
          <AppText variant="secondary" tone="warning">
            {problem}
          </AppText>
        )}
      </Column>
      {Boolean(note) && (
        <AppText variant="secondary" numberOfLines={1} style={styles.note}>
          {note}
        </AppText>
      )}
    </Row>
  );
}

/** The column headings above a list of `PortPairRow`. */
export function PortPairHeader({
  from,
  to,
  note,
}: Record<'from' | 'to' | 'note', string>): ReactElement {
  const { isWide } = useLayout();
  return (
    <Row aria-hidden gap="md" style={styles.row}>
      <AppText variant="label" numberOfLines={1} style={styles.from}>
        {from}
      </AppText>
      <AppText variant="label" numberOfLines={1} style={styles.toHeading}>
        {to}
      </AppText>
      {isWide && <AppText variant="label">{note}</AppText>}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 40, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  from: { minWidth: '28%', maxWidth: '50%' },
  toHeading: { flex: 1, marginLeft: ICON_SIZE + SPACING.md },
  note: { maxWidth: '30%' },
});
