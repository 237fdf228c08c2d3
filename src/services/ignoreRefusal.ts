import { isRefusal } from './apiError';

/** Awaits `request`. A refusal with `code` counts as success, since the request's goal already holds. */
export async function ignoreRefusal(request: Promise<unknown>, code: string): Promise<void> {
  try {
    await request;
  } catch (error) {
    if (!isRefusal(error, code)) throw error;
  }
}
