import { useDrawerStatus, type DrawerContentComponentProps } from '@react-navigation/drawer';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Divider } from '@/components/ui/Divider';
import { Column } from '@/components/ui/Flex';
import { useLayout } from '@/components/ui/useLayout';
import { SPACING } from '@/constants/dimensions';
import { SECTION_GROUPS, type SectionName } from '@/constants/sections';
import { useOpenSection } from '@/hooks/useOpenSection';
import { useSectionSummaries } from '@/hooks/useSectionSummaries';

import { DrawerFooter } from './DrawerFooter';
import { DrawerHeader } from './DrawerHeader';
import { DrawerRow } from './DrawerRow';

interface DrawerContentProps extends Pick<DrawerContentComponentProps, 'navigation'> {
  activeSection: SectionName;
  /** False for the rail. */
  isExpanded: boolean;
}

export function DrawerContent({
  activeSection,
  isExpanded,
  navigation,
}: DrawerContentProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { isPhone } = useLayout();
  const openSection = useOpenSection();
  const isHidden = useDrawerStatus() === 'closed' && isPhone;
  const summaries = useSectionSummaries(isExpanded && !isHidden);
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
  };

  function selectSection(sectionName: SectionName): void {
    navigation.closeDrawer();
    openSection(sectionName);
  }

  return (
    <Column
      isFlexible
      role="navigation"
      aria-label="Project"
      aria-hidden={isHidden}
      collapsable={false}
      style={safeAreaPadding}
    >
      <DrawerHeader isExpanded={isExpanded} />
      <Divider />
      <ScrollView
        showsVerticalScrollIndicator={false}
        contentContainerStyle={[styles.sections, !isExpanded && styles.railSections]}
      >
        {SECTION_GROUPS.map(({ title, sectionNames }) => (
          <View key={title}>
            {isExpanded && (
              <AppText variant="label" style={styles.groupTitle}>
                {title}
              </AppText>
            )}
            {sectionNames.map((sectionName) => (
              <DrawerRow
                key={sectionName}
                sectionName={sectionName}
                description={summaries[sectionName]}
                isActive={sectionName === activeSection}
                isExpanded={isExpanded}
                onSelect={selectSection}
              />
            ))}
          </View>
        ))}
      </ScrollView>
      <Divider />
      <DrawerFooter isExpanded={isExpanded} />
    </Column>
  );
}

const styles = StyleSheet.create({
  sections: { gap: SPACING.sm, padding: SPACING.sm },
  railSections: { gap: SPACING.md, paddingHorizontal: 2 },
  groupTitle: { paddingHorizontal: SPACING.sm, paddingVertical: 6 },
});
