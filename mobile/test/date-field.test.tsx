import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DateField } from '@/components/ui/date-field';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativeCalendar',
  DateTimePickerAndroid: { open: jest.fn() },
}));

/** Opens the platform's own picker, and returns what it was given. */
function openPicker(props) {
  render(<DateField label="Start date" {...props} />);
  fireEvent.press(screen.getByRole('button', { name: /^Start date/ }));
  return Platform.OS === 'ios'
    ? screen.UNSAFE_getByType('NativeCalendar').props
    : DateTimePickerAndroid.open.mock.lastCall[0];
}

const dayOf = (date) => [date.getFullYear(), date.getMonth() + 1, date.getDate()];

test.each([
  ['just after midnight', 0, 1],
  ['just before midnight', 23, 59],
])('a day picked %s is that day', (_, hour, minute) => {
  const onChange = jest.fn();
  const picker = openPicker({ value: '2027-03-01', onChange });
  expect(screen.getByText('1 Mar 2027')).toBeTruthy();
  expect(dayOf(picker.value)).toEqual([2027, 3, 1]);

  act(() => picker.onValueChange({}, new Date(2027, 2, 14, hour, minute)));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  expect(onChange.mock.calls).toEqual([['2027-03-14']]);
});

test('an empty field opens on the first day allowed', () => {
  const picker = openPicker({ value: null, min: '2150-06-07', onChange: jest.fn() });
  expect(dayOf(picker.value)).toEqual([2150, 6, 7]);
  expect(dayOf(picker.minimumDate)).toEqual([2150, 6, 7]);
});
