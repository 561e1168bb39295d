import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Divider } from '@/components/ui/Divider';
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
        <>
          <Divider />
          <View style={styles.actions}>
            <MappingDetailActions mapping={mapping} />
          </View>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, padding: SPACING.lg },
  actions: { padding: SPACING.lg, paddingTop: SPACING.md },
});
