import { delay } from '@/lib/delay';
import type { CameraPermission } from '@/lib/services/scanner';
import type { Services } from '@/lib/services/services';

import { alterAuditEntry } from './alterAuditEntry';
import { usePreviewStore, type DatabaseCondition } from './previewStore';
import { generateBenchmarkProject, type BenchmarkProjectOptions } from './samples/benchmarkProject';
import { generateProject, type GeneratedProjectOptions } from './samples/generateProject';
import type { SampleStore } from './samples/sampleContext';
import { createSampleProjects } from './samples/sampleProjects';
import { getSqlIdleMs } from './sqlActivity';

/** Available in the browser console as `patchoverDev`. */
export interface DevControls {
  loadSampleProjects(): Promise<void>;
  generateProject(options: GeneratedProjectOptions): Promise<void>;
  generateBenchmarkProject(options: BenchmarkProjectOptions): Promise<void>;
  getSqlIdleMs(): Promise<number>;
  /** Changes the operator of entry `seq` in every project, as an outside editor would. */
  alterAuditEntry(seq: number): Promise<void>;
  setFileWritesFailing(areFileWritesFailing: boolean): void;
  setCameraPermission(cameraPermission: CameraPermission): void;
  setDatabaseCondition(databaseCondition: DatabaseCondition): void;
  relaunchApp(): Promise<void>;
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
    generateBenchmarkProject: (options) =>
      writeAndRelaunch((context) => generateBenchmarkProject(context, options)),
    getSqlIdleMs: () => services.openDatabase().then(getSqlIdleMs),
    alterAuditEntry: (seq) => writeAndRelaunch(({ database }) => alterAuditEntry(database, seq)),
    setFileWritesFailing: (areFileWritesFailing) =>
      usePreviewStore.setState({ areFileWritesFailing }),
    setCameraPermission: (cameraPermission) => usePreviewStore.setState({ cameraPermission }),
    setDatabaseCondition: (databaseCondition) => usePreviewStore.setState({ databaseCondition }),
    relaunchApp: () => writeAndRelaunch(() => delay(0)),
  };
}
