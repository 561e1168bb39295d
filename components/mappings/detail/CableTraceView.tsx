import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { usePalette } from '@/components/ui/styling';
import { Touchable } from '@/components/ui/Touchable';
import { DEVICE_TYPE_ICONS } from '@/constants/appearance';
import { SPACING, TOUCH_TARGET_SIZE } from '@/constants/dimensions';
import type { Tone } from '@/constants/palette';
import { useOpenLink } from '@/hooks/useAppNavigation';
import { joinSummary } from '@/lib/format/recordLabels';
import type { MappingDetail } from '@/lib/queries/mappingDetail';
import { createTraceDiagram, type TraceLink, type TraceNode } from '@/lib/rules/traceDiagram';

import { CablePathHeading } from '../CablePathHeading';

const TILE_SIZE = 36;
const LINE_WIDTH = 2;
const HOLDS_CABLE_TEXT = 'Plugged in here';

const LINK_APPEARANCE: Record<TraceLink['kind'], { tone: Tone; dashCount: number }> = {
  cable: { tone: 'accent', dashCount: 1 },
  unknown: { tone: 'neutral', dashCount: 3 },
  gap: { tone: 'danger', dashCount: 3 },
  planned_move: { tone: 'info', dashCount: 3 },
  completed_move: { tone: 'info', dashCount: 1 },
};

/** Draws the line from a node's icon to the next, however tall the node's text is. */
function TraceLinkLine({ link }: { link: TraceLink }): ReactElement {
  const palette = usePalette();
  const { tone, dashCount } = LINK_APPEARANCE[link.kind];
  return (
    <>
      <View style={styles.line}>
        {Array.from({ length: dashCount }, (_, index) => (
          <View key={index} style={[styles.dash, { backgroundColor: palette[tone] }]} />
        ))}
      </View>
      <AppText
        variant="secondary"
        tone={link.kind === 'gap' ? 'danger' : undefined}
        style={styles.linkText}
      >
        {link.text}
      </AppText>
    </>
  );
}

function getTileTone({ breakMessage, warningMessage, holdsCable }: TraceNode): Tone | undefined {
  if (breakMessage) return 'danger';
  if (warningMessage) return 'warning';
  return holdsCable ? 'accent' : undefined;
}

function TraceNodeRow({ node }: { node: TraceNode }): ReactElement {
  const openLink = useOpenLink();
  const { title, subtitle, device, holdsCable } = node;
  const tone = getTileTone(node);
  const message = node.breakMessage ?? node.warningMessage;
  const content = (
    <Row gap="md" style={styles.node}>
      <View style={styles.tile}>
        <IconTile
          icon={device ? DEVICE_TYPE_ICONS[device.type] : 'help'}
          tone={tone}
          size={TILE_SIZE}
        />
      </View>
      <Column isFlexible>
        <AppText variant="secondaryStrong" isMonospace={device !== null}>
          {title}
        </AppText>
        <AppText variant="secondary">{subtitle}</AppText>
        {message !== null && (
          <AppText variant="secondary" tone={tone}>
            {message}
          </AppText>
        )}
        {holdsCable && (
          <AppText variant="label" tone="accent">
            {HOLDS_CABLE_TEXT}
          </AppText>
        )}
      </Column>
      {device && <Icon name="chevron-right" tone="secondaryText" />}
    </Row>
  );
  if (!device) return content;
  return (
    <Touchable
      role="link"
      aria-label={joinSummary([title, subtitle, message, holdsCable && HOLDS_CABLE_TEXT])}
      onPress={() => openLink({ screen: 'DeviceDetail', params: { deviceId: device.id } })}
    >
      {content}
    </Touchable>
  );
}

/** The vertical trace from the far end to the destination. Each hop links to its device. */
export function CableTraceView({ detail }: { detail: MappingDetail }): ReactElement {
  const { status, nodes } = createTraceDiagram(detail);
  return (
    <Column gap="sm">
      <CablePathHeading status={status} />
      <View>
        {nodes.map((node, index) => (
          <View key={index}>
            <TraceNodeRow node={node} />
            {index < nodes.length - 1 && <TraceLinkLine link={node.link} />}
          </View>
        ))}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  node: { minHeight: TOUCH_TARGET_SIZE, paddingVertical: SPACING.xs },
  tile: { alignSelf: 'flex-start' },
  line: {
    position: 'absolute',
    top: TILE_SIZE + 2 * SPACING.xs,
    bottom: 0,
    left: (TILE_SIZE - LINE_WIDTH) / 2,
    gap: 3,
  },
  dash: { flex: 1, width: LINE_WIDTH },
  linkText: {
    minHeight: SPACING.lg,
    marginLeft: TILE_SIZE + SPACING.md,
    paddingVertical: SPACING.xs,
  },
});
