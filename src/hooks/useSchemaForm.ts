import { zodResolver } from '@hookform/resolvers/zod';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { describeValidationIssue } from '../utils/formErrors';

/** Returns a form that `schema` validates, with translated field errors. */
export function useSchemaForm<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  defaultValues: DefaultValues<NoInfer<Values>>,
): UseFormReturn<Values, unknown, Output> {
  return useForm({
    resolver: zodResolver(schema, { error: describeValidationIssue }),
    defaultValues,
  });
}
