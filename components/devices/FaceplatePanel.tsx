import type { ReactElement } from 'react';
import { StyleSheet, type LayoutChangeEvent } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Flex';
import { InversePanel } from '@/components/ui/InversePanel';
import { useLayout } from '@/components/ui/useLayout';
import { useMeasuredWidth } from '@/components/ui/useMeasuredWidth';
import { SPACING } from '@/constants/dimensions';
import { DEVICE_ROLE_LABELS, MAPPING_STATE_LABELS } from '@/constants/labels';
import { formatCount } from '@/lib/format/numbers';
import { formatStandalonePort, joinSummary } from '@/lib/format/recordLabels';
import {
  describeFaceplateSection,
  listFaceplateSections,
  type FaceplateSection,
} from '@/lib/rules/faceplateGeometry';
import type { StackMember } from '@/lib/rules/portLayout';
import type { Device, DeviceType } from '@/types/entities';

import { FaceplateDrawing, type FaceplateOptions, type FaceplatePort } from './FaceplateDrawing';

/** Below this width the numbers of 48 ports side by side are too small to read. */
const FULL_SECTION_MIN_WIDTH = 540;
const MAX_SECTION_COUNT = 3;

interface FaceplateLayout<Item> {
  allSections: FaceplateSection<Item>[];
  isNarrow: boolean;
  measureWidth: (event: LayoutChangeEvent) => void;
}

/** Lays `member` out for the measured width. The sections keep their identity as the marker moves. */
function useFaceplateLayout<Item extends FaceplatePort>(
  member: StackMember<Item>,
  deviceType: DeviceType,
): FaceplateLayout<Item> {
  const { isPhone } = useLayout();
  const [width, measureWidth] = useMeasuredWidth();
  const isNarrow = width === null ? isPhone : width < FULL_SECTION_MIN_WIDTH;
  const allSections = listFaceplateSections(member, deviceType, isNarrow ? 24 : 48);
  return { allSections, isNarrow, measureWidth };
}

interface FaceplatePanelProps<Item> extends FaceplateOptions<Item> {
  device: Pick<Device, 'name' | 'type' | 'role' | 'model'>;
  member: StackMember<Item>;
  isStackMember: boolean;
  /** Draws only the section that holds the marked port, or else the first. */
  isSingleSection?: boolean;
  /** Fills the height of its parent. */
  isStretched?: boolean;
}

/** The front of one stack member on the dark surface, under its name. */
export function FaceplatePanel<Item extends FaceplatePort>({
  device,
  member,
  isStackMember,
  isSingleSection,
  isStretched,
  ...options
}: FaceplatePanelProps<Item>): ReactElement {
  const { allSections, isNarrow, measureWidth } = useFaceplateLayout(member, device.type);
  const markedPort = member.ports.find(
    ({ port }) => port.id && port.id === options.markedPortId,
  )?.port;
  const markedSection =
    allSections.find(({ ports }) => markedPort && ports.includes(markedPort)) ?? allSections[0];
  const partialSection = isSingleSection && allSections.length > 1 ? markedSection : undefined;
  const sections = partialSection ? [partialSection] : allSections.slice(0, MAX_SECTION_COUNT);
  const omittedPortCount = member.ports.length - sections.flatMap(({ ports }) => ports).length;
  // The first section counts even when it is not drawn, so that a short one is not enlarged.
  const contentWidth = Math.max(
    allSections[0]?.width ?? 0,
    ...sections.map((section) => section.width),
  );

  const deviceSummary = joinSummary([
    device.role !== 'none' && DEVICE_ROLE_LABELS[device.role],
    !isNarrow && device.model,
  ]);
  const caption = joinSummary([
    isStackMember && `Member ${member.number}`,
    partialSection ? describeFaceplateSection(partialSection) : deviceSummary,
  ]);
  const accessibilityLabel = joinSummary([
    `Front of ${device.name}`,
    caption,
    markedPort?.state &&
      `${formatStandalonePort(markedPort.label)} marked, ${MAPPING_STATE_LABELS[markedPort.state]}`,
  ]);

  return (
    <InversePanel
      accessible
      role="img"
      aria-label={accessibilityLabel}
      onLayout={measureWidth}
      style={[styles.panel, isStretched && styles.stretchedPanel]}
    >
      <Row style={styles.text}>
        <AppText
          variant="secondaryStrong"
          isMonospace
          numberOfLines={1}
          ellipsizeMode="middle"
          style={styles.name}
        >
          {device.name}
        </AppText>
        <AppText variant="secondary" numberOfLines={1} style={styles.caption}>
          {caption}
        </AppText>
      </Row>
      {sections.map((section, index) => (
        <FaceplateDrawing key={index} section={section} contentWidth={contentWidth} {...options} />
      ))}
      {!partialSection && omittedPortCount > 0 && (
        <AppText variant="secondary" style={styles.text}>
          and {formatCount(omittedPortCount, 'more port')}
        </AppText>
      )}
    </InversePanel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.xs, paddingHorizontal: 10, paddingVertical: SPACING.sm },
  stretchedPanel: { flexGrow: 1 },
  text: { paddingHorizontal: 3 },
  name: { flexShrink: 0, maxWidth: '80%' },
  caption: { flex: 1, textAlign: 'right' },
});
