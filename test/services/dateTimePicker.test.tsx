import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { getNativeDateTimePicker } from '@/lib/services/expo/dateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));

const INITIAL_VALUE = new Date('2027-01-16T22:00:00Z');
const CHOSEN_DATE = new Date('2027-01-20T22:00:00Z');
const CHOSEN_DATE_TIME = new Date('2027-01-20T23:30:00Z');

async function renderPicker(platform) {
  const replacedPlatform = jest.replaceProperty(Platform, 'OS', platform);
  const DateTimePicker = getNativeDateTimePicker();
  replacedPlatform.restore();
  const callbacks = { onChange: jest.fn(), onClose: jest.fn() };
  await render(<DateTimePicker label="Window start" initialValue={INITIAL_VALUE} {...callbacks} />);
  return callbacks;
}

function getOpenDialog() {
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

describe('on Android', () => {
  it('follows the date dialog with a time dialog for that date', async () => {
    await renderPicker('android');

    getOpenDialog().onValueChange({}, CHOSEN_DATE);

    expect(getOpenDialog()).toMatchObject({ mode: 'time', value: CHOSEN_DATE });
  });

  it('reports one value after both dialogs', async () => {
    const { onChange } = await renderPicker('android');

    getOpenDialog().onValueChange({}, CHOSEN_DATE);
    getOpenDialog().onValueChange({}, CHOSEN_DATE_TIME);

    expect(onChange.mock.calls).toEqual([[CHOSEN_DATE_TIME]]);
  });

  it.each(['onDismiss', 'onError'])('closes without a value after %s', async (callbackName) => {
    const { onChange, onClose } = await renderPicker('android');

    getOpenDialog().onValueChange({}, CHOSEN_DATE);
    getOpenDialog()[callbackName]();

    expect(onClose).toHaveBeenCalled();
    expect(onChange).not.toHaveBeenCalled();
  });
});

it('on iOS, reports the value that the inline picker opens with', async () => {
  const { onChange } = await renderPicker('ios');

  expect(onChange).toHaveBeenCalledWith(INITIAL_VALUE);
});
