import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { DialogCard } from '@/components/ui/dialogs/DialogCard';
import { useDialogs } from '@/components/ui/dialogs/useDialogs';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { formatCount, formatNumber } from '@/lib/format/numbers';
import type { UnreadLine } from '@/types/switchOutput';

function UnreadLineRow({ lineNumber, text }: UnreadLine): ReactElement {
  return (
    <ListRow
      isMultiline
      title={`Line ${formatNumber(lineNumber)}`}
      subtitle={
        <AppText variant="secondary" isMonospace>
          {text}
        </AppText>
      }
    />
  );
}

export function UnreadLinesNotice({ lines }: { lines: readonly UnreadLine[] }): ReactElement {
  const dialogs = useDialogs();

  function showLines(): void {
    void dialogs.openDialog<never>((close) => (
      <DialogCard
        title="Lines that could not be read"
        message="No verdict uses them. Copy the output again if they belong to a moved cable."
        cancelLabel="Close"
        onCancel={() => close(null)}
        list={<FlatList data={lines} renderItem={({ item }) => <UnreadLineRow {...item} />} />}
      />
    ));
  }

  return (
    <Notice
      tone="warning"
      message={`${formatCount(lines.length, 'table line')} could not be read.`}
      action={{ label: 'Show', onPress: showLines }}
    />
  );
}
