import { StackActions } from '@react-navigation/native';

import { getScanMatchLink } from '@/lib/rules/scanning';
import type { ScannedRecord } from '@/types/scanMatch';

import { useIsCutoverActive } from '../cutover/useIsCutoverActive';
import { useAppNavigation } from '../useAppNavigation';
import { useOpenSection } from '../useOpenSection';

/** Returns a function that replaces Scan with a record, so that Back skips the camera. */
export function useOpenScanMatch(): (record: ScannedRecord) => void {
  const navigation = useAppNavigation();
  const openSection = useOpenSection();
  const isCutoverActive = useIsCutoverActive();

  return (record) => {
    const link = getScanMatchLink(record, isCutoverActive);
    const previousRouteName = navigation.getState().routes.at(-2)?.name;
    // Scanning cable after cable from Cutover must not add a screen to the stack each time.
    if (link.screen === 'Cutover' && previousRouteName === 'Cutover') {
      openSection('Cutover', link.params);
    } else {
      navigation.dispatch(StackActions.replace(link.screen, link.params));
    }
  };
}
