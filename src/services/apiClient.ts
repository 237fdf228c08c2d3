import { i18n } from '../i18n';
import { useSessionStore } from '../stores/sessionStore';
import { RefusalError } from './apiError';
import { client } from './generated/client.gen';
import { zProblem } from './generated/zod.gen';

export const REQUEST_TIMEOUT_MS = 15_000;

/** Sets up the client that every generated API function uses. */
export function configureApiClient(baseUrl: string, onSessionExpired: () => void): void {
  client.setConfig({
    baseUrl,
    auth: () => useSessionStore.getState().token ?? undefined,
    fetch: (input, init) => sendRequest(new Request(input, init)),
  });

  client.interceptors.error.clear();
  client.interceptors.error.use((error, response: Response | undefined, request) => {
    if (!response) return error;
    // A late answer to an earlier session's request must not end the current session.
    const usedCurrentToken =
      request.headers.get('Authorization') === `Bearer ${useSessionStore.getState().token}`;
    if (response.status === 401 && usedCurrentToken) onSessionExpired();

    const problem = zProblem.safeParse(error);
    return problem.success && (response.status < 500 || problem.data.code === 'mail_unavailable')
      ? new RefusalError(problem.data)
      : new Error(`${request.method} request failed with status ${response.status}`);
  });
}

/** Reads the body before it returns, so that the timeout also covers a stalled download. */
async function sendRequest(request: Request): Promise<Response> {
  request.headers.set('Accept-Language', i18n.language);
  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(), REQUEST_TIMEOUT_MS);
  const signal = AbortSignal.any([request.signal, timeout.signal]);
  try {
    const response = await fetch(request, { signal });
    const body = await readBody(response, signal);
    return new Response(body || null, { status: response.status, headers: response.headers });
  } finally {
    clearTimeout(timer);
  }
}

/** On Android, expo/fetch's `text()` never settles once the download has failed or been aborted. */
function readBody(response: Response, signal: AbortSignal): Promise<string> {
  return new Promise((resolve, reject) => {
    const rejectRead = (): void => reject(new Error('Reading the response body was aborted'));
    if (signal.aborted) rejectRead();
    signal.addEventListener('abort', rejectRead);
    response.text().then(resolve, reject);
  });
}

/** Resolves a path from an API response, such as a photo URL, against the API's base URL. */
export function resolveApiUrl(path: string): string {
  return `${client.getConfig().baseUrl}${path}`;
}
