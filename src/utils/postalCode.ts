import { normalizeDigits } from './text';

export function isCompletePostalCode(text: string): boolean {
  return /^\d{7}$/.test(normalizeDigits(text));
}
