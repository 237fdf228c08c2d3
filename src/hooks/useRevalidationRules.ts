import { type Control, type FieldPath, type FieldValues, useFormState } from 'react-hook-form';

/**
 * Returns controller rules under which a change also validates `dependentFields`.
 * They apply only after a submit, so that a field the user has not reached shows no error.
 */
export function useRevalidationRules<Values extends FieldValues, Output>(
  control: Control<Values, unknown, Output>,
  dependentFields: FieldPath<Values>[],
): { deps: FieldPath<Values>[] | undefined } {
  const { isSubmitted } = useFormState({ control });

  return { deps: isSubmitted ? dependentFields : undefined };
}
