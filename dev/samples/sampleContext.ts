import type { ProjectContext, StoreContext } from '@/lib/commands/context';
import { createProject } from '@/lib/commands/projects';
import type { ProjectInput } from '@/lib/rules/projects';
import type { Clock } from '@/lib/services/clock';
import type { ImageEncoder } from '@/lib/services/imageEncoder';
import { addSeconds } from 'date-fns';

export interface SampleStore extends StoreContext {
  imageEncoder: ImageEncoder;
}

/** A clock that the sample sets, so that its history is spread over a realistic period. */
interface SampleClock extends Clock {
  setNow: (now: Date) => void;
  advanceSeconds: (seconds: number) => void;
}

export interface SampleContext extends SampleStore, ProjectContext {
  clock: SampleClock;
}

function createSampleClock(initialNow: Date): SampleClock {
  let now = initialNow;
  return {
    getNow: () => now,
    setNow(nextNow) {
      now = nextNow;
    },
    advanceSeconds(seconds) {
      now = addSeconds(now, seconds);
    },
  };
}

export async function createSampleProject(
  store: SampleStore,
  createdAt: Date,
  input: ProjectInput,
): Promise<SampleContext> {
  const clock = createSampleClock(createdAt);
  const project = await createProject({ ...store, clock }, input);
  return { ...store, clock, projectId: project.id, operator: project.operatorName };
}
