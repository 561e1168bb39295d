import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { PickerField } from '@/components/ui/forms/PickerField';
import { usePalette } from '@/components/ui/styling';
import { useServices } from '@/hooks/useServices';
import { formatFullDateTime } from '@/lib/format/dates';
import type { IsoDateTime } from '@/types/entities';

interface DateTimeFieldProps {
  label: string;
  value: IsoDateTime | null;
  /** Returns where the picker starts while the field is empty. */
  getSuggestedValue: () => Date;
  onChange: (value: IsoDateTime | null) => void;
  hint?: string;
  errorMessage?: string;
  isReadOnly: boolean;
}

export function DateTimeField({
  value,
  getSuggestedValue,
  onChange,
  ...fieldProps
}: DateTimeFieldProps): ReactElement {
  const { DateTimePicker } = useServices();
  const palette = usePalette();
  const [pickerInitialValue, setPickerInitialValue] = useState<Date | null>(null);

  function openPicker(): void {
    Keyboard.dismiss();
    setPickerInitialValue(value ? new Date(value) : getSuggestedValue());
  }

  function closePicker(): void {
    setPickerInitialValue(null);
  }

  function clearValue(): void {
    closePicker();
    onChange(null);
  }

  return (
    <PickerField
      {...fieldProps}
      icon="calendar-clock-outline"
      placeholder="Not set"
      valueText={value && formatFullDateTime(value)}
      onPress={pickerInitialValue ? closePicker : openPicker}
      onClear={clearValue}
    >
      {pickerInitialValue && (
        <DateTimePicker
          label={fieldProps.label}
          initialValue={pickerInitialValue}
          colorScheme={palette.colorScheme}
          accentColor={palette.accent}
          onChange={(date) => onChange(date.toISOString())}
          onClose={closePicker}
        />
      )}
    </PickerField>
  );
}
