/** The localStorage key under which the preview keeps the session token. */
export const SESSION_TOKEN_KEY = 'preview.sessionToken';
/** Holds 'granted' or 'denied'. Editing it stands in for the phone's system settings. */
export const PUSH_PERMISSION_KEY = 'preview.pushPermission';
export const PUSH_TOKEN_KEY = 'preview.pushToken';
export const DELIVERED_PUSH_IDS_KEY = 'preview.deliveredPushIds';
