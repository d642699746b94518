import { createCompanySchema } from '@dockmile/domain/company';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, FormProvider, useForm } from 'react-hook-form';

import { CompanyFields } from '@/components/auth/CompanyFields';
import { Button } from '@/components/core/Button';
import { Card } from '@/components/core/Card';
import { FormTextField } from '@/components/core/FormTextField';
import { PERSON_NAME_INPUT } from '@/components/core/inputPresets';
import { Screen } from '@/components/core/Screen';
import { ScreenHeader } from '@/components/core/ScreenHeader';
import { SwitchRow } from '@/components/core/SwitchRow';
import { useServices } from '@/hooks/useAppRuntime';
import { useCreateCompany } from '@/hooks/useAuth';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useSessionState } from '@/hooks/useSession';
import { showSubmitError } from '@/lib/formErrors';

export default function CreateCompanyRoute(): ReactElement {
  const { system } = useServices();
  const { session } = useSessionState();
  const { mutateAsync: createCompany } = useCreateCompany();
  const form = useForm({
    resolver: zodResolver(createCompanySchema),
    defaultValues: {
      ownerName: '',
      hasDriverRole: false,
      name: '',
      mcNumber: '',
      dotNumber: '',
      address: '',
      billingEmail: session?.email ?? '',
      timeZone: system.getTimeZone(),
    },
  });
  const { isDirty, isSubmitting } = form.formState;
  useDiscardGuard(isDirty && !isSubmitting);
  const submitForm = form.handleSubmit((input) =>
    createCompany(input).catch((error: unknown) => showSubmitError(form, error)),
  );

  return (
    <Screen
      header={<ScreenHeader title="Create a company" />}
      footer={<Button label="Create company" onPress={submitForm} />}
    >
      <Card title="You">
        <FormTextField
          {...PERSON_NAME_INPUT}
          control={form.control}
          name="ownerName"
          label="Your name"
        />
        <Controller
          control={form.control}
          name="hasDriverRole"
          render={({ field }) => (
            <SwitchRow
              label="I also drive"
              description="Assign loads to yourself. Uses one driver seat."
              value={field.value}
              onValueChange={field.onChange}
            />
          )}
        />
      </Card>
      <FormProvider {...form}>
        <CompanyFields />
      </FormProvider>
    </Screen>
  );
}
