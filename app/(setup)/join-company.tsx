import { redeemInviteSchema } from '@dockmile/domain/invite';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { Button } from '@/components/core/Button';
import { Card } from '@/components/core/Card';
import { FormTextField } from '@/components/core/FormTextField';
import { IDENTIFIER_INPUT, PERSON_NAME_INPUT } from '@/components/core/inputPresets';
import { Screen } from '@/components/core/Screen';
import { ScreenHeader } from '@/components/core/ScreenHeader';
import { PhoneField } from '@/components/team/PhoneField';
import { useRedeemInvite } from '@/hooks/useAuth';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { getErrorMessage } from '@/lib/errorMessages';
import { extractInviteCode } from '@/lib/team/teamText';
import { showToast } from '@/store/toastStore';

export default function JoinCompanyRoute(): ReactElement {
  const { mutateAsync: redeemInvite } = useRedeemInvite();
  const form = useForm({
    resolver: zodResolver(redeemInviteSchema),
    defaultValues: { code: '', name: '', phone: '' },
  });
  const { isDirty, isSubmitted, isSubmitting } = form.formState;
  useDiscardGuard(isDirty && !isSubmitting);
  const submitForm = form.handleSubmit((input) =>
    redeemInvite(input).then(
      ({ company }) => showToast(`You joined ${company.name}.`, 'success'),
      (error: unknown) => form.setError('code', { message: getErrorMessage(error) }),
    ),
  );

  return (
    <Screen
      header={<ScreenHeader title="Join a company" />}
      footer={<Button label="Join company" onPress={submitForm} />}
    >
      <Card>
        <FormTextField
          {...IDENTIFIER_INPUT}
          control={form.control}
          name="code"
          label="Invite code"
          hint="Type the 8-character code, or paste your dispatcher's whole message."
          onChangeText={(text) =>
            form.setValue('code', extractInviteCode(text), {
              shouldDirty: true,
              shouldValidate: isSubmitted,
            })
          }
        />
        <FormTextField
          {...PERSON_NAME_INPUT}
          control={form.control}
          name="name"
          label="Your name"
        />
        <FormProvider {...form}>
          <PhoneField hint="So your dispatcher can call you. Brokers never see it." />
        </FormProvider>
      </Card>
    </Screen>
  );
}
