import { createContext, type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { type FieldValues, useFormState, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLocale } from '../../hooks/useLocale';
import { applySubmitError } from '../../utils/formErrors';
import { Button } from '../Button';
import { Column, layout } from '../Layout';
import { NavigationHeader } from '../NavigationHeader';
import { type Action, Notice } from '../Notice';
import { Screen } from '../Screen';

/** The space between the caret and the footer's content, for the field's error and counter. */
const CARET_CLEARANCE = 88;

/** Turns the discard guard off, for a child that ends the form without submitting it. */
export const MarkSavedContext = createContext<() => void>(() => {});

interface FormScreenProps<Values extends FieldValues, Output, Result> extends PropsWithChildren {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  submitLabel: string;
  /** Sends the valid values. When it rejects, the form keeps its input and shows the error. */
  onSubmit: (values: Output) => Promise<Result>;
  /** Runs after a successful submit, when leaving the screen no longer asks first. */
  onSuccess: (result: Result) => void;
  isSubmitDisabled?: boolean;
  /** Shown beside the error above the submit button. */
  errorAction?: Action;
}

/** A scrolling form with a pinned submit button, keyboard avoidance and a discard guard. */
export function FormScreen<Values extends FieldValues, Output, Result>({
  title,
  form,
  submitLabel,
  onSubmit,
  onSuccess,
  isSubmitDisabled,
  errorAction,
  children,
}: FormScreenProps<Values, Output, Result>): ReactNode {
  const { t } = useLocale();
  const isOnline = useIsOnline();
  const { isDirty, isSubmitting, errors } = useFormState({ control: form.control });
  const markSaved = useDiscardGuard(isDirty);
  const [footerHeight, setFooterHeight] = useState(0);
  const hasErrors = Object.keys(errors).length > 0;

  // A submit error describes the submitted values, so any edit clears it.
  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: () => form.clearErrors('root') }),
    [form],
  );

  async function submitValues(values: Output): Promise<void> {
    Keyboard.dismiss();
    try {
      const result = await onSubmit(values);
      markSaved();
      onSuccess(result);
    } catch (error) {
      applySubmitError(form, error);
    }
  }

  return (
    <Screen
      header={<NavigationHeader title={title} />}
      footer={
        <Column gap="sm" onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
          {hasErrors && (
            <Notice
              tone="danger"
              message={errors.root?.message ?? t('common.fixErrors')}
              action={errorAction}
            />
          )}
          <Button
            label={submitLabel}
            isLoading={isSubmitting}
            isDisabled={!isOnline || isSubmitDisabled}
            onPress={form.handleSubmit(submitValues)}
          />
        </Column>
      }
    >
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + CARET_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        // Input during a submit would be lost when the screen closes.
        contentContainerStyle={[layout.screenContent, isSubmitting && { pointerEvents: 'none' }]}
      >
        <MarkSavedContext value={markSaved}>{children}</MarkSavedContext>
      </KeyboardAwareScrollView>
    </Screen>
  );
}
