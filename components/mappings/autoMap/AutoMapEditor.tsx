import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ProjectScreen } from '@/components/navigation/ProjectScreen';
import { Column, Row } from '@/components/ui/Flex';
import { SegmentedControl } from '@/components/ui/forms/ChoiceField';
import { Notice } from '@/components/ui/Notice';
import { FixedBody } from '@/components/ui/ScreenBody';
import { useShowToast } from '@/components/ui/toastStore';
import { useCloseScreen } from '@/components/ui/useCloseScreen';
import { useLayout } from '@/components/ui/useLayout';
import { SPACING } from '@/constants/dimensions';
import type { AutoMapDraft } from '@/hooks/mappings/useAutoMapDraft';
import { useProjectCommand } from '@/hooks/useCommand';
import { useIsReadOnly } from '@/hooks/useProject';
import { applyAutoMap } from '@/lib/commands/mappings/applyAutoMap';
import { formatCount } from '@/lib/format/numbers';

import { AutoMapFaceplates } from './AutoMapFaceplates';
import { AutoMapOptionFields } from './AutoMapOptionFields';
import { AutoMapPairList } from './AutoMapPairList';
import { AutoMapProblems, AutoMapSummary } from './AutoMapSummary';

const TABS = [
  { value: 'options', label: 'Options' },
  { value: 'preview', label: 'Preview' },
] as const;

function TabbedLayout({ draft }: { draft: AutoMapDraft }): ReactElement {
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('options');
  const isPlanEmpty = draft.plan.assignments.length === 0 && draft.plan.problems.length === 0;
  return (
    <>
      <SegmentedControl label="View" options={TABS} value={tab} onChange={setTab} />
      {tab === 'preview' ? (
        <>
          <AutoMapProblems draft={draft} />
          <AutoMapPairList draft={draft} />
        </>
      ) : (
        <ScrollView contentContainerStyle={styles.options}>
          <AutoMapSummary draft={draft} />
          {isPlanEmpty && <Notice tone="info" message="None of these ports needs a destination." />}
          <AutoMapOptionFields draft={draft} />
          <AutoMapFaceplates draft={draft} />
        </ScrollView>
      )}
    </>
  );
}

function TwoColumnLayout({ draft }: { draft: AutoMapDraft }): ReactElement {
  const { isShort } = useLayout();
  return (
    <Row isFlexible gap="lg" align="stretch">
      <Column style={styles.optionColumn}>
        <ScrollView contentContainerStyle={styles.options}>
          {isShort && <AutoMapSummary draft={draft} />}
          <AutoMapOptionFields draft={draft} />
          <AutoMapFaceplates draft={draft} />
        </ScrollView>
      </Column>
      <Column isFlexible gap="md">
        {!isShort && <AutoMapSummary draft={draft} />}
        <AutoMapPairList draft={draft} />
      </Column>
    </Row>
  );
}

export function AutoMapEditor({ draft }: { draft: AutoMapDraft }): ReactElement {
  const { setup, options, plan } = draft;
  const closeScreen = useCloseScreen();
  const showToast = useShowToast();
  const { isNarrow } = useLayout();
  const isReadOnly = useIsReadOnly();
  const command = useProjectCommand(applyAutoMap);

  function applyPlan(): void {
    command.run(options, ({ summary }) => {
      showToast({ message: summary });
      closeScreen();
    });
  }

  return (
    <ProjectScreen
      title="Auto-map"
      summary={`${setup.sourceDeviceNames.join(', ')} to ${setup.targetDeviceName}`}
      helpTopicId="portMap"
      primaryAction={{
        label:
          plan.assignments.length > 0
            ? `Map ${formatCount(plan.assignments.length, 'port')}`
            : 'Apply',
        icon: 'auto-fix',
        isDisabled: isReadOnly || !draft.canApply,
        isLoading: command.isPending,
        onPress: applyPlan,
      }}
    >
      <FixedBody>
        {isNarrow ? <TabbedLayout draft={draft} /> : <TwoColumnLayout draft={draft} />}
      </FixedBody>
    </ProjectScreen>
  );
}

const styles = StyleSheet.create({
  optionColumn: { width: '45%', maxWidth: 420 },
  options: { gap: SPACING.md },
});
