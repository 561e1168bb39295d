import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { Figure } from '@/components/ui/Figure';
import { Row } from '@/components/ui/Flex';
import { IconTile } from '@/components/ui/IconTile';
import { InversePanel } from '@/components/ui/InversePanel';
import { ListRow } from '@/components/ui/ListRow';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { ScrollBody } from '@/components/ui/ScreenBody';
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

/** The cutover before it starts: its size, its first cable, and what is still missing. */
export function CutoverBriefing({ cableCount }: { cableCount: number }): ReactElement {
  const { windowStart, windowEnd } = useProject();
  const stepCount = useChecklistExcerpt().data?.stepCount ?? 0;
  const firstCable = useProjectQuery(['firstCable'], (database, projectId) =>
    getCutoverCables(database, projectId, { mappingId: null, isExact: false }),
  ).data?.cable;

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
      {firstCable && (
        <Card title="First cable" layout="padded">
          <CableEnds {...getMoveRoute(firstCable)} />
          <CableFacts cable={firstCable} />
        </Card>
      )}
      <ReadinessCard />
    </ScrollBody>
  );
}
