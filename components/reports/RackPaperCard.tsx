import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { PDF_KIND_LABELS } from '@/constants/reports';
import { formatCount } from '@/lib/format/numbers';
import type { PdfContent } from '@/types/report';

const NO_CABLES_MESSAGE = 'Map a port to a destination first';

interface RackPaperCardProps {
  cableCount: number;
  deviceCount: number;
  onCreate: (content: PdfContent) => void;
}

export function RackPaperCard({
  cableCount,
  deviceCount,
  onCreate,
}: RackPaperCardProps): ReactElement {
  const sheets = [
    {
      kind: 'cutSheet',
      icon: 'clipboard-check-outline',
      itemCount: cableCount,
      description: `${formatCount(cableCount, 'cable')} in working order, with tick boxes`,
      emptyMessage: NO_CABLES_MESSAGE,
    },
    {
      kind: 'cableLabels',
      icon: 'tag-multiple-outline',
      itemCount: cableCount,
      description: `${formatCount(cableCount, 'QR label')} naming both ends`,
      emptyMessage: NO_CABLES_MESSAGE,
    },
    {
      kind: 'deviceLabels',
      icon: 'qrcode',
      itemCount: deviceCount,
      description: `${formatCount(deviceCount, 'QR label')} with name and position`,
      emptyMessage: 'Add a device first',
    },
  ] as const;

  return (
    <Card title="Paper for the rack">
      {sheets.map(({ kind, icon, itemCount, description, emptyMessage }) => (
        <ListRow
          key={kind}
          title={PDF_KIND_LABELS[kind]}
          subtitle={itemCount === 0 ? emptyMessage : description}
          leading={<IconTile icon={icon} />}
          isMultiline
          hasChevron={itemCount > 0}
          onPress={itemCount > 0 ? () => onCreate({ kind }) : undefined}
        />
      ))}
    </Card>
  );
}
