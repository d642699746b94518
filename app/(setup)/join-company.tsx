import { redeemInviteSchema } from '@dockmile/domain/invite';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/core/Button';
import { Card } from '@/components/core/Card';
import { FormTextField } from '@/components/core/FormTextField';
import { IDENTIFIER_INPUT, PERSON_NAME_INPUT } from '@/components/core/inputPresets';
import { Screen } from '@/components/core/Screen';
import { ScreenHeader } from '@/components/core/ScreenHeader';
import { useRedeemInvite } from '@/hooks/useAuth';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { getErrorMessage } from '@/lib/errorMessages';

export default function JoinCompanyRoute(): ReactElement {
  const { mutateAsync: redeemInvite } = useRedeemInvite();
  const form = useForm({
    resolver: zodResolver(redeemInviteSchema),
    defaultValues: { name: '', code: '' },
  });
  const { isDirty, isSubmitting } = form.formState;
  useDiscardGuard(isDirty && !isSubmitting);
  const submitForm = form.handleSubmit((input) =>
    redeemInvite(input).catch((error: unknown) =>
      form.setError('code', { message: getErrorMessage(error) }),
    ),
  );

  return (
    <Screen
      header={<ScreenHeader title="Join a company" />}
      footer={<Button label="Join company" onPress={submitForm} />}
    >
      <Card>
        <FormTextField
          {...PERSON_NAME_INPUT}
          control={form.control}
          name="name"
          label="Your name"
        />
        <FormTextField
          {...IDENTIFIER_INPUT}
          control={form.control}
          name="code"
          label="Invite code"
          hint="Ask your dispatcher for the 8-character code."
          onSubmitEditing={() => void submitForm()}
        />
      </Card>
    </Screen>
  );
}
