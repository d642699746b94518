import { CODE_LIFETIME_MINUTES, verifyCodeSchema } from '@dockmile/domain/session';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { NetworkError } from '@/apis/errors';
import { Button } from '@/components/core/Button';
import { FormTextField } from '@/components/core/FormTextField';
import { ONE_TIME_CODE_INPUT } from '@/components/core/inputPresets';
import { Row } from '@/components/core/Row';
import { Screen } from '@/components/core/Screen';
import { useRequestSignInCode, useVerifySignInCode } from '@/hooks/useAuth';
import { useBackButton } from '@/hooks/useBackButton';
import { getErrorMessage } from '@/lib/errorMessages';
import { showToast } from '@/store/toastStore';

import { AuthHeading } from './AuthHeading';

interface CodeStepProps {
  email: string;
  onChangeEmail: () => void;
}

export function CodeStep({ email, onChangeEmail }: CodeStepProps): ReactElement {
  const { mutateAsync: requestCode } = useRequestSignInCode();
  const { mutate: verifyCode, error, isPending } = useVerifySignInCode();
  const form = useForm({
    resolver: zodResolver(verifyCodeSchema),
    defaultValues: { email, code: '' },
  });
  useBackButton(onChangeEmail);

  const submitCode = form.handleSubmit((input) =>
    verifyCode(input, {
      onError: (cause) => form.setError('code', { message: getErrorMessage(cause) }),
    }),
  );

  async function resendCode(): Promise<void> {
    await requestCode(email);
    form.reset();
    showToast('We sent a new code.', 'success');
  }

  const submitLabel = error instanceof NetworkError ? 'Try again' : 'Sign in';
  return (
    <Screen hasGlow footer={<Button label={submitLabel} isBusy={isPending} onPress={submitCode} />}>
      <AuthHeading title="Check your email" subtitle={`We sent a 6-digit code to ${email}.`} />
      <FormTextField
        {...ONE_TIME_CODE_INPUT}
        autoFocus
        control={form.control}
        name="code"
        label="Code"
        hint={`It works for ${CODE_LIFETIME_MINUTES} minutes.`}
        onSubmitEditing={() => void submitCode()}
      />
      <Row isSpread canWrap>
        <Button isCompact variant="text" label="Send a new code" onPress={resendCode} />
        <Button isCompact variant="text" label="Change email" onPress={onChangeEmail} />
      </Row>
    </Screen>
  );
}
