import { profileFieldsSchema } from '@dockmile/domain/user';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';

import { Card } from '@/components/core/Card';
import { FormTextField } from '@/components/core/FormTextField';
import { PERSON_NAME_INPUT } from '@/components/core/inputPresets';
import { Text } from '@/components/core/Text';
import { SettingsFormScreen } from '@/components/settings/SettingsFormScreen';
import { MemberFields } from '@/components/team/MemberFields';
import { useMember } from '@/hooks/useSession';
import { useUpdateProfile } from '@/hooks/useSettings';
import { useSettingsForm } from '@/hooks/useSettingsForm';
import { getMemberFormValues } from '@/lib/team/memberForm';

const profileFormSchema = profileFieldsSchema.omit({ hasDriverRole: true });

export default function ProfileRoute(): ReactElement {
  const { user } = useMember();
  const { form, submitForm } = useSettingsForm({
    schema: profileFormSchema,
    savedValues: { name: user.name, ...getMemberFormValues(user) },
    onSave: useUpdateProfile().mutateAsync,
  });
  return (
    <SettingsFormScreen title="Profile" onSubmit={submitForm}>
      <Card>
        <FormTextField
          {...PERSON_NAME_INPUT}
          control={form.control}
          name="name"
          label="Your name"
        />
        <FormProvider {...form}>
          <MemberFields hasDriverRole={user.hasDriverRole} />
        </FormProvider>
      </Card>
      <Text variant="small" color="textMuted">
        You sign in as {user.email}. A tracking link never shows your name or phone.
      </Text>
    </SettingsFormScreen>
  );
}
