import type { DateTimePickerProps } from '@/lib/services/dateTimePicker';
import { format } from 'date-fns';
import type { ReactElement } from 'react';

export function BrowserDateTimePicker(props: DateTimePickerProps): ReactElement {
  function submitValue(formData: FormData): void {
    const value = formData.get('value');
    if (typeof value === 'string') props.onChange(new Date(value));
    props.onClose();
  }

  return (
    <form style={{ display: 'flex', gap: 8, colorScheme: props.colorScheme }} action={submitValue}>
      <input
        required
        name="value"
        type="datetime-local"
        aria-label={`${props.label} picker`}
        defaultValue={format(props.initialValue, "yyyy-MM-dd'T'HH:mm")}
        style={{ flex: 1, minWidth: 0, padding: 8, fontSize: 16 }}
      />
      <button>Set</button>
    </form>
  );
}
