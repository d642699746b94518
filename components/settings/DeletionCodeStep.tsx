import { type AccountDeletionPreview, deleteAccountSchema } from '@dockmile/domain/accountDeletion';
import { CODE_LIFETIME_MINUTES } from '@dockmile/domain/session';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/core/Button';
import { FormTextField } from '@/components/core/FormTextField';
import { ONE_TIME_CODE_INPUT } from '@/components/core/inputPresets';
import { Screen } from '@/components/core/Screen';
import { ScreenHeader } from '@/components/core/ScreenHeader';
import { Text } from '@/components/core/Text';
import { useDeleteAccount, useRequestDeletionCode } from '@/hooks/useAccountDeletion';
import { useSessionState } from '@/hooks/useSession';
import { getErrorMessage } from '@/lib/errorMessages';
import { showToast } from '@/store/toastStore';

export function DeletionCodeStep({
  willDeleteCompany,
  userIds,
}: AccountDeletionPreview): ReactElement {
  const { session } = useSessionState();
  const requestCode = useRequestDeletionCode();
  const deleteAccount = useDeleteAccount(userIds);
  const form = useForm({
    resolver: zodResolver(deleteAccountSchema),
    defaultValues: { code: '', isCompanyDeletionConfirmed: willDeleteCompany },
  });
  const submitForm = form.handleSubmit((input) =>
    deleteAccount(input).catch((error: unknown) =>
      form.setError('code', { message: getErrorMessage(error) }),
    ),
  );

  async function resendCode(): Promise<void> {
    await requestCode();
    form.reset();
    showToast('We sent a new code.', 'success');
  }

  const submitLabel = willDeleteCompany ? 'Delete account and company' : 'Delete my account';
  return (
    <Screen
      header={<ScreenHeader title="Confirm deletion" subtitle="This can't be undone" />}
      footer={<Button variant="destructive" label={submitLabel} onPress={submitForm} />}
    >
      <Text color="textSecondary">We sent a 6-digit code to {session?.email}.</Text>
      <FormTextField
        {...ONE_TIME_CODE_INPUT}
        autoFocus
        control={form.control}
        name="code"
        label="Code"
        hint={`It works for ${CODE_LIFETIME_MINUTES} minutes.`}
      />
      <Button isCompact variant="text" label="Send a new code" onPress={resendCode} />
    </Screen>
  );
}
