import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';

import { FormTextField } from '@/components/core/FormTextField';

/** Renders inside a FormProvider whose values include `phone`. */
export function PhoneField({ hint }: { hint?: string }): ReactElement {
  const { control } = useFormContext<{ phone: string }>();
  return (
    <FormTextField
      control={control}
      name="phone"
      label="Phone"
      placeholder="Optional"
      hint={hint}
      keyboardType="phone-pad"
      autoComplete="tel"
    />
  );
}
