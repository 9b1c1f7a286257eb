import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, View } from 'react-native';

import { InlineNotice } from '@/components/ui/notice';
import { SelectField } from '@/components/ui/select-field';
import { TextField } from '@/components/ui/text-field';
import { showToast, ToastHost } from '@/components/ui/toast';
import { toastDurationMs } from '@/components/ui/toast-message';
import '@/lib/i18n';

beforeEach(() => jest.useFakeTimers().clearAllMocks());

test('a toast that replaces another stays for its own full time', async () => {
  const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
  render(
    <ToastHost>
      <View />
    </ToastHost>,
  );
  await act(async () => showToast({ tone: 'success', title: 'Approved' }));
  fireEvent(screen.getByText('Approved'), 'layout', { nativeEvent: { layout: { height: 60 } } });
  await wait(toastDurationMs - 500);
  await act(async () => showToast({ tone: 'warning', title: 'This form changed' }));
  await wait(toastDurationMs - 500);
  expect(screen.queryByText('This form changed')).not.toBeNull();
  await wait(1000);
  expect(screen.queryByText('This form changed')).toBeNull();
});

test('a screen reader says an error when it appears, and nothing else', () => {
  const form = (error) => (
    <>
      <TextField label="Comment" error={error} />
      <InlineNotice tone={error ? 'danger' : 'info'} message="Nothing was sent." />
    </>
  );
  render(form(null));
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
  screen.rerender(form('Say why.'));
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['Comment: Say why.'], ['Nothing was sent.']]);
});

test("the system's picker is given its field's label", () => {
  render(
    <SelectField label="Leave type" options={[{ value: 'sick', label: 'Sick' }]} value="sick" onChange={() => {}} />,
  );
  const opener = screen.queryByRole('button', { name: /^Leave type/ });
  if (opener) fireEvent.press(opener);
  const [picker] = screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string' && /^RNC.*Picker$/.test(type));
  expect(picker.props.accessibilityLabel).toBe('Leave type');
});
