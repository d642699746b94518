import { requestCodeSchema } from '@dockmile/domain/session';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/core/Button';
import { FormTextField } from '@/components/core/FormTextField';
import { EMAIL_INPUT } from '@/components/core/inputPresets';
import { Notice } from '@/components/core/Notice';
import { Screen } from '@/components/core/Screen';
import { SignedOutWorkNotice } from '@/components/sync/SignedOutWorkNotice';
import { useServices } from '@/hooks/useAppRuntime';
import { useRequestSignInCode } from '@/hooks/useAuth';
import { getErrorMessage } from '@/lib/errorMessages';

import { AuthHeading } from './AuthHeading';

interface EmailStepProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps): ReactElement {
  const { apiUrl, system } = useServices();
  const { mutate: requestCode, error, isPending } = useRequestSignInCode();
  const form = useForm({
    resolver: zodResolver(requestCodeSchema),
    defaultValues: { email: initialEmail },
  });
  const submitEmail = form.handleSubmit(({ email }) =>
    requestCode(email, { onSuccess: () => onCodeSent(email) }),
  );

  return (
    <Screen
      hasGlow
      footer={
        <Button
          label={error ? 'Try again' : 'Email me a code'}
          isBusy={isPending}
          onPress={submitEmail}
        />
      }
    >
      <AuthHeading title="Dockmile" subtitle="Dispatch, track and invoice every load." />
      <FormTextField
        {...EMAIL_INPUT}
        control={form.control}
        name="email"
        label="Email"
        hint="No password needed. New here? This creates your account."
        returnKeyType="send"
        onSubmitEditing={() => void submitEmail()}
      />
      {error && <Notice tone="error" icon="error-outline" message={getErrorMessage(error)} />}
      <SignedOutWorkNotice />
      <Button
        isCompact
        variant="text"
        label="Privacy policy"
        onPress={() => system.openUrl(`${apiUrl}/privacy`)}
      />
    </Screen>
  );
}
