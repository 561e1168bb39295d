import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { Grid } from '@/components/ui/Grid';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { ScrollBody } from '@/components/ui/ScreenBody';
import { useLayout } from '@/components/ui/useLayout';
import { SECTIONS } from '@/constants/sections';
import { useMovePace } from '@/hooks/cutover/useMovePace';
import { useOpenLink } from '@/hooks/useAppNavigation';
import { useProject } from '@/hooks/useProject';
import { formatFullDateTime, formatWindow } from '@/lib/format/dates';
import type { ScreenLink } from '@/types/navigation';
import type { IconName } from '@/types/ui';

import { CutoverStatusPanel } from './CutoverStatusPanel';

const RECORD_LINKS: readonly {
  title: string;
  subtitle: string;
  icon: IconName;
  link: ScreenLink;
}[] = [
  {
    title: 'Port map',
    subtitle: 'Where each cable is now',
    icon: SECTIONS.PortMap.icon,
    link: { screen: 'PortMap' },
  },
  {
    title: 'Checklist',
    subtitle: 'The outcome of each step',
    icon: SECTIONS.Checklist.icon,
    link: { screen: 'Checklist' },
  },
  {
    title: 'Rollbacks',
    subtitle: 'Cables moved back, and corrections',
    icon: 'undo',
    link: { screen: 'Rollbacks' },
  },
  {
    title: 'Reports',
    subtitle: 'The whole record as a PDF',
    icon: SECTIONS.Reports.icon,
    link: { screen: 'Reports' },
  },
];

/** The cutover of a project that is signed off or archived. */
export function CutoverRecord(): ReactElement {
  const { windowStart, windowEnd, cutoverStartedAt, signedAt, signedBy, overrideReason } =
    useProject();
  const { isWide } = useLayout();
  const openLink = useOpenLink();
  const lastMovedAt = useMovePace()?.lastMovedAt;
  return (
    <ScrollBody>
      <CutoverStatusPanel />
      <Grid columnCount={isWide ? 2 : 1}>
        <Card title="Timeline">
          <DetailRow label="Window" value={formatWindow(windowStart, windowEnd)} />
          <DetailRow
            label="Started"
            value={cutoverStartedAt === null ? 'Not started' : formatFullDateTime(cutoverStartedAt)}
          />
          {lastMovedAt && (
            <DetailRow label="Last cable moved" value={formatFullDateTime(lastMovedAt)} />
          )}
          {signedAt !== null && (
            <DetailRow label="Signed off" value={formatFullDateTime(signedAt)} />
          )}
          {signedBy !== null && <DetailRow label="Signed by" value={signedBy} />}
          {overrideReason !== null && <DetailRow label="Override reason" value={overrideReason} />}
        </Card>
        <Card title="Records">
          {RECORD_LINKS.map(({ icon, link, ...text }) => (
            <ListRow
              key={link.screen}
              {...text}
              isMultiline
              hasChevron
              leading={<IconTile icon={icon} />}
              onPress={() => openLink(link)}
            />
          ))}
        </Card>
      </Grid>
    </ScrollBody>
  );
}
