import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

import { type ApiError, type ErrorMessages, getErrorMessage, hasStatus } from './errors';

const INVALID_FIELD_MESSAGE = 'This isn’t valid. Check it and try again.';

/** Shows a 422's errors on the form fields that they name, and any other error as `errors.root`. */
export function applyServerErrors<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: unknown,
  messages: ErrorMessages = {},
): void {
  const values = form.getValues();
  const fieldErrors = hasStatus(error, 422) ? (error.body.fields ?? []) : [];
  const visibleErrors = fieldErrors.filter(({ field }) => field in values);

  for (const { field } of visibleErrors) {
    const message = messages[(error as ApiError).code] ?? INVALID_FIELD_MESSAGE;
    form.setError(field as FieldPath<Values>, { type: 'server', message });
  }
  if (visibleErrors.length === 0) {
    form.setError('root', { type: 'server', message: getErrorMessage(error, messages) });
  }
}
