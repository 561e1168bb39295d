import type { ReactElement } from 'react';

import { ChoiceField, type ChoiceOption } from '@/components/ui/forms/ChoiceField';
import { usePreference, useSavePreferences } from '@/hooks/usePreferences';
import type { PaperSize } from '@/lib/rules/preferences';

export const PAPER_SIZE_OPTIONS: ChoiceOption<PaperSize>[] = [
  { value: 'a4', label: 'A4' },
  { value: 'letter', label: 'Letter' },
];

export function PaperSizeField(): ReactElement {
  const paperSize = usePreference('paperSize');
  const savePreferences = useSavePreferences();
  return (
    <ChoiceField
      label="Paper size"
      hint="For reports, cut sheets and labels."
      options={PAPER_SIZE_OPTIONS}
      value={paperSize}
      onChange={(value) => savePreferences({ paperSize: value })}
    />
  );
}
