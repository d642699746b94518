import type { ReactElement } from 'react';

import { Card } from '@/components/core/Card';
import { FormTextField } from '@/components/core/FormTextField';
import { AMOUNT_INPUT } from '@/components/core/inputPresets';
import { Text } from '@/components/core/Text';
import { SettingsFormScreen } from '@/components/settings/SettingsFormScreen';
import { useCompanyForm } from '@/hooks/useSettingsForm';
import { detentionFormSchema, getDetentionFormValues } from '@/lib/settings/companyForms';

export default function DetentionDefaultsRoute(): ReactElement {
  const { form, submitForm } = useCompanyForm(detentionFormSchema, getDetentionFormValues);
  return (
    <SettingsFormScreen title="Detention" onSubmit={submitForm}>
      <Text color="textSecondary">
        Set a rate, and Dockmile times the wait at each stop and suggests the charge when you
        invoice. You can change these terms on any load.
      </Text>
      <Card>
        <FormTextField
          {...AMOUNT_INPUT}
          control={form.control}
          name="hourlyRate"
          label="Hourly rate"
          hint="Leave it empty to keep detention off."
        />
        <FormTextField
          control={form.control}
          name="freeHours"
          label="Free time (hours)"
          hint="The wait at each stop that you don't bill."
          keyboardType="decimal-pad"
        />
      </Card>
    </SettingsFormScreen>
  );
}
