import type { ExportFile } from '@/lib/services/fileStore';
import type { CameraPermission } from '@/lib/services/scanner';
import { create } from 'zustand';

interface PreviewState {
  /** Null until the database is open. */
  projectCount: number | null;
  /** The app is unmounted while a dev control writes, and then starts as after a relaunch. */
  isWriting: boolean;
  cameraPermission: CameraPermission;
  areFileWritesFailing: boolean;
  sharedFile: ExportFile | null;
  previewedFile: ExportFile | null;
  isSettingsBarVisible: boolean;
}

/** The state of the simulated device, shared by the stand-ins and the bars around the app. */
export const usePreviewStore = create<PreviewState>(() => ({
  projectCount: null,
  isWriting: false,
  cameraPermission: 'granted',
  areFileWritesFailing: false,
  sharedFile: null,
  previewedFile: null,
  isSettingsBarVisible: false,
}));
