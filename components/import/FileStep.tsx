import type { ReactElement } from 'react';

import { ProjectScreen } from '@/components/navigation/ProjectScreen';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Flex';
import { Grid } from '@/components/ui/Grid';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { ScrollBody } from '@/components/ui/ScreenBody';
import { useLayout } from '@/components/ui/useLayout';
import { SwitchCommandsCard } from '@/components/verification/SwitchCommandsCard';
import { MAX_IMPORT_ROW_COUNT } from '@/constants/limits';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsReadOnly } from '@/hooks/useProject';
import { TEMPLATE_CSV } from '@/lib/export/csv/templateCsv';
import { formatNumber } from '@/lib/format/numbers';
import type { TextSource } from '@/types/textSource';

import { CsvShareRow } from './CsvShareRow';
import { TextSourcePicker } from './TextSourcePicker';

const SOURCE_KINDS = [
  {
    icon: 'swap-horizontal',
    title: 'Cut sheet or port list',
    subtitle: 'Switches, ports, VLANs and destinations',
  },
  {
    icon: 'cable-data',
    title: 'Patch schedule',
    subtitle: 'Patch panels, endpoints and cable labels',
  },
  {
    icon: 'console',
    title: 'Output of a current switch',
    subtitle: 'The baseline of links and MAC addresses',
  },
] as const;

export function FileStep({ onSource }: { onSource: (source: TextSource) => void }): ReactElement {
  const { isWide } = useLayout();
  const isReadOnly = useIsReadOnly();
  const navigation = useAppNavigation();

  function openDeviceEditor(): void {
    navigation.replace('DeviceEditor', { defaults: { type: 'switch', role: 'current' } });
  }

  return (
    <ProjectScreen title="Import" summary="Choose a file · step 1 of 3" helpTopicId="import">
      {isReadOnly ? (
        <EmptyState
          icon="lock-outline"
          tone="neutral"
          title="Import is locked"
          message="An import changes the plan, so it needs a project that can be edited."
        />
      ) : (
        <ScrollBody isNarrow={!isWide}>
          <Grid columnCount={isWide ? 2 : 1}>
            <Column gap="md">
              <TextSourcePicker
                title="CSV or switch output"
                description={`Choose a CSV file or a terminal log, or paste cells from a spreadsheet. Up to ${formatNumber(MAX_IMPORT_ROW_COUNT)} rows. Nothing is saved until you have checked them.`}
                fieldLabel="Or enter the text"
                placeholder={'Switch,Port,VLAN\nold-1,Gi1/0/1,10'}
                onSource={onSource}
              />
              <Card>
                <CsvShareRow
                  title="Template"
                  description="A CSV file with the usual columns, to fill in"
                  icon="file-table-outline"
                  loadDocument={() => TEMPLATE_CSV}
                />
                <ListRow
                  isMultiline
                  hasChevron
                  title="No file? Add the switch by hand"
                  subtitle="Choose its model, or give a port count"
                  leading={<IconTile icon="dns-outline" />}
                  onPress={openDeviceEditor}
                />
              </Card>
            </Column>
            <Column gap="md">
              <Card title="What you can import">
                {SOURCE_KINDS.map(({ icon, title, subtitle }) => (
                  <ListRow
                    key={title}
                    isMultiline
                    title={title}
                    subtitle={subtitle}
                    leading={<IconTile icon={icon} />}
                  />
                ))}
              </Card>
              <SwitchCommandsCard />
            </Column>
          </Grid>
        </ScrollBody>
      )}
    </ProjectScreen>
  );
}
