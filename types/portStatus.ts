import type { MappingState, Port } from './entities';

/** A port with the mapping that uses it as its source, its destination or a hop. */
export interface PortStatus extends Pick<
  Port,
  'id' | 'deviceId' | 'label' | 'isUplink' | 'isFaulty'
> {
  /** `unmapped` when no mapping uses the port. */
  state: MappingState;
  mappingId: string | null;
}
