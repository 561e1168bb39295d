import type { Mapping, Port } from './entities';

type PortFields = Pick<Port, 'label' | 'labelKey' | 'isUplink'>;

export interface AutoMapSource extends PortFields, Pick<Mapping, 'state' | 'isExcluded'> {
  mappingId: string;
  deviceName: string;
  description: string | null;
  isInUse: boolean;
}

export interface AutoMapTarget extends PortFields, Pick<Port, 'id' | 'isFaulty'> {
  /** The label of the source that already has this destination. */
  mappedFrom: string | null;
}

export interface AutoMapPorts {
  /** Every port of the switches that the scope touches, since a position depends on its neighbors. */
  sourcePorts: AutoMapSource[];
  targetDeviceName: string;
  targetPorts: AutoMapTarget[];
}
