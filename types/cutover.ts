import type { IsoDateTime } from './entities';
import type { MappingRow } from './mappingRow';

/** The states of a cable that has been handled and is not verified yet. */
export const QUEUE_STATES = ['moved', 'failed', 'rolled_back'] as const;
export type QueueState = (typeof QUEUE_STATES)[number];

/** What an action needs to change a mapping and to name it in its result. */
export type CableReference = Pick<MappingRow, 'id' | 'state' | 'sourcePortLabel'>;

/** The cables that one command marked as moved. */
export interface MoveBatch {
  movedAt: IsoDateTime;
  cableCount: number;
}
