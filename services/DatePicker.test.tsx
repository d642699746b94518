/** @jest-environment ./tests/jest/chicagoEnvironment.cjs */
import { render } from '@testing-library/react-native';

import {
  cancelNativePicker,
  confirmNativePicker,
  DeviceDatePicker,
  getNativePickerDate,
  openNativePicker,
} from '@/tests/support/nativeDatePicker';

async function renderPicker(mode = 'date', initialValue = '2027-03-14') {
  const props = { title: 'Pickup', mode, initialValue, onConfirm: jest.fn(), onCancel: jest.fn() };
  const { rerender } = await render(<DeviceDatePicker {...props} />);
  return { props, rerender };
}

it('opens the native picker at local noon of initialValue', async () => {
  await renderPicker('date', '2027-03-14');

  expect(openNativePicker.mock.lastCall[0]).toMatchObject({
    title: 'Pickup',
    mode: 'date',
    date: '2027-03-14T17:00:00.000Z',
  });
});

it('does not open a second native picker on a rerender', async () => {
  const { props, rerender } = await renderPicker();

  await rerender(<DeviceDatePicker {...props} />);

  expect(openNativePicker).toHaveBeenCalledTimes(1);
});

it.each([
  ['date', '2027-03-14'],
  ['date', '2027-11-07'],
  ['time', '00:00'],
  ['time', '02:30'],
  ['time', '23:59'],
])('returns the %s %s unchanged when it is confirmed as shown', async (mode, initialValue) => {
  const { props } = await renderPicker(mode, initialValue);

  await confirmNativePicker(getNativePickerDate());

  expect(props.onConfirm).toHaveBeenCalledWith(initialValue);
});

it('returns the local date of an instant that is on the next day in UTC', async () => {
  const { props } = await renderPicker();

  await confirmNativePicker(new Date('2027-03-21T02:00:00Z'));

  expect(props.onConfirm).toHaveBeenCalledWith('2027-03-20');
});

it('calls onCancel when the native picker is dismissed', async () => {
  const { props } = await renderPicker();

  await cancelNativePicker();

  expect(props.onCancel).toHaveBeenCalledTimes(1);
});
