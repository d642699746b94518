import { act } from '@testing-library/react-native';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

// Stands in for the native half of react-native-date-picker, whose JavaScript runs unchanged. iOS
// answers through callbacks (RNDatePickerManager.mm) and Android through events (Emitter.java).

export const openNativePicker = jest.fn();

NativeModules.RNDatePicker = {
  openPicker: openNativePicker,
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};

// The library reads its native module when it is imported.
export const { DeviceDatePicker } = jest.requireActual('@/services/DatePicker');

beforeEach(() => {
  openNativePicker.mockClear();
});

/** The instant that the open picker shows. */
export function getNativePickerDate() {
  return new Date(openNativePicker.mock.lastCall[0].date);
}

export async function confirmNativePicker(date: Date) {
  const [{ id }, onConfirm] = openNativePicker.mock.lastCall;
  await act(() => {
    if (Platform.OS === 'ios') onConfirm({ timestamp: date.getTime() });
    else DeviceEventEmitter.emit('onConfirm', { id, date: date.toISOString() });
  });
}

export async function cancelNativePicker() {
  const [{ id }, , onCancel] = openNativePicker.mock.lastCall;
  await act(() => {
    if (Platform.OS === 'ios') onCancel();
    else DeviceEventEmitter.emit('onCancel', { id });
  });
}
