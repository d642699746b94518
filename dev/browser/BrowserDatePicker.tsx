import { type ReactElement, useState } from 'react';

import { Button } from '@/components/core/Button';
import { FormSheet } from '@/components/core/FormSheet';
import type { DatePickerProps } from '@/services/DatePicker';

export function BrowserDatePicker({
  title,
  mode,
  initialValue,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactElement {
  const [value, setValue] = useState(initialValue);
  return (
    <FormSheet
      title={title}
      onClose={onCancel}
      footer={<Button label="Confirm" isDisabled={value === ''} onPress={() => onConfirm(value)} />}
    >
      <input
        aria-label="Picker value"
        type={mode}
        value={value}
        onChange={(event) => setValue(event.target.value)}
        style={{ colorScheme: 'dark', fontSize: 18, padding: 12 }}
      />
    </FormSheet>
  );
}
