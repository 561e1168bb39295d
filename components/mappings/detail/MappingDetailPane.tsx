import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { BottomBar } from '@/components/ui/BottomBar';
import { SPACING } from '@/constants/dimensions';
import type { MappingDetail } from '@/lib/queries/mappingDetail';

import { MappingDetailActions } from './MappingDetailActions';
import { MappingOverview } from './MappingOverview';
import { MappingRecords } from './MappingRecords';

interface MappingDetailPaneProps {
  detail: MappingDetail;
  hasActions: boolean;
}

export function MappingDetailPane({ detail, hasActions }: MappingDetailPaneProps): ReactElement {
  const { mapping } = detail;
  return (
    <>
      <ScrollView key={mapping.id} contentContainerStyle={styles.content}>
        <MappingOverview detail={detail} />
        <MappingRecords mapping={mapping} />
      </ScrollView>
      {hasActions && (
        <BottomBar isInPane>
          <MappingDetailActions detail={detail} />
        </BottomBar>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, padding: SPACING.lg },
});
