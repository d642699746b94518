import type { ComponentProps, ReactElement } from 'react';
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';

import { DateTimeField } from './DateTimeField';

interface FormDateTimeFieldProps<Values extends FieldValues, Output> extends Omit<
  ComponentProps<typeof DateTimeField>,
  'value' | 'onChange'
> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
  /** Another field whose error depends on this one, and is revalidated with it. */
  dependentName?: Path<Values>;
}

/** A DateTimeField bound to a react-hook-form field. */
export function FormDateTimeField<Values extends FieldValues, Output>({
  control,
  name,
  dependentName,
  ...props
}: FormDateTimeFieldProps<Values, Output>): ReactElement {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name, rules: { deps: dependentName } });
  return (
    <DateTimeField
      value={value ?? ''}
      onChange={onChange}
      errorMessage={fieldState.error?.message}
      {...props}
    />
  );
}
