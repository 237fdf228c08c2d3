export const SIGN_IN_CODE_LENGTH = 6;

/** Returns the first digits of typed or pasted text as ASCII, up to a whole code. */
export function extractSignInCode(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}
