import { companyDetailsSchema } from '@dockmile/domain/company';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';

import { CompanyFields } from '@/components/auth/CompanyFields';
import { Text } from '@/components/core/Text';
import { SettingsFormScreen } from '@/components/settings/SettingsFormScreen';
import { useCompanyForm } from '@/hooks/useSettingsForm';
import { getCompanyDetailsFormValues } from '@/lib/settings/companyForms';

export default function CompanyDetailsRoute(): ReactElement {
  const { form, submitForm } = useCompanyForm(companyDetailsSchema, getCompanyDetailsFormValues);
  return (
    <SettingsFormScreen title="Company details" onSubmit={submitForm}>
      <FormProvider {...form}>
        <CompanyFields />
      </FormProvider>
      <Text variant="small" color="textMuted">
        Invoices that you already created keep their details.
      </Text>
    </SettingsFormScreen>
  );
}
