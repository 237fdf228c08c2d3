import { z } from 'zod';

import { i18n } from '../i18n';

/** Commas must separate thousands: "12,5" is ambiguous. */
const INTEGER_PATTERN = /^-?(\d+|\d{1,3}(,\d{3})+)$/;
/** Japanese fonts draw a backslash as ¥, and invoices close an amount with a dash. */
const YEN_AFFIX_PATTERN = /^[¥\\]|(円|yen|-)$/gi;
const PERCENT_AFFIX_PATTERN = /%$/;

function parseInteger(text: string, affixPattern: RegExp): number | undefined {
  const digits = text
    .normalize('NFKC')
    .replace(/\s/g, '')
    .replace(/、/g, ',')
    .replace(/[ー−]/g, '-')
    .replace(affixPattern, '');
  return INTEGER_PATTERN.test(digits) ? Number(digits.replace(/,/g, '')) : undefined;
}

/** Reads "12000", "¥12,000" or "１２，０００円". Returns undefined unless `text` is an integer. */
export function parseYen(text: string): number | undefined {
  return parseInteger(text, YEN_AFFIX_PATTERN);
}

/** Reads "10" or "１０％". Returns undefined unless `text` is an integer. */
export function parsePercent(text: string): number | undefined {
  return parseInteger(text, PERCENT_AFFIX_PATTERN);
}

const requiredTextSchema = z.string().trim().min(1);

export const yenTextSchema = requiredTextSchema
  .transform(parseYen)
  .pipe(z.number({ error: () => i18n.t('console.invalidYen') }));

export const percentTextSchema = requiredTextSchema
  .transform(parsePercent)
  .pipe(z.number({ error: () => i18n.t('console.invalidPercent') }));
