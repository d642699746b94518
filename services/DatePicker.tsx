import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import NativeDatePicker from 'react-native-date-picker';

/** A modal picker that is open for as long as it is mounted. */
export interface DatePickerProps {
  title: string;
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` for a date and `HH:mm` for a time, in no time zone. */
  initialValue: string;
  onConfirm: (value: string) => void;
  onCancel: () => void;
}

/** Mount one at a time: an unmounting picker removes the event listeners of all the others. */
export function DeviceDatePicker({
  title,
  mode,
  initialValue,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactElement {
  // Noon, and a day in January, keep daylight-saving changes from shifting the value.
  const localDateTime = mode === 'date' ? `${initialValue}T12:00` : `2020-01-15T${initialValue}`;
  const valueFormat = mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm';
  return (
    <NativeDatePicker
      modal
      open
      theme="dark"
      title={title}
      mode={mode}
      date={parseISO(localDateTime)}
      onConfirm={(date) => onConfirm(lightFormat(date, valueFormat))}
      onCancel={onCancel}
    />
  );
}
