import type { CameraPermission } from '@/lib/services/scanner';
import type { Services } from '@/lib/services/services';

import { alterAuditEntry } from './alterAuditEntry';
import { usePreviewStore } from './previewStore';
import { generateProject, type GeneratedProjectOptions } from './samples/generateProject';
import type { SampleStore } from './samples/sampleContext';
import { createSampleProjects } from './samples/sampleProjects';

/** Available in the browser console as `patchoverDev`. */
export interface DevControls {
  loadSampleProjects(): Promise<void>;
  generateProject(options: GeneratedProjectOptions): Promise<void>;
  /** Changes the operator of entry `seq` in every project, as an outside editor would. */
  alterAuditEntry(seq: number): Promise<void>;
  setFileWritesFailing(areFileWritesFailing: boolean): void;
  setCameraPermission(cameraPermission: CameraPermission): void;
}

declare global {
  interface Window {
    patchoverDev: DevControls;
  }
}

export function createDevControls(services: Services): DevControls {
  async function writeAndRelaunch(write: (store: SampleStore) => Promise<unknown>): Promise<void> {
    usePreviewStore.setState({ isWriting: true });
    try {
      await write({ ...services, database: await services.openDatabase() });
    } finally {
      usePreviewStore.setState({ isWriting: false });
    }
  }

  return {
    loadSampleProjects: () => writeAndRelaunch(createSampleProjects),
    generateProject: (options) => writeAndRelaunch((context) => generateProject(context, options)),
    alterAuditEntry: (seq) => writeAndRelaunch(({ database }) => alterAuditEntry(database, seq)),
    setFileWritesFailing: (areFileWritesFailing) =>
      usePreviewStore.setState({ areFileWritesFailing }),
    setCameraPermission: (cameraPermission) => usePreviewStore.setState({ cameraPermission }),
  };
}
