import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { createStyleHook } from '@/components/ui/styling';
import { DEVICE_TYPE_ICONS } from '@/constants/appearance';
import { BORDER_WIDTH, CORNER_RADIUS, SPACING } from '@/constants/dimensions';
import { useCutoverLayout } from '@/hooks/cutover/useCutoverLayout';
import { joinSummary } from '@/lib/format/recordLabels';
import type { LocatedCable } from '@/lib/queries/cutoverCables';
import { formatSpeed } from '@/lib/rules/speeds';
import { describeVlan } from '@/lib/rules/vlans';
import type { IconName } from '@/types/ui';

interface CableFact {
  icon: IconName;
  text: string | null;
}

interface CableFactsProps {
  cable: LocatedCable;
  /** For a card whose heading names the endpoint. */
  isEndpointHidden?: boolean;
}

/** What identifies the cable in the bundle. */
export function CableFacts({ cable, isEndpointHidden }: CableFactsProps): ReactElement {
  const styles = useStyles();
  const { isCompact } = useCutoverLayout();
  const { cableLabel, panelName, vlan, speed } = cable;
  const facts: CableFact[] = [
    {
      icon: DEVICE_TYPE_ICONS.endpoint,
      text: isEndpointHidden ? null : (cable.endpointName ?? cable.description),
    },
    { icon: 'tag-outline', text: cableLabel && `Cable ${cableLabel}` },
    {
      icon: DEVICE_TYPE_ICONS.patch_panel,
      text: panelName && `${panelName} port ${cable.panelPortLabel}`,
    },
    {
      icon: 'lan',
      text: joinSummary([
        cable.isUplink && 'Uplink',
        vlan && describeVlan(vlan),
        speed && formatSpeed(speed),
      ]),
    },
    {
      icon: 'link-off',
      text: cable.linkState && cable.linkState !== 'up' ? 'No link before' : null,
    },
  ];
  if (isCompact) {
    return <AppText variant="secondary">{joinSummary(facts.map((fact) => fact.text))}</AppText>;
  }

  return (
    <Row isWrapping>
      {facts
        .filter((fact) => fact.text)
        .map(({ icon, text }) => (
          <Row key={icon} style={styles.fact}>
            <Icon name={icon} size={16} tone="secondaryText" />
            <AppText variant="secondary" tone="text" numberOfLines={1} style={styles.text}>
              {text}
            </AppText>
          </Row>
        ))}
    </Row>
  );
}

const useStyles = createStyleHook((palette) => ({
  fact: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: 7,
    borderWidth: BORDER_WIDTH,
    borderColor: palette.separator,
    borderRadius: CORNER_RADIUS.control,
    backgroundColor: palette.page,
  },
  text: { flexShrink: 1 },
}));
