import { i18n } from '../i18n';
import type { Problem } from './generated';

/** An error whose message is translated text for the user. */
export class UserFacingError extends Error {}

/** A 4xx answer. Its message is the server's text for the user. */
export class RefusalError extends UserFacingError {
  constructor(readonly problem: Problem) {
    super(problem.detail);
    this.name = 'RefusalError';
  }
}

export function isRefusal(error: unknown, code: string): error is RefusalError {
  return error instanceof RefusalError && error.problem.code === code;
}

/** Returns the text for a failed action: the error's text for the user, or a general message. */
export function getSubmitErrorMessage(error: unknown): string {
  if (error instanceof RefusalError) return error.problem.errors?.[0]?.detail ?? error.message;
  return error instanceof UserFacingError ? error.message : i18n.t('common.submitFailed');
}

/** Returns the text for a failed load: the server's refusal, or a general message. */
export function getLoadErrorMessage(error: unknown): string {
  return error instanceof RefusalError ? error.message : i18n.t('common.loadFailed');
}
