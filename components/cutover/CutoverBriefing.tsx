import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { Figure } from '@/components/ui/Figure';
import { Row } from '@/components/ui/Flex';
import { Grid } from '@/components/ui/Grid';
import { IconTile } from '@/components/ui/IconTile';
import { InversePanel } from '@/components/ui/InversePanel';
import { ListRow } from '@/components/ui/ListRow';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { ScrollBody } from '@/components/ui/ScreenBody';
import { useLayout } from '@/components/ui/useLayout';
import { useChecklistExcerpt } from '@/hooks/checklist/useChecklistExcerpt';
import { useOpenLink } from '@/hooks/useAppNavigation';
import { useProject } from '@/hooks/useProject';
import { useProjectQuery } from '@/hooks/useProjectQuery';
import { formatTime } from '@/lib/format/dates';
import { formatNumber } from '@/lib/format/numbers';
import { getCutoverCables } from '@/lib/queries/cutoverCables';
import { getReadinessCounts } from '@/lib/queries/cutoverReadiness';
import { listReadinessChecks } from '@/lib/rules/cutoverReadiness';

import { CableEnds } from './CableEnds';
import { CableFacts } from './CableFacts';
import { getMoveRoute } from './cableRoute';
import { EndFaceplate } from './RouteFaceplates';

function ReadinessCard(): ReactElement {
  const openLink = useOpenLink();
  const query = useProjectQuery(['cutoverReadiness'], getReadinessCounts, { isDeferred: true });
  return (
    <QueryBoundary query={query}>
      {(counts) => (
        <Card title="Before you start">
          {listReadinessChecks(counts).map(({ title, detail, isReady, link }) => (
            <ListRow
              key={link.screen}
              isMultiline
              hasChevron
              title={title}
              subtitle={detail}
              leading={
                isReady ? (
                  <IconTile icon="check" tone="success" />
                ) : (
                  <IconTile icon="alert-outline" tone="warning" />
                )
              }
              onPress={() => openLink(link)}
            />
          ))}
        </Card>
      )}
    </QueryBoundary>
  );
}

function FirstCableCard(): ReactElement | null {
  const cable = useProjectQuery(['firstCable'], (database, projectId) =>
    getCutoverCables(database, projectId, { mappingId: null, isExact: false }),
  ).data?.cable;
  if (!cable) return null;
  const route = getMoveRoute(cable);
  return (
    <Card title="First cable" layout="padded">
      <CableEnds {...route} />
      <CableFacts cable={cable} />
      <EndFaceplate {...route.from} />
      <EndFaceplate {...route.to} />
    </Card>
  );
}

/** The cutover before it starts: its size, its first cable, and what is still missing. */
export function CutoverBriefing({ cableCount }: { cableCount: number }): ReactElement {
  const { windowStart, windowEnd } = useProject();
  const stepCount = useChecklistExcerpt().data?.stepCount ?? 0;
  const { isWide } = useLayout();
  return (
    <ScrollBody>
      <InversePanel>
        <Row>
          <Figure label="Cables" value={formatNumber(cableCount)} />
          <Figure label="Steps" value={formatNumber(stepCount)} />
          <Figure
            label="Window"
            value={windowStart === null ? '–' : formatTime(windowStart)}
            caption={windowEnd === null ? undefined : `to ${formatTime(windowEnd)}`}
          />
        </Row>
      </InversePanel>
      <Grid columnCount={isWide ? 2 : 1}>
        <ReadinessCard />
        <FirstCableCard />
      </Grid>
    </ScrollBody>
  );
}
