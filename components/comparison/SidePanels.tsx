import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Divider';
import { Figure } from '@/components/ui/Figure';
import { Row } from '@/components/ui/Flex';
import { InversePanel } from '@/components/ui/InversePanel';
import { SegmentBar, type Segment } from '@/components/ui/SegmentBar';
import { Touchable } from '@/components/ui/Touchable';
import { useLayout } from '@/components/ui/useLayout';
import { SPACING, TOUCH_TARGET_SIZE } from '@/constants/dimensions';
import { DEVICE_ROLE_LABELS } from '@/constants/labels';
import { useAddDevice } from '@/hooks/devices/useAddDevice';
import { useOpenLink } from '@/hooks/useAppNavigation';
import { formatMappedCount } from '@/lib/format/mappingText';
import { formatCount, formatNumber, pluralize } from '@/lib/format/numbers';
import { joinSummary } from '@/lib/format/recordLabels';
import type { ComparisonSides } from '@/types/comparison';
import type { Device } from '@/types/entities';

const INITIAL_SWITCH_COUNT = 3;
const INITIAL_PHONE_SWITCH_COUNT = 2;
const SWITCH_COUNT_INCREMENT = 20;

interface SwitchLine {
  device: Device;
  summary: string;
}

function SwitchLink({ device, summary }: SwitchLine): ReactElement {
  const openLink = useOpenLink();
  const { isPhone } = useLayout();
  return (
    <View>
      <Divider />
      <Touchable
        aria-label={`${device.name}, ${summary}`}
        onPress={() => openLink({ screen: 'DeviceDetail', params: { deviceId: device.id } })}
        style={styles.switchLink}
      >
        <AppText variant="secondaryStrong" isMonospace numberOfLines={1}>
          {device.name}
        </AppText>
        <AppText variant="secondary">{joinSummary([!isPhone && device.model, summary])}</AppText>
      </Touchable>
    </View>
  );
}

type SwitchRole = keyof ComparisonSides;

function EmptySidePanel({ switchRole }: { switchRole: SwitchRole }): ReactElement {
  const addAction = useAddDevice({ type: 'switch', role: switchRole });
  return (
    <InversePanel style={styles.emptyPanel}>
      <AppText variant="label">{DEVICE_ROLE_LABELS[switchRole]}</AppText>
      <AppText tone="secondaryText">No {switchRole} switch to compare with yet.</AppText>
      {addAction && (
        <Button
          variant="filled"
          label="Add switch"
          accessibilityLabel={`Add ${switchRole} switch`}
          onPress={addAction.onPress}
        />
      )}
    </InversePanel>
  );
}

interface SidePanelProps {
  switchRole: SwitchRole;
  portCount: number;
  segments: Segment[];
  switchLines: SwitchLine[];
}

function SidePanel({ switchRole, portCount, segments, switchLines }: SidePanelProps): ReactElement {
  const { isPhone } = useLayout();
  const [visibleCount, setVisibleCount] = useState(
    isPhone ? INITIAL_PHONE_SWITCH_COUNT : INITIAL_SWITCH_COUNT,
  );
  if (switchLines.length === 0) return <EmptySidePanel switchRole={switchRole} />;
  return (
    <InversePanel style={styles.panel}>
      <Row>
        <Figure
          label={DEVICE_ROLE_LABELS[switchRole]}
          value={formatNumber(portCount)}
          caption={`${pluralize(portCount, 'port')} on ${formatCount(switchLines.length, 'switch', 'switches')}`}
        />
      </Row>
      <SegmentBar segments={segments} hasLegend isLegendStacked={isPhone} />
      <View style={styles.switchLinks}>
        {switchLines.slice(0, visibleCount).map((line) => (
          <SwitchLink key={line.device.id} {...line} />
        ))}
        {switchLines.length > visibleCount && (
          <Button
            variant="text"
            label="Show more"
            accessibilityLabel={`Show more ${switchRole} switches`}
            onPress={() => setVisibleCount(visibleCount + SWITCH_COUNT_INCREMENT)}
          />
        )}
      </View>
    </InversePanel>
  );
}

/** The current and the target switches, side by side. */
export function SidePanels({
  sides: { current, target },
}: {
  sides: ComparisonSides;
}): ReactElement {
  const { mappedCount, excludedCount, unmappedCount, unmappedInUseCount } = current.totals;
  return (
    <Row gap="md" align="stretch">
      <SidePanel
        switchRole="current"
        portCount={current.totals.portCount}
        segments={[
          { label: 'mapped', count: mappedCount, tone: 'info' },
          { label: 'to map', count: unmappedInUseCount, tone: 'danger' },
          { label: 'spare', count: unmappedCount - unmappedInUseCount, tone: 'text' },
          { label: 'not moving', count: excludedCount, tone: 'neutral', isRemaining: true },
        ]}
        switchLines={current.switches.map(({ device, counts }) => ({
          device,
          summary: formatMappedCount(counts.mappedCount, counts.portCount - counts.excludedCount),
        }))}
      />
      <SidePanel
        switchRole="target"
        portCount={target.totals.portCount}
        segments={[
          { label: 'used', count: target.totals.usedCount, tone: 'info' },
          { label: 'faulty', count: target.totals.faultyCount, tone: 'danger' },
          { label: 'free', count: target.totals.freeCount, tone: 'success', isRemaining: true },
        ]}
        switchLines={target.switches.map(({ device, counts }) => ({
          device,
          summary: `${formatNumber(counts.freeCount)} of ${formatNumber(counts.portCount)} free`,
        }))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, minWidth: 0, paddingBottom: SPACING.xs },
  emptyPanel: { flex: 1, minWidth: 0, justifyContent: 'space-between' },
  switchLinks: { marginTop: 'auto' },
  switchLink: {
    justifyContent: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    paddingVertical: SPACING.sm,
  },
});
