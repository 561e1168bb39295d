import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MappingActionBar } from '@/components/cutover/MappingActionBar';
import { NarrowBarContent } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Flex';
import { useLayout } from '@/components/ui/useLayout';
import { SPACING } from '@/constants/dimensions';
import { useIsCutoverActive } from '@/hooks/cutover/useIsCutoverActive';
import { useChooseDestination } from '@/hooks/mappings/useChooseDestination';
import { useAddPhoto } from '@/hooks/photos/useAddPhoto';
import { useOpenLink } from '@/hooks/useAppNavigation';
import { useIsReadOnly } from '@/hooks/useProject';
import type { MappingDetail } from '@/lib/queries/mappingDetail';

function RecordButtons({
  mappingId,
  isLarge,
}: {
  mappingId: string;
  isLarge: boolean;
}): ReactElement {
  const openLink = useOpenLink();
  const isReadOnly = useIsReadOnly();
  const photoAction = useAddPhoto({ ownerType: 'mapping', ownerId: mappingId });
  const target = { targetType: 'mapping', targetId: mappingId } as const;
  return (
    <Row>
      <Button
        isFlexible
        isLarge={isLarge}
        label="Edit"
        icon={isReadOnly ? 'lock-outline' : 'pencil-outline'}
        onPress={() => openLink({ screen: 'MappingEditor', params: { mappingId } })}
      />
      <Button {...photoAction} isFlexible isLarge={isLarge} label="Photo" />
      <Button
        isFlexible
        isLarge={isLarge}
        label="Issue"
        icon="plus"
        isDisabled={isReadOnly}
        onPress={() => openLink({ screen: 'IssueEditor', params: { target } })}
      />
    </Row>
  );
}

/** Edit, Photo and Issue, then the mapping's next step. A short window has them on one line. */
export function MappingDetailActions({ detail }: { detail: MappingDetail }): ReactElement {
  const { mapping } = detail;
  const { isShort } = useLayout();
  const isCutoverActive = useIsCutoverActive();
  const destinationAction = useChooseDestination(detail);
  const groupStyle = isShort && styles.inlineGroup;
  return (
    <NarrowBarContent>
      <View style={[styles.actions, isShort && styles.inlineActions]}>
        <View style={groupStyle}>
          <RecordButtons mappingId={mapping.id} isLarge={isShort} />
        </View>
        {destinationAction && (
          <View style={groupStyle}>
            <Button {...destinationAction} isLarge variant="filled" />
          </View>
        )}
        {isCutoverActive && mapping.state !== 'unmapped' && (
          <View style={groupStyle}>
            <MappingActionBar mapping={mapping} />
          </View>
        )}
      </View>
    </NarrowBarContent>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.sm },
  inlineActions: { flexDirection: 'row' },
  inlineGroup: { flex: 1 },
});
