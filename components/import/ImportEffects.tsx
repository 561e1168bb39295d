import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { DialogCard } from '@/components/ui/dialogs/DialogCard';
import { useDialogs } from '@/components/ui/dialogs/useDialogs';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { listImportEffects } from '@/lib/format/importText';
import { joinSummary } from '@/lib/format/recordLabels';
import type { ImportReport } from '@/types/portImport';

interface ImportEffectsProps {
  title?: string;
  report: ImportReport;
}

/** Lists what an import adds and changes. */
export function ImportEffectsCard({ title, report }: ImportEffectsProps): ReactElement {
  return (
    <Card title={title}>
      {listImportEffects(report).map((effect) => (
        <ListRow
          key={effect.title}
          isMultiline
          title={effect.title}
          subtitle={effect.detail}
          leading={<IconTile icon={effect.icon} />}
        />
      ))}
    </Card>
  );
}

/** One row that opens `ImportEffectsCard` in a dialog, for layouts without a detail pane. */
export function ImportEffectsRow({ title, report }: Required<ImportEffectsProps>): ReactElement {
  const dialogs = useDialogs();

  function showEffects(): void {
    void dialogs.openDialog<never>((close) => (
      <DialogCard title={title} cancelLabel="Close" onCancel={() => close(null)}>
        <ImportEffectsCard report={report} />
      </DialogCard>
    ));
  }

  return (
    <ListRow
      hasChevron
      title={title}
      subtitle={joinSummary(listImportEffects(report).map((effect) => effect.title))}
      leading={<IconTile icon="playlist-plus" />}
      onPress={showEffects}
    />
  );
}
