import type { companyDetailsSchema } from '@dockmile/domain/company';
import type { ReactElement } from 'react';
import { Controller, useFormContext } from 'react-hook-form';
import type * as z from 'zod';

import { Card } from '@/components/core/Card';
import { FormTextField } from '@/components/core/FormTextField';
import { EMAIL_INPUT } from '@/components/core/inputPresets';

import { TimeZoneField } from './TimeZoneField';

/** The company's details, inside a FormProvider whose values include `companyDetailsSchema`. */
export function CompanyFields(): ReactElement {
  const { control } = useFormContext<z.input<typeof companyDetailsSchema>>();
  return (
    <Card title="Company">
      <FormTextField
        control={control}
        name="name"
        label="Company name"
        autoComplete="organization"
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="mcNumber"
        label="MC number"
        placeholder="Optional"
        keyboardType="number-pad"
      />
      <FormTextField
        control={control}
        name="dotNumber"
        label="DOT number"
        placeholder="Optional"
        keyboardType="number-pad"
      />
      <FormTextField
        multiline
        control={control}
        name="address"
        label="Invoice address"
        hint="Brokers send payment here."
        autoComplete="street-address"
        autoCapitalize="words"
      />
      <FormTextField {...EMAIL_INPUT} control={control} name="billingEmail" label="Billing email" />
      <Controller
        control={control}
        name="timeZone"
        render={({ field, fieldState }) => (
          <TimeZoneField
            value={field.value}
            errorMessage={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
    </Card>
  );
}
