import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/core/Card';
import { FormTextField } from '@/components/core/FormTextField';
import { EMAIL_INPUT } from '@/components/core/inputPresets';
import { SwitchRow } from '@/components/core/SwitchRow';
import { SettingsFormScreen } from '@/components/settings/SettingsFormScreen';
import { useCompanyForm } from '@/hooks/useSettingsForm';
import { factoringFormSchema, getFactoringFormValues } from '@/lib/settings/companyForms';

export default function FactoringRoute(): ReactElement {
  const { form, submitForm } = useCompanyForm(factoringFormSchema, getFactoringFormValues);
  const { field: enabledField } = useController({ control: form.control, name: 'isEnabled' });
  return (
    <SettingsFormScreen title="Factoring" onSubmit={submitForm}>
      <Card>
        <SwitchRow
          label="I use a factoring company"
          description="New invoices go to your factor. You can turn that off for any invoice."
          value={enabledField.value}
          onValueChange={enabledField.onChange}
        />
      </Card>
      {enabledField.value && (
        <Card>
          <FormTextField
            control={form.control}
            name="factoring.factorName"
            label="Factoring company"
            autoCapitalize="words"
          />
          <FormTextField
            multiline
            control={form.control}
            name="factoring.remitToAddress"
            label="Remit-to address"
            hint="Brokers send payment here."
            autoCapitalize="words"
          />
          <FormTextField
            {...EMAIL_INPUT}
            control={form.control}
            name="factoring.submissionEmail"
            label="Submission email"
            hint="Invoices and paperwork are emailed here."
            autoComplete="off"
          />
          <FormTextField
            multiline
            control={form.control}
            name="factoring.noticeOfAssignment"
            label="Notice of assignment"
            hint="Printed on the invoice. If your factor gave you its own wording, paste it here."
            style={styles.noticeInput}
          />
        </Card>
      )}
    </SettingsFormScreen>
  );
}

const styles = StyleSheet.create({ noticeInput: { minHeight: 220 } });
