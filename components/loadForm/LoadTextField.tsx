import type { ReactElement } from 'react';

import { FormTextField } from '@/components/core/FormTextField';
import type { TextFieldProps } from '@/components/core/TextField';
import { useLoadFormContext } from '@/hooks/useLoadForm';
import type { FieldName } from '@/lib/loadForm/formSchema';

import { useReviewProps } from './fieldReview';

export function LoadTextField(props: TextFieldProps & { name: FieldName }): ReactElement {
  const { control } = useLoadFormContext();
  const reviewProps = useReviewProps(props.name);
  // Autofill would offer the user's own details, and autocorrect would change proper names.
  return (
    <FormTextField
      {...props}
      {...reviewProps}
      control={control}
      autoComplete="off"
      autoCorrect={false}
    />
  );
}
