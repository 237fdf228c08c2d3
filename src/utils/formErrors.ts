import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { i18n } from '../i18n';
import { getSubmitErrorMessage, RefusalError } from '../services/apiError';
import { formatNumber } from './numbers';

/** A zod error map with the text that users see under a field. */
export function describeValidationIssue(issue: z.core.$ZodRawIssue): string {
  if (issue.input === undefined || issue.input === null || issue.input === '') {
    return i18n.t('validation.required');
  }
  if (issue.code === 'too_small') {
    const limit = formatNumber(Number(issue.minimum));
    if (issue.origin === 'array') return i18n.t('validation.tooFewItems', { limit });
    return i18n.t(issue.origin === 'string' ? 'validation.tooShort' : 'validation.belowMinimum', {
      limit,
    });
  }
  if (issue.code === 'too_big') {
    const limit = formatNumber(Number(issue.maximum));
    if (issue.origin === 'array') return i18n.t('validation.tooManyItems', { limit });
    return i18n.t(issue.origin === 'string' ? 'validation.tooLong' : 'validation.aboveMaximum', {
      limit,
    });
  }
  return i18n.t('validation.invalid');
}

/** Shows the server's field errors under their fields, and any other failure as the form's root error. */
export function applySubmitError<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  error: unknown,
): void {
  const fieldErrors = error instanceof RefusalError ? (error.problem.errors ?? []) : [];
  for (const { field, detail } of fieldErrors) {
    form.setError(field as Path<Values>, { message: detail });
  }
  form.setError('root', { message: getSubmitErrorMessage(error) });
}
