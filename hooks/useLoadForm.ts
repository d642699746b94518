import type { Load } from '@dockmile/domain/load';
import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useState } from 'react';
import { useForm, useFormContext, type UseFormReturn } from 'react-hook-form';

import {
  type LoadFormOutput,
  loadFormSchema,
  type LoadFormValues,
} from '@/lib/loadForm/formSchema';
import { createFormValues, EMPTY_FORM_VALUES } from '@/lib/loadForm/formValues';
import { buildLoadUpdate } from '@/lib/loadForm/loadUpdate';
import { goBack } from '@/lib/navigation';
import type { Capture } from '@/lib/sync/writeQueue';

import { useServices } from './useAppRuntime';
import { useDiscardGuard } from './useDiscardGuard';
import { useSaveChanges } from './useWriteQueue';

export type LoadFormMethods = UseFormReturn<LoadFormValues, unknown, LoadFormOutput>;

export interface LoadEditor {
  form: LoadFormMethods;
  loadId: string;
  saveLoad: () => Promise<unknown>;
}

export function useLoadForm(defaultValues: LoadFormValues = EMPTY_FORM_VALUES): LoadFormMethods {
  return useForm({ resolver: zodResolver(loadFormSchema), defaultValues });
}

export function useLoadFormContext(): LoadFormMethods {
  return useFormContext<LoadFormValues, unknown, LoadFormOutput>();
}

/** Saves `form` as a new load, with `captures` as its documents. */
export function useNewLoadEditor(form: LoadFormMethods, ...captures: Capture[]): LoadEditor {
  const { generateId } = useServices();
  const saveChanges = useSaveChanges();
  // With one id per form, a repeated save cannot create a second load.
  const [loadId] = useState(() => generateId());
  const hasFiles = captures.some(({ files }) => files.length > 0);
  const allowLeaving = useDiscardGuard(form.formState.isDirty || hasFiles);

  const saveLoad = form.handleSubmit(async (fields) => {
    const input = { ...fields, id: loadId };
    if (!(await saveChanges(input, { type: 'create_load', input }, ...captures))) return;
    allowLeaving();
    router.replace(`/loads/${loadId}`);
  });
  return { form, loadId, saveLoad };
}

/** The form keeps the values that it opened with when a poll changes `load`. */
export function useExistingLoadEditor(load: Load): LoadEditor {
  const saveChanges = useSaveChanges();
  const [initialLoad] = useState(load);
  const form = useLoadForm(createFormValues(initialLoad));
  const allowLeaving = useDiscardGuard(form.formState.isDirty);

  const saveLoad = form.handleSubmit(async (fields) => {
    const input = buildLoadUpdate(initialLoad, fields, load);
    const hasChanges = Object.keys(input).length > 0;
    if (hasChanges && !(await saveChanges(load, { type: 'update_load', input }))) return;
    allowLeaving();
    goBack();
  });
  return { form, loadId: load.id, saveLoad };
}
