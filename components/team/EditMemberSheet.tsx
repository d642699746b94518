import { memberFieldsSchema, type UpdateMemberInput, type User } from '@dockmile/domain/user';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { updateMember } from '@/apis/team';
import { Button } from '@/components/core/Button';
import { FormSheet } from '@/components/core/FormSheet';
import { useTeamMutation } from '@/hooks/useTeam';
import { showSubmitError } from '@/lib/formErrors';
import { pickChangedFields } from '@/lib/settings/changedFields';
import { getMemberFormValues } from '@/lib/team/memberForm';

import { MemberFields } from './MemberFields';

interface EditMemberSheetProps {
  member: User;
  onClose: () => void;
}

export function EditMemberSheet({ member, onClose }: EditMemberSheetProps): ReactElement {
  const { mutateAsync: saveFields } = useTeamMutation((api, fields: UpdateMemberInput) =>
    updateMember(api, member.id, pickChangedFields(member, fields)),
  );
  const form = useForm({
    resolver: zodResolver(memberFieldsSchema),
    values: getMemberFormValues(member),
    resetOptions: { keepDirtyValues: true },
  });
  const submitForm = form.handleSubmit((fields) =>
    saveFields(fields).then(onClose, (error: unknown) => showSubmitError(form, error)),
  );

  return (
    <FormSheet
      title={member.name}
      hasUnsavedChanges={form.formState.isDirty}
      onClose={onClose}
      footer={<Button label="Save" onPress={submitForm} />}
    >
      <FormProvider {...form}>
        <MemberFields hasDriverRole={member.hasDriverRole} />
      </FormProvider>
    </FormSheet>
  );
}
