import { i18n } from '../i18n';
import { zAccountPatch } from '../services/generated/zod.gen';
import { normalizeDigits } from './text';

/** The rule of the server's textnorm.NormalizePhone: 10 or 11 digits, starting with 0 or +81. */
function isPhoneNumber(text: string): boolean {
  return /^0\d{9,10}$/.test(normalizeDigits(text).replace(/^\+810*/, '0'));
}

/** A phone number as people type it, or empty text. Add `.min(1)` to require one. */
export const phoneSchema = zAccountPatch.shape.phone
  .unwrap()
  .trim()
  .refine((text) => text === '' || isPhoneNumber(text), {
    error: () => i18n.t('account.phoneInvalid'),
  });
