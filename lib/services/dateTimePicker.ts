export interface DateTimePickerProps {
  label: string;
  initialValue: Date;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  onChange: (value: Date) => void;
  /** Called by a picker that closes itself, as Android's dialogs do. */
  onClose: () => void;
}
