import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { ApiError } from './ApiError';
import { getErrorMessage } from './errorMessages';

/** Shows `error` on the field that it names, or else as `formState.errors.root.server`. */
export function applyServerError<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: unknown,
): void {
  const message = getErrorMessage(error);
  const field = error instanceof ApiError ? error.details?.field : undefined;
  if (field && isFieldOf(form.getValues(), field)) {
    form.setError(field, { message }, { shouldFocus: true });
  } else {
    form.setError('root.server', { message });
  }
}

function isFieldOf<Values extends FieldValues>(values: Values, name: string): name is Path<Values> {
  return name in values;
}
