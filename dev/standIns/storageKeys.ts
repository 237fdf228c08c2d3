/** The localStorage key under which the preview keeps the session token. */
export const SESSION_TOKEN_KEY = 'preview.sessionToken';
