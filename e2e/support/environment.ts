/** The API listens on E2E_PORT and the app on the next port. Each port has its own database. */
export const API_PORT = Number(process.env.E2E_PORT ?? 8090);
export const APP_PORT = API_PORT + 1;
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const APP_URL = `http://localhost:${APP_PORT}`;

/** Returns the environment of a dev server on `port`. */
export function createServerEnvironment(port) {
  const databaseUrl = new URL(process.env.TEST_DATABASE_URL ?? 'postgres:///postgres');
  databaseUrl.pathname = `/machipit_e2e_${port}`;
  return {
    HTTP_ADDR: `127.0.0.1:${port}`,
    DATABASE_URL: databaseUrl.href,
    PHOTO_BUCKET_URL: 'mem://',
    PREVIEW_ORIGINS: APP_URL,
    LOG_LEVEL: 'warn',
    SIGN_IN_CODES_PER_EMAIL: '10000',
    SIGN_IN_FAILURES_PER_EMAIL: '10000',
    SIGN_IN_CODES_PER_IP: '10000',
  };
}
