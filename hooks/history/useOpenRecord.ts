import { getRecordLink, type RecordReference } from '@/lib/queries/recordLinks';
import type { ScreenLink } from '@/types/navigation';

import { useOpenLink } from '../useAppNavigation';
import { useOpenSection } from '../useOpenSection';
import { useProject } from '../useProject';
import { useServices } from '../useServices';
import { useShowError } from '../useShowError';

/** Returns a function that opens a record's screen, or says that the record was deleted. */
export function useOpenRecord(): (record: RecordReference) => void {
  const { database } = useServices();
  const projectId = useProject().id;
  const openLink = useOpenLink();
  const openSection = useOpenSection();
  const showError = useShowError();

  function navigateTo(link: ScreenLink): void {
    if (link.screen === 'Home') openSection('Home');
    else openLink(link);
  }

  return (record) => void getRecordLink(database, projectId, record).then(navigateTo, showError);
}
