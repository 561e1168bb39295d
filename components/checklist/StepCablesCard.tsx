import { Fragment, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CableRow } from '@/components/cutover/CableRow';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Column } from '@/components/ui/Flex';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { SPACING } from '@/constants/dimensions';
import { useIsCutoverActive } from '@/hooks/cutover/useIsCutoverActive';
import { useOpenLink } from '@/hooks/useAppNavigation';
import { useIsReadOnly } from '@/hooks/useProject';
import { useProjectQuery } from '@/hooks/useProjectQuery';
import { describeMove } from '@/lib/format/cableText';
import { formatStepCables } from '@/lib/format/stepText';
import { listStepMappingRows } from '@/lib/queries/stepMappings';
import type { StepRow } from '@/types/checklist';

import { StepCableActions } from './StepCableActions';

const INITIAL_ROW_COUNT = 6;
const ROW_COUNT_INCREMENT = 48;

export function StepCablesCard({ step }: { step: StepRow }): ReactElement {
  const openLink = useOpenLink();
  const isReadOnly = useIsReadOnly();
  const isCutoverActive = useIsCutoverActive();
  const [limit, setLimit] = useState(INITIAL_ROW_COUNT);
  const query = useProjectQuery(
    ['stepMappingRows', step.id, limit],
    (database, projectId) =>
      listStepMappingRows(database, projectId, step.id, { offset: 0, limit }),
    { keepsPreviousData: true },
  );
  const chooseLink = {
    label: 'Choose cables',
    onPress: () => openLink({ screen: 'StepCables', params: { stepId: step.id } }),
  };

  return (
    <Card title="Cables" link={isReadOnly ? undefined : chooseLink}>
      <>
        <Column gap="md" style={styles.summary}>
          <AppText variant="secondary">{formatStepCables(step) ?? 'No cables.'}</AppText>
          {isCutoverActive && step.linkedCount > 0 && <StepCableActions step={step} />}
        </Column>
        {step.linkedCount > 0 && (
          <QueryBoundary query={query}>
            {(cables) =>
              cables.map((cable) => (
                <Fragment key={cable.id}>
                  <Divider />
                  <CableRow cable={cable} text={describeMove(cable)} />
                </Fragment>
              ))
            }
          </QueryBoundary>
        )}
      </>
      {step.linkedCount > limit && (
        <Button
          variant="text"
          label={`Show ${Math.min(step.linkedCount - limit, ROW_COUNT_INCREMENT)} more`}
          onPress={() => setLimit(limit + ROW_COUNT_INCREMENT)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
