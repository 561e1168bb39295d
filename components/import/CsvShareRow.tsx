import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { usePalette } from '@/components/ui/styling';
import { useShareCsv, type CsvLoader } from '@/hooks/import/useShareCsv';
import type { IconName } from '@/types/ui';

interface CsvShareRowProps {
  title: string;
  description: string;
  icon: IconName;
  loadDocument: CsvLoader;
}

/** A row of a `Card` that hands a CSV file to the share sheet. */
export function CsvShareRow({
  title,
  description,
  icon,
  loadDocument,
}: CsvShareRowProps): ReactElement {
  const palette = usePalette();
  const { shareCsv, isSharing } = useShareCsv(loadDocument);
  return (
    <ListRow
      isMultiline
      title={title}
      subtitle={description}
      accessibilityLabel={`Export ${title.toLowerCase()} as CSV`}
      leading={<IconTile icon={icon} />}
      trailing={
        isSharing ? (
          <ActivityIndicator color={palette.accent} />
        ) : (
          <Icon name="export-variant" tone="accent" />
        )
      }
      isDisabled={isSharing}
      onPress={shareCsv}
    />
  );
}
