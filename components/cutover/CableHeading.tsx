import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MappingStateBadge } from '@/components/mappings/MappingStateBadge';
import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Flex';
import { useLayout } from '@/components/ui/useLayout';
import { TOUCH_TARGET_SIZE } from '@/constants/dimensions';
import type { LocatedCable } from '@/lib/queries/cutoverCables';

interface CableHeadingProps {
  title: string;
  cable: LocatedCable;
  /** Buttons at the end of the row. */
  children?: ReactNode;
}

export function CableHeading({ title, cable, children }: CableHeadingProps): ReactElement {
  const { isPhone } = useLayout();
  const name = cable.endpointName ?? cable.description;
  return (
    <Row style={styles.row}>
      <Column isFlexible>
        <AppText variant="label" role="heading" aria-level={2} numberOfLines={1}>
          {title}
        </AppText>
        {isPhone && name !== null && (
          <AppText variant="heading" numberOfLines={1}>
            {name}
          </AppText>
        )}
      </Column>
      {cable.state !== 'mapped' && <MappingStateBadge state={cable.state} />}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { minHeight: TOUCH_TARGET_SIZE } });
