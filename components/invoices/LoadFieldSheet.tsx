import { emailSchema } from '@dockmile/domain/fields';
import type { Load } from '@dockmile/domain/load';
import { referenceNumbersSchema, type UpdateLoadInput } from '@dockmile/domain/loadInput';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import * as z from 'zod';

import { Button } from '@/components/core/Button';
import { FormSheet } from '@/components/core/FormSheet';
import { FormTextField } from '@/components/core/FormTextField';
import { EMAIL_INPUT, IDENTIFIER_INPUT } from '@/components/core/inputPresets';
import { useSaveChanges } from '@/hooks/useWriteQueue';

type LoadField = 'email' | 'reference';

interface LoadFieldSheetProps {
  load: Load;
  field: LoadField;
  onClose: () => void;
}

interface FieldSettings {
  title: string;
  label: string;
  inputProps: TextInputProps;
  schema: z.ZodType<string, string>;
  getInitialText: (load: Load) => string;
  buildInput: (text: string, load: Load) => UpdateLoadInput;
}

const SETTINGS_BY_FIELD: Record<LoadField, FieldSettings> = {
  email: {
    title: 'Where to send it',
    label: "Broker's billing email",
    inputProps: EMAIL_INPUT,
    schema: emailSchema,
    getInitialText: (load) => load.brokerEmail ?? '',
    buildInput: (brokerEmail) => ({ brokerEmail }),
  },
  reference: {
    title: 'Add a reference',
    label: 'Load, PO or BOL number',
    inputProps: IDENTIFIER_INPUT,
    schema: referenceNumbersSchema.in.element.min(1, 'Enter a reference number'),
    getInitialText: () => '',
    buildInput: (reference, load) => ({ referenceNumbers: [...load.referenceNumbers, reference] }),
  },
};

/** Sets the load's broker email, or adds a reference number, without leaving the invoice. */
export function LoadFieldSheet({ load, field, onClose }: LoadFieldSheetProps): ReactElement {
  const { title, label, inputProps, schema, getInitialText, buildInput } = SETTINGS_BY_FIELD[field];
  const saveChanges = useSaveChanges();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ text: schema })),
    defaultValues: { text: getInitialText(load) },
  });
  const submitText = handleSubmit(async ({ text }) => {
    if (await saveChanges(load, { type: 'update_load', input: buildInput(text, load) })) onClose();
  });

  return (
    <FormSheet
      title={title}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
      footer={<Button label="Save" onPress={submitText} />}
    >
      <FormTextField
        {...inputProps}
        autoFocus
        control={control}
        name="text"
        label={label}
        returnKeyType="done"
        onSubmitEditing={() => void submitText()}
      />
    </FormSheet>
  );
}
