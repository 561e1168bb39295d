import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MappingActionBar } from '@/components/cutover/MappingActionBar';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Flex';
import { FORM_MAX_WIDTH, SPACING } from '@/constants/dimensions';
import { useAddPhoto } from '@/hooks/photos/useAddPhoto';
import { useOpenLink } from '@/hooks/useAppNavigation';
import { useIsReadOnly } from '@/hooks/useProject';
import type { MappingRow } from '@/types/mappingRow';

export function MappingDetailActions({ mapping }: { mapping: MappingRow }): ReactElement {
  const openLink = useOpenLink();
  const isReadOnly = useIsReadOnly();
  const photoAction = useAddPhoto({ ownerType: 'mapping', ownerId: mapping.id });

  return (
    <Column gap="sm" style={styles.actions}>
      <Row>
        <Button
          isFlexible
          label="Edit"
          icon={isReadOnly ? 'lock-outline' : 'pencil-outline'}
          onPress={() => openLink({ screen: 'MappingEditor', params: { mappingId: mapping.id } })}
        />
        <Button {...photoAction} isFlexible label="Photo" />
        <Button
          isFlexible
          label="Issue"
          icon="plus"
          isDisabled={isReadOnly}
          onPress={() =>
            openLink({
              screen: 'IssueEditor',
              params: { target: { targetType: 'mapping', targetId: mapping.id } },
            })
          }
        />
      </Row>
      <MappingActionBar mapping={mapping} />
    </Column>
  );
}

const styles = StyleSheet.create({
  actions: { alignSelf: 'center', width: '100%', maxWidth: FORM_MAX_WIDTH - 2 * SPACING.lg },
});
