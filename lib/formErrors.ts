import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { ApiError } from '@/apis/errors';

import { showErrorToast } from './errorMessages';

/** Shows the server's field errors beside their fields, and any other error as a toast. */
export function showSubmitError<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: unknown,
): void {
  const fieldErrors = Object.entries(error instanceof ApiError ? error.fields : {}).filter(
    ([path]) => form.getValues(path as Path<Values>) !== undefined,
  );
  for (const [path, message] of fieldErrors) form.setError(path as Path<Values>, { message });
  if (fieldErrors.length === 0) showErrorToast(error);
}
