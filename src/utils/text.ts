const HIRAGANA_TO_KATAKANA_OFFSET = 0x60;

/** Removes differences of width, case, spacing and hiragana or katakana. */
export function foldForSearch(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\s/g, '')
    .replace(/[ぁ-ゖ]/g, (kana) =>
      String.fromCharCode(kana.charCodeAt(0) + HIRAGANA_TO_KATAKANA_OFFSET),
    );
}

/**
 * Converts full-width digits and removes spaces, 〒, commas, brackets and dashes.
 * Other characters stay, so that the caller's validation rejects them.
 */
export function normalizeDigits(text: string): string {
  return text.normalize('NFKC').replace(/[\s〒,()ー−\u2010-\u2015-]/g, '');
}
