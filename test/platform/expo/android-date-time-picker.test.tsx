import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, render } from '@testing-library/react-native';

import { AndroidDateTimePicker } from '@/platform/expo/android-date-time-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));

const INITIAL_VALUE = new Date(2027, 0, 10, 20, 15);
const PICKED_DATE = new Date(2027, 0, 3, 20, 15);
const PICKED_TIME = new Date(2027, 0, 3, 18, 30);
const props = { initialValue: INITIAL_VALUE, onConfirm: jest.fn(), onCancel: jest.fn() };

function getOpenDialog() {
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

function pickValue(value) {
  return act(async () => getOpenDialog().onValueChange({}, value));
}

beforeEach(() => jest.clearAllMocks());

test('asks for the date, then for the time on that date', async () => {
  await render(<AndroidDateTimePicker {...props} />);
  expect(getOpenDialog()).toMatchObject({ mode: 'date', value: INITIAL_VALUE });
  await pickValue(PICKED_DATE);
  expect(getOpenDialog()).toMatchObject({ mode: 'time', value: PICKED_DATE });
  await pickValue(PICKED_TIME);
  expect(props.onConfirm.mock.calls).toEqual([[PICKED_TIME]]);
});

test.each(['onDismiss', 'onError'])('%s of the time dialog cancels', async (callbackName) => {
  await render(<AndroidDateTimePicker {...props} />);
  await pickValue(PICKED_DATE);
  await act(async () => getOpenDialog()[callbackName]());
  expect(props.onCancel).toHaveBeenCalledTimes(1);
  expect(props.onConfirm).not.toHaveBeenCalled();
});

test('a new callback does not reopen the dialog', async () => {
  const { rerender } = await render(<AndroidDateTimePicker {...props} />);
  await rerender(<AndroidDateTimePicker {...props} onConfirm={jest.fn()} />);
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});
