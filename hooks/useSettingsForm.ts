import type { Company, UpdateCompanyInput } from '@dockmile/domain/company';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from 'expo-router';
import { type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import type * as z from 'zod';

import { showSubmitError } from '@/lib/formErrors';
import { goBack } from '@/lib/navigation';
import { showToast } from '@/store/toastStore';

import { useDiscardGuard } from './useDiscardGuard';
import { useMember } from './useSession';
import { useUpdateCompany } from './useSettings';

interface SettingsFormOptions<Values, Output> {
  schema: z.ZodType<Output, Values>;
  /** When these change, the fields that the user has not edited follow them. */
  savedValues: NoInfer<Values>;
  onSave: (output: NoInfer<Output>) => Promise<unknown>;
}

interface SettingsForm<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  submitForm: () => Promise<void>;
}

/** A full-screen form that asks before discarding edits, and closes once it is saved. */
export function useSettingsForm<Values extends FieldValues, Output>({
  schema,
  savedValues,
  onSave,
}: SettingsFormOptions<Values, Output>): SettingsForm<Values, Output> {
  const navigation = useNavigation();
  const form = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    values: savedValues,
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
  const disableDiscardGuard = useDiscardGuard(form.formState.isDirty);

  const submitForm = form.handleSubmit(async (output) => {
    try {
      await onSave(output);
    } catch (error) {
      return showSubmitError(form, error);
    }
    showToast('Changes saved', 'success');
    disableDiscardGuard();
    // The user may have left during a slow request.
    if (navigation.isFocused()) goBack();
  });
  return { form, submitForm };
}

/** A settings form for some of the company's fields. */
export function useCompanyForm<Values extends FieldValues, Output extends UpdateCompanyInput>(
  schema: z.ZodType<Output, Values>,
  getFormValues: (company: Company) => Values,
): SettingsForm<Values, Output> {
  const { company } = useMember();
  const { mutateAsync: saveCompany } = useUpdateCompany();
  return useSettingsForm({ schema, savedValues: getFormValues(company), onSave: saveCompany });
}
