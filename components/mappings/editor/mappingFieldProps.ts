import type { Control } from 'react-hook-form';

import type { MappingDetail } from '@/lib/queries/mappingDetail';
import type { MappingFields, MappingInput } from '@/lib/rules/mappingEdits';

/** The props of each section of the row editor. */
export interface MappingFieldProps {
  control: Control<MappingInput, unknown, MappingFields>;
  /** The stored mapping. */
  detail: MappingDetail;
  isReadOnly: boolean;
}
