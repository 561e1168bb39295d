import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ComponentType, type ReactElement } from 'react';
import { Platform } from 'react-native';

import type { DateTimePickerProps } from '../dateTimePicker';

/** Android has no combined picker, so a date dialog is followed by a time dialog. */
function AndroidDateTimePicker({ initialValue, onChange, onClose }: DateTimePickerProps): null {
  const openDialogs = useEffectEvent(() => {
    function openTimeDialog(date: Date): void {
      DateTimePickerAndroid.open({
        mode: 'time',
        value: date,
        is24Hour: true,
        onValueChange: (_event, dateTime) => {
          onChange(dateTime);
          onClose();
        },
        onDismiss: onClose,
        onError: onClose,
      });
    }

    DateTimePickerAndroid.open({
      mode: 'date',
      value: initialValue,
      onValueChange: (_event, date) => openTimeDialog(date),
      onDismiss: onClose,
      onError: onClose,
    });
  });
  useEffect(() => openDialogs(), []);
  return null;
}

/** The inline picker has no confirm button, so the value that it opens with counts as chosen. */
function IosDateTimePicker(props: DateTimePickerProps): ReactElement {
  const [value, setValue] = useState(props.initialValue);
  const reportValue = useEffectEvent(props.onChange);
  useEffect(() => reportValue(value), [value]);

  return (
    <NativePicker
      aria-label={props.label}
      mode="datetime"
      display="inline"
      value={value}
      themeVariant={props.colorScheme}
      accentColor={props.accentColor}
      onValueChange={(_event, dateTime) => setValue(dateTime)}
    />
  );
}

export function getNativeDateTimePicker(): ComponentType<DateTimePickerProps> {
  return Platform.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker;
}
