import type { memberFieldsSchema } from '@dockmile/domain/user';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import type * as z from 'zod';

import { FormTextField } from '@/components/core/FormTextField';
import { IDENTIFIER_INPUT } from '@/components/core/inputPresets';

import { PhoneField } from './PhoneField';

/** Phone and truck number, inside a FormProvider whose values include `memberFieldsSchema`. */
export function MemberFields({ hasDriverRole }: { hasDriverRole: boolean }): ReactElement {
  const { control } = useFormContext<z.input<typeof memberFieldsSchema>>();
  return (
    <>
      {hasDriverRole && (
        <FormTextField
          {...IDENTIFIER_INPUT}
          control={control}
          name="truckNumber"
          label="Truck number"
          placeholder="Optional"
        />
      )}
      <PhoneField />
    </>
  );
}
