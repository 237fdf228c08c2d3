import type { Language } from '../../services/generated';

/** Returns ListRow props: the name in `language`, and beside it the other name if it differs. */
export function getBilingualLabels(
  name: string,
  nameJa: string,
  language: Language,
): { title: string; value?: string } {
  if (name === nameJa) return { title: name };
  return language === 'ja' ? { title: nameJa, value: name } : { title: name, value: nameJa };
}
