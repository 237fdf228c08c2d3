import type { TFunction } from 'i18next';

/** `authorName` is undefined for a deleted account, and empty for an author with no display name. */
export function formatAuthorName(authorName: string | undefined, t: TFunction): string {
  if (authorName === undefined) return t('reviews.deletedAuthor');
  return authorName || t('reviews.unnamedAuthor');
}
