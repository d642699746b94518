import { formatTime } from '@dockmile/domain/stopTimeFormat';
import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { useServices } from '@/hooks/useAppRuntime';
import { formatFullDate, getDeviceDate } from '@/lib/formatDates';

import type { FieldProps } from './FieldFrame';
import { SelectField } from './SelectField';

interface DateTimeFieldProps extends FieldProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`, or an empty string for no value. */
  value: string;
  /** Where the picker starts while `value` is empty. */
  suggestedValue?: string;
  accessibilityLabel?: string;
  isOptional?: boolean;
  onChange: (value: string) => void;
}

const MODE_SETTINGS = {
  date: { icon: 'event', formatValue: formatFullDate, getDefaultValue: getDeviceDate },
  time: { icon: 'schedule', formatValue: formatTime, getDefaultValue: () => '08:00' },
} as const;

export function DateTimeField({
  mode,
  value,
  suggestedValue,
  isOptional,
  onChange,
  ...fieldProps
}: DateTimeFieldProps): ReactElement {
  const { DatePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const { icon, formatValue, getDefaultValue } = MODE_SETTINGS[mode];

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function confirmValue(pickedValue: string): void {
    setIsOpen(false);
    onChange(pickedValue);
  }

  return (
    <>
      <SelectField
        {...fieldProps}
        icon={icon}
        valueText={value ? formatValue(value) : null}
        onPress={openPicker}
        onClear={isOptional ? () => onChange('') : undefined}
      />
      {isOpen && (
        <DatePicker
          title={fieldProps.accessibilityLabel ?? fieldProps.label}
          mode={mode}
          initialValue={value || suggestedValue || getDefaultValue()}
          onConfirm={confirmValue}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
