import { FIELD_LABELS, NOT_MOVING } from '@/constants/csvFields';

import type { CsvDocument } from './csvDocument';

const FIELDS = [
  'device',
  'port',
  'vlan',
  'speed',
  'description',
  'destinationDevice',
  'destinationPort',
  'patchPanel',
  'panelPort',
  'endpoint',
  'cableLabel',
] as const;

export const TEMPLATE_CSV: CsvDocument = {
  contentName: 'Import template',
  headers: FIELDS.map((field) => FIELD_LABELS[field]),
  rows: [
    [
      'old-1',
      'Gi1/0/1',
      '10',
      '1G',
      'Reception',
      'new-1',
      'Gi1/0/1',
      'PP-A',
      '1',
      'Desk 1',
      'P-01',
    ],
    ['old-1', 'Gi1/0/2', '', '', 'Spare', '', NOT_MOVING, '', '', '', ''],
    ['old-1', 'Gi1/0/49', 'trunk', '1G', 'Uplink', 'new-1', 'Te1/1/1', '', '', '', 'F-01'],
  ],
};
