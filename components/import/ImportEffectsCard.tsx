import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { listImportEffects } from '@/lib/format/importText';
import type { ImportReport } from '@/types/portImport';

/** Lists what an import adds and changes. */
export function ImportEffectsCard({
  title,
  report,
}: {
  title: string;
  report: ImportReport;
}): ReactElement {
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
