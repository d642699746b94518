import type { ReactElement } from 'react';

import { Card } from '@/components/core/Card';
import { FormTextField } from '@/components/core/FormTextField';
import { IDENTIFIER_INPUT } from '@/components/core/inputPresets';
import { SettingsFormScreen } from '@/components/settings/SettingsFormScreen';
import { useCompanyForm } from '@/hooks/useSettingsForm';
import {
  getInvoiceDefaultsFormValues,
  invoiceDefaultsFormSchema,
} from '@/lib/settings/companyForms';

export default function InvoiceDefaultsRoute(): ReactElement {
  const { form, submitForm } = useCompanyForm(
    invoiceDefaultsFormSchema,
    getInvoiceDefaultsFormValues,
  );
  return (
    <SettingsFormScreen title="Invoice defaults" onSubmit={submitForm}>
      <Card>
        <FormTextField
          control={form.control}
          name="paymentTermsDays"
          label="Payment terms (days)"
          hint="An invoice is due this many days after you create it."
          keyboardType="number-pad"
        />
        <FormTextField
          {...IDENTIFIER_INPUT}
          control={form.control}
          name="invoicePrefix"
          label="Invoice prefix"
          placeholder="Optional"
          hint="INV- turns 1001 into INV-1001."
        />
        <FormTextField
          control={form.control}
          name="nextInvoiceNo"
          label="Next invoice number"
          hint="Goes up by one with each invoice."
          keyboardType="number-pad"
        />
      </Card>
    </SettingsFormScreen>
  );
}
