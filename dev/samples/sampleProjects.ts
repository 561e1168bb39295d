import { createClinicSwap } from './clinicSwap';
import { createFloorRefresh } from './floorRefresh';
import type { SampleStore } from './sampleContext';
import { createWarehouse } from './warehouse';

/** Builds one project in each status through the app's own commands. */
export async function createSampleProjects(store: SampleStore): Promise<void> {
  await createWarehouse(store);
  await createFloorRefresh(store);
  await createClinicSwap(store);
}
