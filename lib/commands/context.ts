import type { Database } from '@/lib/database/schema';
import type { Clock } from '@/lib/services/clock';
import type { CryptoService } from '@/lib/services/crypto';
import type { FileStore } from '@/lib/services/fileStore';
import type { IsoDateTime, Project } from '@/types/entities';

/** What a command on the whole store needs. */
export interface StoreContext {
  database: Database;
  crypto: CryptoService;
  clock: Clock;
  fileStore: FileStore;
}

/** What a command on one project needs. */
export interface ProjectContext extends StoreContext {
  projectId: string;
  operator: string;
}

/** What the body of a command receives inside its transaction. */
export interface CommandScope {
  transaction: Database;
  /** The project as it was when the transaction began. */
  project: Project;
  operator: string;
  now: IsoDateTime;
  createId: () => string;
}
