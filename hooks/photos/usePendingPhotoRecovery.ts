import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';

import type { PhotoDestination } from '@/lib/rules/preferences';
import type { ProjectRoutes } from '@/types/navigation';

import { usePreference, useSavePreferences } from '../usePreferences';
import { useProject } from '../useProject';
import { useServices } from '../useServices';
import { useShowError } from '../useShowError';
import { useSavePhoto } from './useSavePhoto';

/**
 * Android can stop the app while the camera is open. At the next launch this stores the photo on
 * its record, or reopens the issue form with its values. Call it once, beside the project's stack.
 */
export function usePendingPhotoRecovery(): void {
  const container = use(NavigationContainerRefContext);
  const { photoPicker } = useServices();
  const projectId = useProject().id;
  const pendingPhoto = usePreference('pendingPhoto');
  const savePreferences = useSavePreferences();
  const { savePhoto } = useSavePhoto('The photo you took was added');
  const showError = useShowError();

  async function recoverPhoto(destination: PhotoDestination): Promise<void> {
    const uri = await photoPicker.getPendingPhotoUri();
    if (destination.kind === 'issue_form') {
      const { issueId, draft } = destination;
      const photoUris = uri === null ? draft.photoUris : [...draft.photoUris, uri];
      const params: ProjectRoutes['IssueEditor'] = { issueId, draft: { ...draft, photoUris } };
      container?.dispatch(StackActions.push('IssueEditor', params));
    } else if (uri !== null) {
      savePhoto(destination.owner, uri);
    }
  }

  const startRecovery = useEffectEvent(() => {
    if (pendingPhoto?.projectId !== projectId) return;
    savePreferences({ pendingPhoto: null });
    recoverPhoto(pendingPhoto.destination).catch(showError);
  });
  useEffect(() => startRecovery(), []);
}
