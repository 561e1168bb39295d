import type { ExportFile } from '@/lib/services/fileStore';
import type { CameraPermission } from '@/lib/services/scanner';
import { create } from 'zustand';

/** While `stalled`, statements wait for another condition; while `failing`, they throw. */
export type DatabaseCondition = 'working' | 'stalled' | 'failing';

interface PreviewState {
  /** Null until the database is open. */
  projectCount: number | null;
  /** The app is unmounted while a dev control writes, and then starts as after a relaunch. */
  isWriting: boolean;
  cameraPermission: CameraPermission;
  areFileWritesFailing: boolean;
  databaseCondition: DatabaseCondition;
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
  databaseCondition: 'working',
  sharedFile: null,
  previewedFile: null,
  isSettingsBarVisible: false,
}));
